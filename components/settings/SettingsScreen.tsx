import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { InstallCard } from '@/components/web-app/InstallCard';
import { PASSKEYS_PATH, TEAM_PATH } from '@/domain/screen-paths';
import { useAccount } from '@/lib/features/account/account';
import type { LegalPage } from '@/lib/features/legal/public-pages';
import { DataCard } from './DataCard';
import { LanguageChoice } from './LanguageChoice';
import { NotificationsCard } from './NotificationsCard';
import { ProfileCard } from './ProfileCard';
import { SignOutEverywhereRow, SignOutRow } from './SignOutRows';

const LEGAL_ROWS: { page: LegalPage; icon: IconName }[] = [
  { page: 'privacy', icon: 'shield-checkmark-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'imprint', icon: 'information-circle-outline' },
];

function AccountCard(): ReactElement {
  const { t } = useTranslation(['settings', 'passkeys', 'colleagues']);
  const { company } = useAccount();
  return (
    <SettingsCard title={t('account')}>
      {company && <SettingsRow icon="people-outline" label={t('colleagues:title')} href={TEAM_PATH} />}
      <SettingsRow icon="finger-print" label={t('passkeys:title')} href={PASSKEYS_PATH} />
      <SettingsRow icon="ban-outline" label={t('blocks')} href="/account/blocks" />
      <SignOutRow />
      <SignOutEverywhereRow />
    </SettingsCard>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'legal']);
  const wide = useIsWide();
  const column = wide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <Screen title={t('common:tab.settings')} width={wide ? 'wide' : 'narrow'}>
      <ScrollBody>
        <View className={wide ? 'flex-row gap-4' : 'gap-4'}>
          <View className={column}>
            <ProfileCard />
            <SettingsCard title={t('language')}>
              <View className="p-4">
                <LanguageChoice />
              </View>
            </SettingsCard>
            <NotificationsCard />
            <InstallCard />
          </View>
          <View className={column}>
            <AccountCard />
            <DataCard />
            <SettingsCard title={t('about')}>
              {LEGAL_ROWS.map(({ page, icon }) => (
                <SettingsRow key={page} icon={icon} label={t(`legal:page.${page}`)} href={`/legal/${page}`} />
              ))}
            </SettingsCard>
          </View>
        </View>
        <Text variant="caption" color="muted" className="text-center">
          {`${t('version', { version: Constants.expoConfig?.version ?? '' })}\n${t('credits')}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
