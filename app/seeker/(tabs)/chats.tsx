export { ChatsScreen as default } from '@/components/navigation/screens';
