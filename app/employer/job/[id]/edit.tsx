export { EditJobScreen as default } from '@/components/navigation/screens';
