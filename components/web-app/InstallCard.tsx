import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { useInstallation } from '@/lib/web-app/installation';
import { InstallSteps } from './InstallSteps';

export function InstallCard(): ReactElement | null {
  const { t } = useTranslation('install');
  const { prompt, byHand } = useInstallation();
  const [explaining, setExplaining] = useState(false);
  if (!prompt && !byHand) return null;
  return (
    <SettingsCard>
      <SettingsRow
        icon="add-circle-outline"
        label={t('title')}
        hint={t('hint')}
        onPress={prompt ?? (() => setExplaining(true))}
      />
      <InstallSteps visible={explaining} onClose={() => setExplaining(false)} />
    </SettingsCard>
  );
}
