import { useEffect } from 'react';
import type { Conversation, Message } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import { request } from '@/lib/core/socket';
import { notifier } from '@/lib/device/notifications';

/** While the chat is in view, its messages count as read and its notification goes. */
export function useReading({ id, counterpart }: Conversation, messages: Message[], inView: boolean): void {
  const { socket } = useSession();
  const latest = messages.findLast(({ senderId }) => senderId === counterpart.userId);
  const upTo = latest && !latest.readAt ? latest.seq : undefined;

  useEffect(() => {
    if (inView) void notifier.dismiss(id);
  }, [id, inView]);

  useEffect(() => {
    if (!inView || upTo === undefined) return;
    // The mark only rises, so the next connection, message or visit makes up for one that fails.
    const markRead = (): void =>
      void request(socket, 'message:read', { conversationId: id, upTo }).catch(() => {});
    markRead();
    socket.on('connect', markRead);
    return () => void socket.off('connect', markRead);
  }, [socket, id, inView, upTo]);
}
