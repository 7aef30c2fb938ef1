import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { rulesOf, stageOf } from '@/domain/application-stage';
import type { Application, OwnApplication, Swipe } from '@/domain/types/application';
import type { JobCard } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import { isApplication, type QueuedSwipe } from '@/lib/core/outbox/items';
import {
  itemsOf,
  pagedOptions,
  type PagedQuery,
  type Pages,
  patchPages,
  prependItem,
} from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';
import { useOutbox } from '@/lib/core/session';

export const OWN_APPLICATIONS_KEY = ['applications'];

const listOptions = pagedOptions(OWN_APPLICATIONS_KEY, (cursor) =>
  api('GET /applications', { query: { cursor } }),
);

export function useOwnApplications(): PagedQuery<OwnApplication> {
  return useInfiniteQuery(listOptions);
}

/** Right swipes that wait in the outbox or were refused, the latest first. */
export function useQueuedApplications(): QueuedSwipe[] {
  return useOutbox(useShallow(({ entries }) => entries.filter(isApplication).reverse()));
}

/** Lists a delivered swipe right away, so that its row does not vanish between the outbox and the next load. */
export function listNewApplication(
  client: QueryClient,
  card: JobCard,
  { applicationId, seekerId, createdAt }: Swipe,
): void {
  const listed = itemsOf(client.getQueryData<Pages<OwnApplication>>(OWN_APPLICATIONS_KEY));
  if (!applicationId || listed.some(({ id }) => id === applicationId)) return;
  const { id: jobId, title: jobTitle, companyId, companyName, logoUrl, score } = card;
  const application: OwnApplication = {
    id: applicationId,
    seekerId,
    jobId,
    jobTitle,
    companyId,
    companyName,
    logoUrl,
    score,
    createdAt,
    updatedAt: createdAt,
    status: 'pending',
    jobPaused: false,
    interviewAt: null,
    hired: false,
    matchEnded: false,
    interviewCancelled: false,
    conversationId: null,
    chatMemberId: null,
    seenAt: null,
    declineReason: null,
    jobViewable: true,
    hasNews: false,
  };
  prependItem(client, OWN_APPLICATIONS_KEY, application);
}

/** An answer is news as soon as it arrives: by the next load, it may have been marked as seen along with another. */
export function updateOwnApplication(client: QueryClient, changed: Application): void {
  const { isNews } = rulesOf(changed);
  patchPages<OwnApplication>(client, OWN_APPLICATIONS_KEY, (items) =>
    items.map((item) =>
      item.id === changed.id
        ? { ...item, ...changed, hasNews: stageOf(item) === stageOf(changed) ? item.hasNews : isNews }
        : item,
    ),
  );
}

export function useWithdraw(): UseMutationResult<Application, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('POST /applications/:id/withdraw', { id }),
    onSuccess: (application) => updateOwnApplication(client, application),
    onSettled: () => refresh(client, OWN_APPLICATIONS_KEY),
  });
}
