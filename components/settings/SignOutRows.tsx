import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/shared/content/Icon';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { Notice } from '@/components/shared/states/Notice';
import { useOutbox } from '@/lib/core/session';
import { useSignOut, useSignOutEverywhere } from '@/lib/features/session/leave';

interface LeaveRowProps {
  kind: 'signOut' | 'signOutEverywhere';
  icon: IconName;
  onConfirm: () => void;
  busy: boolean;
  error: unknown;
  children?: ReactNode;
}

function LeaveRow({ kind, icon, onConfirm, children, ...progress }: LeaveRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const [asking, setAsking] = useState(false);
  const unsent = useOutbox(({ entries }) => entries.length);
  return (
    <>
      <SettingsRow icon={icon} label={t(kind)} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon={icon}
        tone={unsent > 0 ? 'danger' : 'action'}
        title={t(`${kind}Question`)}
        text={t(`${kind}Effect`)}
        confirm={{ label: t(kind), onPress: onConfirm }}
        {...progress}
      >
        {children}
        {unsent > 0 && <Notice kind="warning" text={t('unsent', { count: unsent })} />}
      </Dialog>
    </>
  );
}

export function SignOutRow(): ReactElement {
  const { mutate, isPending, error } = useSignOut();
  return <LeaveRow kind="signOut" icon="log-out-outline" onConfirm={mutate} busy={isPending} error={error} />;
}

/** It offers to remove passkeys even where this device knows of none, since somebody else may just have added one. */
export function SignOutEverywhereRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [removePasskeys, setRemovePasskeys] = useState(false);
  const { mutate, isPending, error } = useSignOutEverywhere();
  return (
    <LeaveRow
      kind="signOutEverywhere"
      icon="phone-portrait-outline"
      onConfirm={() => mutate({ removePasskeys })}
      busy={isPending}
      error={error}
    >
      <Checkbox label={t('removePasskeys')} checked={removePasskeys} onChange={setRemovePasskeys} />
    </LeaveRow>
  );
}
