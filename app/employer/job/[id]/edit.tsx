export { EditJobScreen as default } from '@/components/employer/job-editor/EditJobScreen';
