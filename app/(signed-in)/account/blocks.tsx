export { BlocksScreen as default } from '@/components/safety/BlocksScreen';
