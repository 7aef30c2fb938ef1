export { MyJobsScreen as default } from '@/components/navigation/screens';
