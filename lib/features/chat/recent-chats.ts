import type { Conversation } from '@/domain/types/chat';
import { itemsOf } from '@/lib/core/pages';
import { useConversations } from './conversations';
import { useKeepHistoriesLoaded } from './messages';

const RECENT_CHATS = 5;

/** Keeps the chat list and the latest chats loaded, so that they open without a network. */
export function useRecentChats(): Conversation[] {
  const recent = itemsOf(useConversations().data).slice(0, RECENT_CHATS);
  useKeepHistoriesLoaded(recent.map(({ id }) => id));
  return recent;
}
