import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { pulse } from '@/lib/device/haptics';
import { showToast } from '@/lib/device/toast';
import { swipeJob } from '@/lib/features/discover/swipes';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';

/** A second press within this time was meant for the same job. */
export const DOUBLE_TAP_MS = 300;

/** Applies to a job or skips it, and says whether the device has stored that. */
export function useDecide(): (card: JobCard, direction: SwipeDirection) => Promise<boolean> {
  const { t } = useTranslation('discover');
  const session = useSession();
  return useCallback(
    async (card, direction) => {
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
