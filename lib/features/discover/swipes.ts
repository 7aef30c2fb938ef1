import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { currentLink } from '@/lib/core/link';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';
import { useSession, useSignedIn } from '@/stores/session';

interface Skip {
  card: JobCard;
  swipeClientId: string;
}

const useLastSkip = create<{ skip?: Skip; sessionId?: string }>(() => ({}));

/** Resolves once the swipe is stored on the device. It never waits for the network. */
export async function swipeJob(card: JobCard, direction: SwipeDirection): Promise<void> {
  const clientId = randomUUID();
  await currentLink().outbox.add({ kind: 'swipe', clientId, direction, card });
  useLastSkip.setState({
    skip: direction === 'left' ? { card, swipeClientId: clientId } : undefined,
    sessionId: useSession.getState().session?.id,
  });
}

/** True while the last swipe was a skip. */
export function useCanUndoSkip(): boolean {
  const { id } = useSignedIn();
  return useLastSkip(({ skip, sessionId }) => skip !== undefined && sessionId === id);
}

export async function undoSkip(): Promise<void> {
  const { skip } = useLastSkip.getState();
  if (!skip) return;
  useLastSkip.setState({ skip: undefined });
  try {
    await currentLink().outbox.add({ kind: 'undo', clientId: randomUUID(), ...skip });
  } catch {
    useLastSkip.setState({ skip });
    showToast('error', i18n.t('discover:notStored'));
  }
}
