import { useShallow } from 'zustand/react/shallow';
import type { ReadySentence } from '@/domain/ready-sentences';
import type { MessageInput } from '@/domain/schemas/chat';
import { sentences } from '@/domain/texts/sentences';
import type { QueuedMessage } from '@/lib/core/outbox/items';
import type { Outbox } from '@/lib/core/outbox/outbox';
import { randomId } from '@/lib/core/random-id';
import { useOutbox } from '@/lib/core/session';
import { showFailure } from '@/lib/device/toast';
import { addToChatDraft, chatDraft } from '@/stores/chat-drafts';

/** Resolves once the message is stored on the device. It never waits for the network. */
export function sendMessage(outbox: Outbox, message: Omit<MessageInput, 'clientId'>): Promise<void> {
  return outbox.add({ kind: 'message', clientId: randomId(), ...message });
}

/** The body is German whoever sends it, since an employer must not learn a seeker's language. */
export function sendSentence(outbox: Outbox, conversationId: string, sentence: ReadySentence): Promise<void> {
  return sendMessage(outbox, { conversationId, sentence, body: sentences.de.say[sentence] });
}

/** Empties the draft at once, so that a second press sends nothing, and gives it back if it cannot be stored. */
export async function sendDraft(outbox: Outbox, conversationId: string): Promise<void> {
  const draft = chatDraft(conversationId);
  const body = draft.getState().text.trim();
  if (!body) return;
  draft.setState({ text: '' });
  await sendMessage(outbox, { conversationId, body }).catch((error: Error) => {
    showFailure(error);
    addToChatDraft(conversationId, body);
  });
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
