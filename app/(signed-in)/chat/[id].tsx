export { ChatScreen as default } from '@/components/navigation/screens';
