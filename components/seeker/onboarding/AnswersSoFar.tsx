import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import type { IconName } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { isAnswered, openStep, STEPS } from '@/lib/features/onboarding/dialogue';
import type { Dialogue, Step } from '@/stores/onboarding-draft';
import { useAnswerTexts } from './use-wording';

const ICONS: Record<Step, IconName> = {
  firstName: 'person',
  skills: 'construct',
  areas: 'grid',
  jobType: 'time',
  place: 'location',
  radiusKm: 'navigate',
};

/** The profile as it grows, beside the chat on a laptop. */
export function AnswersSoFar({ dialogue }: { dialogue: Dialogue }): ReactElement {
  const { t } = useTranslation(['onboarding', 'profile']);
  const answerTexts = useAnswerTexts(dialogue.answers);
  return (
    <Card flush className="max-h-full w-[340px] self-start">
      <ScrollView {...scrollDefaults} contentContainerClassName="gap-4 p-5">
        <Text variant="cardTitle" heading={2}>
          {t('soFar')}
        </Text>
        {STEPS.map((step) => {
          const answered = isAnswered(dialogue, step);
          const tone = step === openStep(dialogue) ? 'action' : 'neutral';
          return (
            <View key={step} className="flex-row gap-3">
              <IconDisc
                size={36}
                icon={answered ? 'checkmark' : ICONS[step]}
                tone={answered ? 'success' : tone}
              />
              <View className="flex-1 justify-center">
                <Text weight="semibold">{t(`profile:field.${step}`)}</Text>
                {answered && (
                  <Text variant="small" color="muted">
                    {answerTexts[step]}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}
