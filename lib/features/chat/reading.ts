import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { chatPath } from '@/domain/screen-paths';
import type { Conversation, Message } from '@/domain/types/chat';
import { currentLink } from '@/lib/core/link';
import { request } from '@/lib/core/socket';
import { markInView } from '@/lib/device/in-view';
import { notifier } from '@/lib/device/notifications';

/** Whether this screen is on top and the app in the foreground. */
export function useIsInView(): boolean {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && inForeground;
}

/** While the chat is in view, its messages count as read and it raises no notifications. */
export function useReading({ id, counterpart }: Conversation, messages: Message[]): void {
  const inView = useIsInView();
  const latest = messages.findLast(({ senderId }) => senderId === counterpart.userId);
  const upTo = latest && !latest.readAt ? latest.seq : undefined;

  useEffect(() => {
    if (!inView) return;
    void notifier.dismiss(id);
    return markInView(chatPath(id));
  }, [id, inView]);

  useEffect(() => {
    if (!inView || upTo === undefined) return;
    const { socket } = currentLink();
    // The mark only rises, so the next connection, message or visit makes up for one that fails.
    const markRead = (): void =>
      void request(socket, 'message:read', { conversationId: id, upTo }).catch(() => {});
    markRead();
    socket.on('connect', markRead);
    return () => void socket.off('connect', markRead);
  }, [id, inView, upTo]);
}
