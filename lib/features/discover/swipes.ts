import { create } from 'zustand';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { randomId } from '@/lib/core/random-id';
import { type Session, useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';

interface Skip {
  card: JobCard;
  swipeClientId: string;
}

const useLastSkip = create<{ skip?: Skip; sessionId?: string }>(() => ({}));

/** Resolves once the swipe is stored on the device. It never waits for the network. */
export async function swipeJob(
  { id, outbox }: Session,
  card: JobCard,
  direction: SwipeDirection,
): Promise<void> {
  const clientId = randomId();
  await outbox.add({ kind: 'swipe', clientId, direction, card });
  useLastSkip.setState({
    skip: direction === 'left' ? { card, swipeClientId: clientId } : undefined,
    sessionId: id,
  });
}

async function undoSkip({ outbox }: Session): Promise<void> {
  const { skip } = useLastSkip.getState();
  if (!skip) return;
  useLastSkip.setState({ skip: undefined });
  try {
    await outbox.add({ kind: 'undo', clientId: randomId(), ...skip });
  } catch {
    useLastSkip.setState({ skip });
    showToast('error', i18n.t('discover:notStored'));
  }
}

/** Undefined unless the last swipe was a skip. */
export function useUndoSkip(): (() => void) | undefined {
  const session = useSession();
  const canUndo = useLastSkip(({ skip, sessionId }) => skip !== undefined && sessionId === session.id);
  return canUndo ? () => void undoSkip(session) : undefined;
}
