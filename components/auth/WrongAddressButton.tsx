import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { useSignOut } from '@/lib/features/session/leave';

export function WrongAddressButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('onboarding');
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <IconButton icon="log-out-outline" label={t('signOut.action')} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        icon="log-out-outline"
        title={t('signOut.title')}
        text={t('signOut.text', { email })}
        confirm={{ label: t('signOut.action'), onPress: () => signOut.mutate() }}
        busy={signOut.isPending}
        error={signOut.error}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
