export { ProfileScreen as default } from '@/components/seeker/profile/ProfileScreen';
