export { MyJobsScreen as default } from '@/components/employer/jobs/MyJobsScreen';
