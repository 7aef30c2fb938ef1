export { ApplicationsScreen as default } from '@/components/navigation/screens';
