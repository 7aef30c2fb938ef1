import { itemsOf } from '@/lib/core/pages';
import { useConversations } from './conversations';
import { useKeepHistoriesLoaded } from './messages';

const RECENT_CHATS = 5;

/** So that the chat list and the latest chats open without a network, even if they were never opened with one. */
export function useKeepRecentChatsLoaded(): void {
  const recent = itemsOf(useConversations().data).slice(0, RECENT_CHATS);
  useKeepHistoriesLoaded(recent.map(({ id }) => id));
}
