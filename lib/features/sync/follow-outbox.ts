import type { QueryClient } from '@tanstack/react-query';
import { chatPath } from '@/domain/screen-paths';
import { isApplication } from '@/lib/core/outbox/items';
import type { Outcome } from '@/lib/core/outbox/outbox';
import { refresh } from '@/lib/core/query-client';
import { showToast } from '@/lib/device/toast';
import { listNewApplication, OWN_APPLICATIONS_KEY } from '@/lib/features/applications/own-applications';
import { CONVERSATIONS_KEY, patchConversation } from '@/lib/features/chat/conversations';
import { receiveMessage } from '@/lib/features/chat/messages';
import { applyToDeck } from '@/lib/features/discover/deck';
import { applyToOtherJobs } from '@/lib/features/discover/job-detail';
import { jobDetailKey } from '@/lib/features/discover/keys';
import { noteDelivered } from '@/lib/features/discover/overtaking';
import { applyToSavedJobs } from '@/lib/features/discover/saved-jobs';
import { errorText } from '@/lib/translations/error-text';
import { i18n } from '@/lib/translations/i18n';

/** Moves what an outbox entry stood for into the cache, as the entry leaves the queue. */
export function followOutbox(client: QueryClient, { entry, refusal, swipe, message }: Outcome): void {
  if (entry.kind === 'message') {
    if (message) receiveMessage(client, message);
    if (refusal) showToast('error', errorText(refusal), chatPath(entry.conversationId));
    if (refusal?.status === 403) {
      patchConversation(client, entry.conversationId, { active: false });
      refresh(client, CONVERSATIONS_KEY);
    }
    return;
  }
  if (refusal)
    showToast(
      'error',
      i18n.t('discover:refused', { title: entry.card.title, reason: errorText(refusal) }),
      isApplication(entry) ? '/seeker/applications' : undefined,
    );
  noteDelivered(entry);
  applyToDeck(client, entry);
  applyToOtherJobs(client, entry);
  applyToSavedJobs(client, refusal ? { ...entry, kind: 'unsave' } : entry);
  if (swipe) listNewApplication(client, entry.card, swipe);
  if (entry.kind !== 'swipe') return;
  const queryKey = jobDetailKey(entry.card.id);
  if (entry.direction === 'right') refresh(client, OWN_APPLICATIONS_KEY, queryKey);
  // The details of skipped jobs would crowd the chats out of the offline cache.
  else client.removeQueries({ queryKey, type: 'inactive' });
}
