export { ChatScreen as default } from '@/components/chat/room/ChatScreen';
