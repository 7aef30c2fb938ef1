export { BlocksScreen as default } from '@/components/navigation/screens';
