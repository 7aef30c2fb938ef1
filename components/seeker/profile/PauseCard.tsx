import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SwitchRow } from '@/components/shared/settings/SwitchRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { showToast } from '@/lib/device/toast';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';

/** As a switch it acts at once, and leaves unsaved edits alone. */
export function PauseCard(): ReactElement {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const change = useChangeProfile();
  const { paused = false } = change.isPending ? change.variables(profile) : profile;

  const toggle = (pause: boolean): void =>
    change.mutate(() => ({ paused: pause }), {
      onSuccess: () => showToast('success', t(pause ? 'paused' : 'resumed')),
    });

  return (
    <>
      <SettingsCard>
        <SwitchRow
          icon="pause-circle-outline"
          label={t('pause')}
          hint={t('pauseHint')}
          value={paused}
          onChange={toggle}
        />
      </SettingsCard>
      <ErrorNotice error={change.error} />
    </>
  );
}
