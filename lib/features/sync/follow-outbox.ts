import type { Outcome } from '@/lib/core/outbox/outbox';
import { queryClient, refresh } from '@/lib/core/query-client';
import { showFailure, showToast } from '@/lib/device/toast';
import { listNewApplication, OWN_APPLICATIONS_KEY } from '@/lib/features/applications/own-applications';
import { patchConversation } from '@/lib/features/chat/conversations';
import { receiveMessage } from '@/lib/features/chat/messages';
import { settleInDeck } from '@/lib/features/discover/deck';
import { jobDetailKey } from '@/lib/features/discover/keys';
import { errorText } from '@/lib/translations/error-text';

/** Moves what an outbox entry stood for into the cache, as the entry leaves the queue. */
export function followOutbox({ entry, refusal, swipe, message }: Outcome): void {
  if (entry.kind === 'message') {
    if (message) receiveMessage(message);
    if (refusal) showFailure(refusal);
    if (refusal?.status === 403) patchConversation(entry.conversationId, { active: false });
    return;
  }
  if (refusal) showToast('error', `${entry.card.title}: ${errorText(refusal)}`);
  settleInDeck(entry);
  if (swipe) listNewApplication(entry.card, swipe);
  if (entry.kind === 'undo') return;
  const queryKey = jobDetailKey(entry.card.id);
  if (entry.direction === 'right') refresh(OWN_APPLICATIONS_KEY, queryKey);
  // The details of skipped jobs would crowd the chats out of the offline cache.
  else queryClient.removeQueries({ queryKey, type: 'inactive' });
}
