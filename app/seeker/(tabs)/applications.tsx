export { ApplicationsScreen as default } from '@/components/seeker/applications/ApplicationsScreen';
