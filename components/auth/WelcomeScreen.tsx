import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { SessionEndedNotice } from '@/components/navigation/SessionEndedNotice';
import { LanguageButton } from '@/components/settings/LanguageChoice';
import { Wordmark } from '@/components/shared/brand/Wordmark';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { passkeysSupported } from '@/lib/device/passkeys';
import { useSignInWithPasskey } from '@/lib/features/session/sign-in';
import { DriftingCircles } from './DriftingCircles';
import { RoleCards } from './RoleCards';
import { SampleCard } from './SampleCard';

// Below this height, the sample card would push the role cards out of view.
const TALL = 760;

const STEPS = [
  { name: 'say', icon: 'mic' },
  { name: 'swipe', icon: 'albums' },
  { name: 'hidden', icon: 'eye-off' },
] as const;

function Pitch({ wide }: { wide: boolean }): ReactElement {
  const { t } = useTranslation('signIn');
  const align = wide ? '' : 'text-center';
  return (
    <View className={wide ? 'flex-1 gap-8' : 'items-center gap-3'}>
      <Wordmark height={wide ? 64 : 40} />
      <View className="max-w-full gap-2">
        <Text variant="display" heading={1} className={align}>
          {t('claim')}
        </Text>
        <Text color="muted" className={align}>
          {t('promise')}
        </Text>
      </View>
      {wide && (
        <View className="gap-4">
          {STEPS.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3">
              <IconDisc icon={icon} size={40} />
              <Text>{t(`steps.${name}`)}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function ReturningUser(): ReactElement {
  const { t } = useTranslation(['signIn', 'passkeys']);
  const passkey = useSignInWithPasskey();
  return (
    <View className="gap-3">
      <Text variant="small" color="muted" className="text-center">
        {t('haveAccount')}
      </Text>
      {passkey.data && <Notice announced text={t(`passkeys:obstacle.${passkey.data}`)} />}
      <ErrorNotice error={passkey.error} />
      <ButtonRow>
        <Button variant="secondary" icon="mail-outline" label={t('signIn')} href="/sign-in" />
        {passkeysSupported() && (
          <Button
            variant="secondary"
            icon="finger-print"
            label={t('withPasskey')}
            busy={passkey.isPending}
            onPress={passkey.mutate}
          />
        )}
      </ButtonRow>
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const sampleLeads = useWindowDimensions().height >= TALL || wide;
  return (
    <Screen bare width="full" title={t('welcome')}>
      <DriftingCircles />
      <ScrollView style={{ marginTop: top }} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
        <View className="max-w-full self-end p-4">
          <LanguageButton />
        </View>
        <View
          className={`w-full grow self-center px-5 pb-4 ${wide ? 'max-w-5xl flex-row items-center gap-20' : 'max-w-md justify-center gap-6'}`}
        >
          <Pitch wide={wide} />
          <View className={`gap-6 ${wide ? 'flex-1' : ''}`}>
            {sampleLeads && <SampleCard />}
            <SessionEndedNotice />
            <RoleCards onChoose={(role) => router.navigate({ pathname: '/sign-in', params: { role } })} />
            <ReturningUser />
            {!sampleLeads && <SampleCard />}
          </View>
        </View>
        <LegalLinks pages={['privacy', 'terms', 'imprint']} />
      </ScrollView>
    </Screen>
  );
}
