import { useState } from 'react';
import type { JobCard } from '@/domain/types/job';

export interface SteadyCards {
  cards: JobCard[];
  /** Names the card that is being moved, or none. */
  hold: (card: JobCard | undefined) => void;
}

/**
 * Keeps a reload from changing what the user is looking at: cards that have been seen stay ahead of new ones, and
 * the one in the hand stays whatever the server says. Cards from the offline cache give way until one is touched.
 */
export function useSteadyCards(loaded: JobCard[] | undefined, fromCache: boolean): SteadyCards {
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const [held, hold] = useState<JobCard>();

  const byId = new Map([...(loaded ?? []), ...(held ? [held] : [])].map((card) => [card.id, card]));
  const cards = [...new Set([...seenIds, ...byId.keys()])].flatMap((id) => byId.get(id) ?? []);

  const inView = cards.slice(0, held ? 2 : Number(!fromCache));
  const newlySeen = inView.map(({ id }) => id).filter((id) => !seenIds.includes(id));
  if (newlySeen.length > 0) setSeenIds([...seenIds, ...newlySeen]);
  // A changed profile drops the deck, and the new one starts with its best card.
  else if (!loaded && !held && seenIds.length > 0) setSeenIds([]);

  return { cards, hold };
}
