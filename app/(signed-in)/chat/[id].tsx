import { chatChunk } from '@/components/navigation/chat-chunk';

export default chatChunk.component((chat) => chat.ChatScreen);
