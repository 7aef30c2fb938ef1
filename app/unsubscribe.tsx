export { UnsubscribeScreen as default } from '@/components/navigation/screens';
