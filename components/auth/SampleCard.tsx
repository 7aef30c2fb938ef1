import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScorePill } from '@/components/jobs/ScorePill';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import { Chip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';

/** A picture of a card on its deck. It is tilted, so that nobody takes it for a control or a real job. */
export function SampleCard(): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <View
      accessible
      role="img"
      aria-label={t('sample.description')}
      className="w-full max-w-[300px] self-center"
    >
      <View className="absolute inset-0 rotate-3 rounded-2xl bg-action-tint" />
      <View className="-rotate-2">
        <Card className="gap-2">
          <View className="flex-row items-start gap-2">
            <View className="flex-1">
              <Text variant="caption" color="muted">
                {t('sample.company')}
              </Text>
              <Text weight="bold">{t('sample.title')}</Text>
            </View>
            <ScorePill score={96} />
          </View>
          <View className="flex-row flex-wrap gap-x-4">
            <Fact icon="cash-outline" text={t('sample.pay')} />
            <Fact icon="location-outline" text={t('sample.distance')} />
          </View>
          <ChipRow>
            <Chip variant="matched" fit="small" label={t('sample.firstSkill')} />
            <Chip variant="matched" fit="small" label={t('sample.secondSkill')} />
          </ChipRow>
        </Card>
      </View>
    </View>
  );
}
