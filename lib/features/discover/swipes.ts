import { create } from 'zustand';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { isApplication, type OutboxItem } from '@/lib/core/outbox/items';
import { randomId } from '@/lib/core/random-id';
import { type Session, useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';

interface LastSwipe {
  sessionId?: string;
  /** What would take it back. */
  undo?: OutboxItem;
  /** When the swiped job gave way to the next. */
  uncoveredAt: number;
}

/** Nobody has read a job in less time, so an Apply that comes sooner was meant for the job before. */
const MIN_READING_MS = 500;

const useLastSwipe = create<LastSwipe>(() => ({ uncoveredAt: 0 }));

export function noteNextJobUncovered(): void {
  useLastSwipe.setState({ uncoveredAt: performance.now() });
}

export function isTooSoonToApply({ id }: Session): boolean {
  const { sessionId, uncoveredAt } = useLastSwipe.getState();
  return sessionId === id && performance.now() - uncoveredAt < MIN_READING_MS;
}

/** Resolves once the swipe is stored on the device. It never waits for the network. */
export async function swipeJob(
  { id, outbox }: Session,
  card: JobCard,
  direction: SwipeDirection,
): Promise<void> {
  const clientId = randomId();
  await outbox.add({ kind: 'swipe', clientId, direction, card });
  useLastSwipe.setState({
    sessionId: id,
    undo:
      direction === 'left'
        ? { kind: 'undo', clientId: randomId(), card, swipeClientId: clientId }
        : undefined,
  });
  noteNextJobUncovered();

  const refusedBefore = outbox.state
    .getState()
    .entries.find((entry) => isApplication(entry) && entry.refusedWith && entry.card.id === card.id);
  if (refusedBefore) void outbox.discard(refusedBefore.clientId);
}

/** Stored on the device first, like a swipe. */
export async function changeSaved(
  { id, outbox }: Session,
  card: JobCard,
  kind: 'save' | 'unsave',
): Promise<void> {
  await outbox.add({ kind, clientId: randomId(), card });
  useLastSwipe.setState({
    sessionId: id,
    undo: kind === 'save' ? { kind: 'unsave', clientId: randomId(), card } : undefined,
  });
  noteNextJobUncovered();
}

async function undoLast({ outbox }: Session): Promise<void> {
  const { undo } = useLastSwipe.getState();
  if (!undo) return;
  useLastSwipe.setState({ undo: undefined });
  try {
    await outbox.add(undo);
  } catch {
    useLastSwipe.setState({ undo });
    showToast('error', i18n.t('discover:notStored'));
  }
}

/** Undefined unless the last choice was to skip or to save a job. */
export function useUndo(): (() => void) | undefined {
  const session = useSession();
  const canUndo = useLastSwipe(({ undo, sessionId }) => undo !== undefined && sessionId === session.id);
  return canUndo ? () => void undoLast(session) : undefined;
}
