import { type QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { SavedJob } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import { isWaiting, type OutboxItem } from '@/lib/core/outbox/items';
import { itemsOf, pagedOptions, type PagedQuery, type Pages } from '@/lib/core/pages';
import { refresh } from '@/lib/core/query-client';
import { useOutbox } from '@/lib/core/session';
import { SAVED_JOBS_KEY } from './keys';

const listOptions = pagedOptions(SAVED_JOBS_KEY, (cursor) => api('GET /saved-jobs', { query: { cursor } }));

function afterItem(data: Pages<SavedJob>, item: OutboxItem): Pages<SavedJob> {
  if (item.kind === 'message') return data;
  const pages = data.pages.map((page, index) => {
    const others = page.items.filter(({ id }) => id !== item.card.id);
    return { ...page, items: item.kind === 'save' && index === 0 ? [item.card, ...others] : others };
  });
  return { ...data, pages };
}

/** The list as it stands once everything in the outbox has arrived. */
export function useSavedJobs(): PagedQuery<SavedJob> {
  const entries = useOutbox((outbox) => outbox.entries);
  return useInfiniteQuery({
    ...listOptions,
    select: useCallback(
      (data: Pages<SavedJob>) => entries.filter(isWaiting).reduce(afterItem, data),
      [entries],
    ),
  });
}

export function useIsSaved(jobId: string): boolean {
  return itemsOf(useSavedJobs().data).some(({ id }) => id === jobId);
}

export function cachedSavedJobs(client: QueryClient): SavedJob[] {
  return itemsOf(client.getQueryData<Pages<SavedJob>>(SAVED_JOBS_KEY)).filter(({ closed }) => !closed);
}

export function applyToSavedJobs(client: QueryClient, item: OutboxItem): void {
  client.setQueryData<Pages<SavedJob>>(SAVED_JOBS_KEY, (data) => data && afterItem(data, item));
  // A load under way may know nothing of it.
  if (client.isFetching({ queryKey: SAVED_JOBS_KEY })) refresh(client, SAVED_JOBS_KEY);
}
