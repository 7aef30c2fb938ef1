import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { showToast } from '@/lib/device/toast';
import { useRequestCode } from '@/lib/features/session/sign-in';
import type { SentCode } from '@/stores/pending-sign-in';

interface ResendButtonProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
}

export function ResendButton({ sent, onResent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('signIn');
  const request = useRequestCode();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((sent.resendAt - now) / 1000);

  const onSuccess = (resent: SentCode): void => {
    if (!resent.delayed) showToast('success', t('resent'));
    onResent(resent);
  };

  return (
    <>
      <Button
        variant="link"
        label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        disabled={seconds > 0}
        busy={request.isPending}
        onPress={() => request.mutate(sent.email, { onSuccess })}
      />
      <ErrorNotice error={request.error} />
    </>
  );
}
