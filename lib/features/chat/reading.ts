import { useEffect } from 'react';
import type { Conversation, Message, MessagePage } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import { request } from '@/lib/core/socket';
import { notifier } from '@/lib/device/notifications';
import type { useLoadOlderMessages } from './messages';
import { isFromCounterpart } from './sides';

const MOST_TO_OPEN_WITH = 300;

export function unreadAmong(messages: Message[], chat: Conversation): Message[] {
  return messages.filter((message) => isFromCounterpart(message, chat) && message.seq > chat.readUpTo);
}

/** Pages back to the first unread message, and says when it is there or cannot be had. */
export function useUnreadLoaded(
  { readUpTo, unreadCount }: Conversation,
  history: MessagePage | undefined,
  { mutate: loadOlder, isError }: ReturnType<typeof useLoadOlderMessages>,
): boolean {
  const messages = history?.items ?? [];
  const firstSeq = messages[0]?.seq ?? 1;
  const missing =
    unreadCount > 0 && firstSeq > readUpTo + 1 && messages.length < MOST_TO_OPEN_WITH && !isError;
  useEffect(() => {
    if (missing) loadOlder();
  }, [missing, firstSeq, loadOlder]);
  return history !== undefined && !missing;
}

/** Marks as read what was seen. While the chat is in view, its notification goes. */
export function useReading(
  conversation: Conversation,
  messages: Message[],
  seenUpTo: number,
  inView: boolean,
): void {
  const { socket } = useSession();
  const { id, unreadCount } = conversation;
  const unread = unreadAmong(messages, conversation);
  const lastSeen = unread.findLast(({ seq }) => seq <= seenUpTo);
  // A cancelled interview or a hand-over is read with the chat's last message, whoever wrote that.
  const readsToTheEnd = unreadCount > 0 && inView && lastSeen === unread.at(-1);
  const upTo = (readsToTheEnd ? messages.at(-1) : lastSeen)?.seq;

  useEffect(() => {
    if (inView) void notifier.dismiss(id);
  }, [id, inView]);

  useEffect(() => {
    if (upTo === undefined) return;
    // The mark only rises, so the next connection, message or visit makes up for one that fails.
    const markRead = (): void =>
      void request(socket, 'message:read', { conversationId: id, upTo }).catch(() => {});
    markRead();
    socket.on('connect', markRead);
    return () => void socket.off('connect', markRead);
  }, [socket, id, upTo]);
}
