export { JobApplicantsScreen as default } from '@/components/navigation/screens';
