import { type QueryClient, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { DECK_SIZE } from '@/domain/limits';
import type { JobCard } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import { bringsCardBack, isWaiting, type OutboxItem } from '@/lib/core/outbox/items';
import { refresh } from '@/lib/core/query-client';
import { useOutbox } from '@/lib/core/session';
import { DECK_KEY, OPPORTUNITIES_KEY } from './keys';
import { withOvertakingSwipes } from './overtaking';

export interface Deck {
  cards: JobCard[];
  /** The server had no more than it sent. Otherwise an empty deck only means that the refill has not come yet. */
  complete: boolean;
}

const REFILL_BELOW = 15;
// No event tells of a new job, since it would have to go to every seeker around it.
const LOOK_AGAIN_MS = { empty: 10_000, withCards: 60_000 };

function afterItem(cards: JobCard[], item: OutboxItem): JobCard[] {
  if (item.kind === 'message') return cards;
  const others = cards.filter(({ id }) => id !== item.card.id);
  return bringsCardBack(item) ? [item.card, ...others] : others;
}

async function loadDeck(): Promise<Deck> {
  const [{ items }, swipes] = await withOvertakingSwipes(api('GET /jobs/suggested'));
  return { cards: swipes.reduce(afterItem, items), complete: items.length < DECK_SIZE };
}

const deckOptions = queryOptions({
  queryKey: DECK_KEY,
  queryFn: loadDeck,
  // It compares by position, so each swipe would give every card a new identity.
  structuralSharing: false,
});

/** The cards as they stand once everything in the outbox has arrived. While it is `watched`, new jobs join by themselves. */
export function useDeck(watched = false): UseQueryResult<Deck> {
  const entries = useOutbox((outbox) => outbox.entries);
  return useQuery({
    ...deckOptions,
    refetchInterval: ({ state }) =>
      watched && !state.error && LOOK_AGAIN_MS[state.data?.cards.length ? 'withCards' : 'empty'],
    select: useCallback(
      (deck: Deck) => ({ ...deck, cards: entries.filter(isWaiting).reduce(afterItem, deck.cards) }),
      [entries],
    ),
  });
}

/** For when the deck comes into view again. */
export function reloadDeckIfDue(client: QueryClient): void {
  const empty = client.getQueryData<Deck>(DECK_KEY)?.cards.length === 0;
  void client.refetchQueries(
    { queryKey: DECK_KEY, stale: empty ? undefined : true },
    { cancelRefetch: false },
  );
}

/** A deck that nobody looks at, as while the profile is paused, would keep jobs that are long gone. */
export function reloadUnwatchedDeck(client: QueryClient): void {
  if (client.getQueryCache().find({ queryKey: DECK_KEY, type: 'inactive' }))
    void client.prefetchQuery({ ...deckOptions, staleTime: 0 });
}

function changeCards(client: QueryClient, change: (cards: JobCard[]) => JobCard[]): void {
  const deck = client.setQueryData<Deck>(DECK_KEY, (old) => old && { ...old, cards: change(old.cards) });
  const runsLow = deck && deck.cards.length < (deck.complete ? 1 : REFILL_BELOW);
  if (runsLow) refresh(client, DECK_KEY, OPPORTUNITIES_KEY);
}

export function applyToDeck(client: QueryClient, item: OutboxItem): void {
  changeCards(client, (cards) => afterItem(cards, item));
  if (bringsCardBack(item)) refresh(client, DECK_KEY, OPPORTUNITIES_KEY);
}

export function removeFromDeck(client: QueryClient, jobId: string): void {
  if (client.getQueryData<Deck>(DECK_KEY)?.cards.some(({ id }) => id === jobId))
    changeCards(client, (cards) => cards.filter(({ id }) => id !== jobId));
}
