export { JobDetailScreen as default } from '@/components/seeker/job/JobDetailScreen';
