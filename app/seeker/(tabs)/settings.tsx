export { SettingsScreen as default } from '@/components/navigation/screens';
