import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { colors } from '@/components/shared/theme/colors';
import { scoreLook } from './score-look';

export function ScorePill({ score }: { score: number }): ReactElement {
  const { t } = useTranslation('jobCard');
  const { color, ink } = scoreLook(score);
  return (
    <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: colors[color] }}>
      <Text variant="label" weight="bold" color={ink}>
        {t('score', { score })}
      </Text>
    </View>
  );
}
