import { create } from 'zustand';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { isApplication } from '@/lib/core/outbox/items';
import { randomId } from '@/lib/core/random-id';
import { type Session, useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';

interface LastSwipe {
  sessionId?: string;
  skip?: { card: JobCard; swipeClientId: string };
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
    skip: direction === 'left' ? { card, swipeClientId: clientId } : undefined,
  });
  noteNextJobUncovered();

  const refusedBefore = outbox.state
    .getState()
    .entries.find((entry) => isApplication(entry) && entry.refusedWith && entry.card.id === card.id);
  if (refusedBefore) void outbox.discard(refusedBefore.clientId);
}

async function undoSkip({ outbox }: Session): Promise<void> {
  const { skip } = useLastSwipe.getState();
  if (!skip) return;
  useLastSwipe.setState({ skip: undefined });
  try {
    await outbox.add({ kind: 'undo', clientId: randomId(), ...skip });
  } catch {
    useLastSwipe.setState({ skip });
    showToast('error', i18n.t('discover:notStored'));
  }
}

/** Undefined unless the last swipe was a skip. */
export function useUndoSkip(): (() => void) | undefined {
  const session = useSession();
  const canUndo = useLastSwipe(({ skip, sessionId }) => skip !== undefined && sessionId === session.id);
  return canUndo ? () => void undoSkip(session) : undefined;
}
