import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { pulse } from '@/lib/device/haptics';
import { showToast } from '@/lib/device/toast';
import { isTooSoonToApply, swipeJob } from '@/lib/features/discover/swipes';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';

/** A second press within this time was meant for the same job. */
export const DOUBLE_TAP_MS = 400;

/** Every way to apply to a job or skip it ends here. Says whether the choice was taken and stored. */
export function useDecide(): (card: JobCard, direction: SwipeDirection) => Promise<boolean> {
  const { t } = useTranslation('discover');
  const session = useSession();
  return useCallback(
    async (card, direction) => {
      if (direction === 'right' && isTooSoonToApply(session)) return false;
      try {
        await swipeJob(session, card, direction);
      } catch {
        showToast('error', t('notStored'));
        return false;
      }
      const applied = direction === 'right';
      pulse(applied ? 'firm' : 'light');
      announce(t(applied ? 'applied' : 'skipped', { title: card.title }));
      if (applied) askForNotificationsOnce();
      return true;
    },
    [session, t],
  );
}
