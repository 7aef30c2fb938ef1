import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import type { CardSize } from './card-size';

const LONG_PAY = 28;

interface Props extends CardSize {
  pay: string | null;
  place: string;
  hours: string | null;
}

export function JobFacts({ pay, place, hours, roomy, fixedHeight }: Props): ReactElement {
  const { t } = useTranslation('jobCard');
  const cutAfter = (lines: number): number | undefined => (fixedHeight ? lines : undefined);
  return (
    <View className="gap-1">
      {pay ? (
        <View className="flex-row items-center gap-2">
          <Icon name="cash-outline" size={16} color="ink" />
          <Text
            variant={roomy && pay.length <= LONG_PAY ? 'cardTitle' : 'label'}
            weight="bold"
            numberOfLines={cutAfter(roomy ? 2 : 1)}
          >
            {pay}
          </Text>
        </View>
      ) : (
        <Fact icon="cash-outline" text={t('noPay')} numberOfLines={cutAfter(1)} />
      )}
      <Fact icon="location-outline" text={place} color="ink" numberOfLines={cutAfter(1)} />
      {hours ? (
        <Fact icon="time-outline" text={hours} color="ink" numberOfLines={cutAfter(roomy ? 2 : 1)} />
      ) : null}
    </View>
  );
}
