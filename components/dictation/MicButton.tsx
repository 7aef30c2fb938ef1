import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import type { Dictation } from './use-dictation';

export function MicButton({ dictation }: { dictation: Dictation }): ReactElement | null {
  const { t } = useTranslation('pickers');
  const { status, start, finish } = dictation;
  if (status === 'unavailable') return null;
  return status === 'listening' ? (
    <IconButton icon="stop" tone="danger" label={t('dictation.stop')} onPress={finish} />
  ) : (
    <IconButton
      icon="mic-outline"
      label={t('dictation.start')}
      disabled={status === 'taken'}
      onPress={start}
    />
  );
}
