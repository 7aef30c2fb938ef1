import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnboardingMenu } from '@/components/settings/OnboardingMenu';
import { Card } from '@/components/shared/content/Card';
import { StepProgress } from '@/components/shared/content/StepProgress';
import { Column } from '@/components/shared/layout/Column';
import { KeyboardAvoidingView } from '@/components/shared/layout/keyboard';
import { Screen } from '@/components/shared/layout/Screen';
import { useBottomInset } from '@/components/shared/layout/use-bottom-inset';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { useAccount } from '@/lib/features/account/account';
import { STEPS } from '@/lib/features/onboarding/dialogue';
import { useOnboarding } from '@/lib/features/onboarding/use-onboarding';
import { useOnboardingDraft } from '@/stores/onboarding-draft';
import { AnswerBar } from './AnswerBar';
import { AnswersSoFar } from './AnswersSoFar';
import { Transcript } from './Transcript';

function OnboardingChat(): ReactElement {
  const onboarding = useOnboarding();
  const { dialogue, step } = onboarding;
  const chat = (
    <>
      <View className="border-b border-hairline bg-surface">
        <Column className="px-4 py-2.5">
          <StepProgress step={step ? STEPS.indexOf(step) + 1 : STEPS.length} total={STEPS.length} />
        </Column>
      </View>
      <Transcript onboarding={onboarding} />
      <AnswerBar onboarding={onboarding} />
    </>
  );

  return useIsWide() ? (
    <Column className="flex-1 flex-row gap-4 p-4">
      <Card flush className="flex-1">
        {chat}
      </Card>
      <AnswersSoFar dialogue={dialogue} />
    </Column>
  ) : (
    chat
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { email } = useAccount();
  const loaded = useOnboardingDraft((draft) => draft.loaded);
  const inset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} style={{ flex: 1 }}>
      <Screen
        title={t('title')}
        subtitle={email}
        width={useIsWide() ? 'wide' : 'narrow'}
        actions={<OnboardingMenu />}
      >
        {loaded && <OnboardingChat />}
        <View className="bg-surface" style={{ height: inset }} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
