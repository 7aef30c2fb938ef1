import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function StepProgress({ step, total }: { step: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('step', { step, total });
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar label={label} value={step} max={total} />
      </View>
      <Text aria-hidden variant="caption" weight="medium" color="muted">
        {label}
      </Text>
    </View>
  );
}
