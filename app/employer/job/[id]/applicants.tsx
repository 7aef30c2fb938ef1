export { JobApplicantsScreen as default } from '@/components/employer/applicants/JobApplicantsScreen';
