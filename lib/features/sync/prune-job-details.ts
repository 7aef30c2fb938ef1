import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { OwnApplication } from '@/domain/types/application';
import { itemsOf, type Pages } from '@/lib/core/pages';
import { OWN_APPLICATIONS_KEY } from '@/lib/features/applications/own-applications';
import type { Deck } from '@/lib/features/discover/deck';
import { DECK_KEY, JOB_DETAILS_KEY, SAVED_JOBS_KEY } from '@/lib/features/discover/keys';
import { cachedSavedJobs } from '@/lib/features/discover/saved-jobs';

function removeUnlistedDetails(client: QueryClient): void {
  const cards = client.getQueryData<Deck>(DECK_KEY)?.cards ?? [];
  const applications = itemsOf(client.getQueryData<Pages<OwnApplication>>(OWN_APPLICATIONS_KEY));
  const listedIds = new Set<unknown>([
    ...[...cards, ...cachedSavedJobs(client)].map(({ id }) => id),
    ...applications.filter(({ jobViewable }) => jobViewable).map(({ jobId }) => jobId),
  ]);
  client.removeQueries({
    queryKey: JOB_DETAILS_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !listedIds.has(queryKey.at(-1)),
  });
}

/**
 * Keeps a job's details only while the deck, the saved jobs or an application leads to them. No event names a job whose
 * employer has deleted their account, but each of these lists loses it.
 */
export function pruneJobDetails(client: QueryClient): void {
  client.getQueryCache().subscribe((event) => {
    const loaded = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (
      loaded &&
      [DECK_KEY, SAVED_JOBS_KEY, OWN_APPLICATIONS_KEY].some((queryKey) =>
        matchQuery({ queryKey }, event.query),
      )
    )
      removeUnlistedDetails(client);
  });
}
