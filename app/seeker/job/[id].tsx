export { JobDetailScreen as default } from '@/components/navigation/screens';
