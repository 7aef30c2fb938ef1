export { UnsubscribeScreen as default } from '@/components/legal/UnsubscribeScreen';
