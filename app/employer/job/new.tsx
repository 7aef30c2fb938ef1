export { NewJobScreen as default } from '@/components/navigation/screens';
