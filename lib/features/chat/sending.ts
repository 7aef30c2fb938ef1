import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import type { MessageInput } from '@/domain/schemas/chat';
import { currentLink, useOutbox } from '@/lib/core/link';
import type { QueuedMessage } from '@/lib/core/outbox/items';
import { showFailure } from '@/lib/device/toast';
import { addToChatDraft, chatDraft } from '@/stores/chat-drafts';

/** Resolves once the message is stored on the device. It never waits for the network. */
export function sendMessage(message: Omit<MessageInput, 'clientId'>): Promise<void> {
  return currentLink().outbox.add({ kind: 'message', clientId: randomUUID(), ...message });
}

/** Empties the draft at once, so that a second press sends nothing, and gives it back if it cannot be stored. */
export async function sendDraft(conversationId: string): Promise<void> {
  const draft = chatDraft(conversationId);
  const body = draft.getState().text.trim();
  if (!body) return;
  draft.setState({ text: '' });
  await sendMessage({ conversationId, body }).catch((error: Error) => {
    showFailure(error);
    addToChatDraft(conversationId, body);
  });
}

export function discardMessage(clientId: string): Promise<void> {
  return currentLink().outbox.discard(clientId);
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
