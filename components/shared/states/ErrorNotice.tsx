import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { useErrorText } from '@/lib/translations/error-text';
import { Notice } from './Notice';

/** Words a failed action by its error's code. Without an error it shows nothing. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice kind="error" text={errorText(error)}>
      {onRetry && <Button compact variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />}
    </Notice>
  );
}
