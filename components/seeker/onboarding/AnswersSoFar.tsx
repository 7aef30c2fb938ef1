import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { isSettled, openStep, STEPS } from '@/lib/features/onboarding/dialogue';
import type { Dialogue } from '@/stores/onboarding-draft';
import { useAnswerTexts } from './use-wording';

const MARKS = {
  settled: { name: 'checkmark-circle', color: 'success' },
  open: { name: 'radio-button-on', color: 'action' },
  ahead: { name: 'ellipse-outline', color: 'faint' },
} as const;

/** The profile as it grows, beside the chat on a laptop. */
export function AnswersSoFar({ dialogue }: { dialogue: Dialogue }): ReactElement {
  const { t } = useTranslation(['onboarding', 'profile']);
  const answerTexts = useAnswerTexts(dialogue.answers);
  return (
    <Card flush className="max-h-full w-[340px] self-start">
      <ScrollView {...scrollDefaults} contentContainerClassName="gap-4 p-[20px]">
        <Text variant="cardTitle" heading={2}>
          {t('soFar')}
        </Text>
        {STEPS.map((step) => {
          const settled = isSettled(dialogue, step);
          const unsettled = step === openStep(dialogue) ? 'open' : 'ahead';
          return (
            <View key={step} className="flex-row gap-3">
              <Icon size={22} {...MARKS[settled ? 'settled' : unsettled]} />
              <View className="flex-1">
                <Text weight="semibold">{t(`profile:field.${step}`)}</Text>
                {settled && (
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
