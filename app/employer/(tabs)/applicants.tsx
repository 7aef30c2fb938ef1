export { ApplicantsScreen as default } from '@/components/navigation/screens';
