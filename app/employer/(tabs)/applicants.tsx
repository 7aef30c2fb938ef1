export { ApplicantsScreen as default } from '@/components/employer/applicants/ApplicantsScreen';
