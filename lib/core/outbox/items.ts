import type { MessageInput } from '@/domain/schemas/chat';
import type { JobCard, SavedJob } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import type { FailureCode } from '@/lib/api/api-error';

// These shapes are stored on devices, so every later release must still read them.

export type OutboxItem =
  | { kind: 'swipe'; clientId: string; direction: SwipeDirection; card: JobCard }
  | { kind: 'undo'; clientId: string; swipeClientId: string; card: JobCard }
  | { kind: 'save' | 'unsave'; clientId: string; card: SavedJob }
  | ({ kind: 'message' } & MessageInput);

export type OutboxEntry = OutboxItem & {
  /** Milliseconds, raised where needed so that it also gives the order. */
  queuedAt: number;
  /** A refused message or application is not sent again, and stays until the user dismisses it. */
  refusedWith?: FailureCode;
};

export type QueuedMessage = Extract<OutboxEntry, { kind: 'message' }>;
export type QueuedSwipe = Extract<OutboxEntry, { kind: 'swipe' }>;

export function isWaiting(entry: OutboxEntry): boolean {
  return !entry.refusedWith;
}

export function isApplication(entry: OutboxEntry): entry is QueuedSwipe & { direction: 'right' } {
  return entry.kind === 'swipe' && entry.direction === 'right';
}

/** Every other item with a card takes that card out of the deck. */
export function bringsCardBack(item: OutboxItem): boolean {
  return item.kind === 'undo' || (item.kind === 'unsave' && !item.card.closed);
}
