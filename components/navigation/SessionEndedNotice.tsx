import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/states/Notice';
import { useAuth } from '@/stores/auth';

/** Tells a user who did not sign out here why they are on Welcome. */
export function SessionEndedNotice(): ReactElement | null {
  const { t } = useTranslation('navigation');
  const endedElsewhere = useAuth(({ lastSessionEnded }) => lastSessionEnded === 'elsewhere');
  return endedElsewhere ? <Notice announced text={t('sessionEnded')} /> : null;
}
