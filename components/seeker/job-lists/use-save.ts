import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobCard } from '@/domain/types/job';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { pulse } from '@/lib/device/haptics';
import { showToast } from '@/lib/device/toast';
import { changeSaved } from '@/lib/features/discover/swipes';

export function useSave(): (card: JobCard, kind: 'save' | 'unsave') => Promise<void> {
  const { t } = useTranslation(['jobLists', 'discover']);
  const session = useSession();
  return useCallback(
    (card, kind) =>
      changeSaved(session, card, kind).then(
        () => {
          pulse('light');
          if (kind === 'save') showToast('success', t('nowSaved'), '/seeker/saved');
          else announce(t('noLongerSaved'));
        },
        () => showToast('error', t('discover:notStored')),
      ),
    [session, t],
  );
}
