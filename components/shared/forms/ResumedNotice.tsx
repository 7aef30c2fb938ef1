import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Notice } from '@/components/shared/states/Notice';

export function ResumedNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('drafts');
  return (
    <Notice announced icon="create" text={t('resumed')}>
      <Button compact variant="secondary" label={t('discard')} onPress={onDiscard} />
    </Notice>
  );
}
