import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { DECK_SIZE } from '@/domain/limits';
import type { JobCard } from '@/domain/types/job';
import { api } from '@/lib/api/client';
import type { OutboxItem } from '@/lib/core/outbox/items';
import { refresh } from '@/lib/core/query-client';
import { useOutbox } from '@/lib/core/session';
import { DECK_KEY, OPPORTUNITIES_KEY } from './keys';

export interface Deck {
  cards: JobCard[];
  /** The server had no more than it sent. Otherwise an empty deck only means that the refill has not come yet. */
  complete: boolean;
}

const REFILL_BELOW = 15;

/** For each load under way, the swipes that were delivered meanwhile and that its answer may not know. */
const overtaking = new Set<OutboxItem[]>();

function afterItem(cards: JobCard[], item: OutboxItem): JobCard[] {
  if (item.kind === 'message') return cards;
  const others = cards.filter(({ id }) => id !== item.card.id);
  return item.kind === 'undo' ? [item.card, ...others] : others;
}

async function loadDeck(): Promise<Deck> {
  const deliveredMeanwhile: OutboxItem[] = [];
  overtaking.add(deliveredMeanwhile);
  const { items } = await api('GET /jobs/suggested').finally(() => overtaking.delete(deliveredMeanwhile));
  return { cards: deliveredMeanwhile.reduce(afterItem, items), complete: items.length < DECK_SIZE };
}

/** The cards as they stand once everything in the outbox has arrived. */
export function useDeck(): UseQueryResult<Deck> {
  const queued = useOutbox(({ entries }) => entries);
  return useQuery({
    queryKey: DECK_KEY,
    queryFn: loadDeck,
    // It compares by position, so each swipe would give every card a new identity.
    structuralSharing: false,
    select: useCallback((deck: Deck) => ({ ...deck, cards: queued.reduce(afterItem, deck.cards) }), [queued]),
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

export function applyToDeck(client: QueryClient, item: OutboxItem): void {
  overtaking.forEach((delivered) => delivered.push(item));
  const deck = client.setQueryData<Deck>(
    DECK_KEY,
    (old) => old && { ...old, cards: afterItem(old.cards, item) },
  );
  if (!deck) return;
  const runsLow = deck.complete ? deck.cards.length === 0 : deck.cards.length < REFILL_BELOW;
  if (runsLow || item.kind === 'undo') refresh(client, DECK_KEY, OPPORTUNITIES_KEY);
}
