import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/shared/content/Icon';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { Notice } from '@/components/shared/states/Notice';
import { useOutbox } from '@/lib/core/session';
import type { Leaving } from '@/lib/features/session/leave';

interface SignOutRowProps {
  kind: 'signOut' | 'signOutEverywhere';
  icon: IconName;
  leaving: Leaving;
}

export function SignOutRow({ kind, icon, leaving }: SignOutRowProps): ReactElement {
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
        confirm={{ label: t(kind), onPress: leaving.mutate }}
        busy={leaving.isPending}
        error={leaving.error}
      >
        {unsent > 0 && <Notice kind="warning" text={t('unsent', { count: unsent })} />}
      </Dialog>
    </>
  );
}
