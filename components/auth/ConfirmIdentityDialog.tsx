import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { useAccount } from '@/lib/features/account/account';
import { useConfirmSession, useRequestCode } from '@/lib/features/session/sign-in';
import type { SentCode } from '@/stores/pending-sign-in';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { useCodeForm } from './use-code-form';
import { useSentText } from './use-sent-text';

interface Props {
  onConfirmed: () => void;
  onClose: () => void;
}

export function ConfirmIdentityDialog({ onConfirmed, onClose }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const sentText = useSentText();
  const { email } = useAccount();
  const [sent, setSent] = useState<SentCode>();
  const request = useRequestCode();
  const confirmation = useConfirmSession();
  const form = useCodeForm((code) => confirmation.mutate({ code }, { onSuccess: onConfirmed }));
  const { isPending, error } = sent ? confirmation : request;

  return (
    <Dialog
      visible
      icon="shield-checkmark-outline"
      title={t('confirmQuestion')}
      text={sent ? sentText(sent) : t('confirmWhy', { email })}
      confirm={
        sent
          ? { label: t('confirm'), onPress: form.submit }
          : { label: t('sendCode'), onPress: () => request.mutate(email, { onSuccess: setSent }) }
      }
      busy={isPending}
      error={error}
      onClose={onClose}
    >
      {sent && (
        <>
          <CodeField form={form} />
          <ResendButton key={sent.resendAt} sent={sent} onResent={setSent} />
        </>
      )}
    </Dialog>
  );
}
