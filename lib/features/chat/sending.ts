import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import type { MessageInput } from '@/domain/schemas/chat';
import { currentLink, useOutbox } from '@/lib/core/link';
import type { QueuedMessage } from '@/lib/core/outbox/items';

/** Resolves once the message is stored on the device. It never waits for the network. */
export function sendMessage(message: Omit<MessageInput, 'clientId'>): Promise<void> {
  return currentLink().outbox.add({ kind: 'message', clientId: randomUUID(), ...message });
}

/** This chat's waiting and refused messages, oldest first. One may already be in the history under its `clientId`. */
export function useUnsentMessages(conversationId: string): QueuedMessage[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        (entry): entry is QueuedMessage =>
          entry.kind === 'message' && entry.conversationId === conversationId,
      ),
    ),
  );
}
