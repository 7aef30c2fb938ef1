export { DiscoverScreen as default } from '@/components/navigation/screens';
