import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentityDialog } from '@/components/auth/ConfirmIdentityDialog';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { Notice } from '@/components/shared/states/Notice';
import { QueryState } from '@/components/shared/states/QueryState';
import type { Passkey } from '@/domain/types/account';
import { passkeysSupported } from '@/lib/device/passkeys';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '@/lib/features/account/passkeys';
import { useFormat } from '@/lib/translations/format';

function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey): ReactElement {
  const { t } = useTranslation('passkeys');
  const date = useFormat().date(lastUsedAt ?? createdAt);
  const remove = useRemovePasskey();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="key-outline"
        label={name}
        hint={t(lastUsedAt ? 'lastUsed' : 'created', { date })}
        trailing={
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('removeNamed', { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="key"
        tone="danger"
        title={t('removeQuestion')}
        text={t('removeEffect')}
        confirm={{ label: t('remove'), onPress: () => remove.mutate(id) }}
        busy={remove.isPending}
        error={remove.error}
      />
    </>
  );
}

function AddPasskey(): ReactElement {
  const { t } = useTranslation('passkeys');
  const [confirming, setConfirming] = useState(useLocalSearchParams().step === 'confirm');
  const add = useAddPasskey(() => setConfirming(true));
  const addConfirmed = (): void => {
    setConfirming(false);
    add.mutate();
  };

  if (!passkeysSupported()) return <Notice text={t('unsupported')} />;
  return (
    <>
      <Button icon="add" label={t('add')} busy={add.isPending} onPress={add.mutate} />
      {confirming && (
        <ConfirmIdentityDialog onConfirmed={addConfirmed} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('passkeys');
  return (
    <PushedScreen over="settings" title={t('title')}>
      <QueryState query={usePasskeys()}>
        {({ items }) => (
          <ScrollBody footer={<AddPasskey />}>
            {items.length === 0 ? (
              <EmptyState icon="finger-print" title={t('none')} text={t('why')} />
            ) : (
              <>
                <Text color="muted">{t('why')}</Text>
                <SettingsCard>
                  {items.map((passkey) => (
                    <PasskeyRow key={passkey.id} {...passkey} />
                  ))}
                </SettingsCard>
              </>
            )}
          </ScrollBody>
        )}
      </QueryState>
    </PushedScreen>
  );
}
