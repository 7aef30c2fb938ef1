import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { useAccount } from '@/lib/features/account/account';
import { DataCard } from './DataCard';
import { SignOutRow } from './SignOutRows';

/** What Settings offers of an account, for a user who cannot open Settings yet. */
export function OnboardingMenu(): ReactElement {
  const { t } = useTranslation(['settings', 'signIn']);
  const { role, email } = useAccount();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('account')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t(`signIn:account.${role}`)} onClose={() => setOpen(false)}>
        <SettingsCard>
          <SettingsRow icon="mail-outline" label={email} />
          <SignOutRow />
        </SettingsCard>
        <DataCard />
        <Text variant="small" color="muted" className="px-4">
          {t(`wrongRole.${role}`)}
        </Text>
      </Sheet>
    </>
  );
}
