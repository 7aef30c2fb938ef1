export { NewJobScreen as default } from '@/components/employer/job-editor/NewJobScreen';
