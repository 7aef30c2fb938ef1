import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import type { CardSize } from './card-size';

const FACTS = [
  { name: 'place', icon: 'location-outline' },
  { name: 'pay', icon: 'cash-outline' },
  { name: 'hours', icon: 'time-outline' },
] as const;

const LONG_FACT = 30;

type Props = CardSize & Record<(typeof FACTS)[number]['name'], string | null>;

export function JobFacts({ roomy, fixedHeight, ...texts }: Props): ReactElement {
  const { t } = useTranslation('jobCard');
  const facts = FACTS.map((fact) => ({ ...fact, text: texts[fact.name] }));

  if (!roomy) {
    return (
      <View className="gap-1">
        {facts.map(({ name, icon, text }) =>
          text ? (
            <Fact
              key={name}
              icon={icon}
              text={text}
              color="ink"
              numberOfLines={fixedHeight ? 1 : undefined}
            />
          ) : null,
        )}
      </View>
    );
  }

  return (
    <View className="gap-2.5">
      {facts.map(({ name, icon, text }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <IconDisc icon={icon} tone={text ? 'action' : 'neutral'} size={40} />
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {t(name)}
            </Text>
            <Text
              variant={text && text.length > LONG_FACT ? 'small' : 'body'}
              weight={text ? 'semibold' : 'regular'}
              color={text ? 'ink' : 'muted'}
              numberOfLines={fixedHeight ? 2 : undefined}
            >
              {text || t('notStated')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
