export { ChatsScreen as default } from '@/components/chat/list/ChatsScreen';
