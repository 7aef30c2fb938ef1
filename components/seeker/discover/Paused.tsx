import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { useChangeProfile } from '@/lib/features/profile/profile';

export function Paused(): ReactElement {
  const { t } = useTranslation('discover');
  const change = useChangeProfile();
  const resume = (): void => change.mutate(() => ({ paused: false }));
  return (
    <ScrollBody>
      <EmptyState
        icon="pause-circle-outline"
        title={t('paused.title')}
        text={t('paused.text')}
        action={{ label: t('paused.resume'), icon: 'play', busy: change.isPending, onPress: resume }}
      >
        <ErrorNotice error={change.error} />
      </EmptyState>
    </ScrollBody>
  );
}
