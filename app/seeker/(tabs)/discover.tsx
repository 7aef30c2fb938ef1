export { DiscoverScreen as default } from '@/components/seeker/discover/DiscoverScreen';
