import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/shared/content/CountBadge';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable, type TouchableProps } from '@/components/shared/controls/Touchable';
import { useIsWide } from './use-is-wide';

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface Tab {
  /** The route's file name. */
  name: string;
  title: string;
  icon: WithOutline<IconName>;
  count?: number;
}

interface TabItemProps {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}

export function TabItem({ tab: { title, icon, count = 0 }, selected, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const color = selected ? 'selected' : 'muted';
  const ground = selected ? 'bg-selected-tint' : 'bg-surface';
  const symbol = <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />;
  const control: TouchableProps = {
    role: 'tab',
    'aria-selected': selected,
    'aria-label': count > 0 ? t('withNew', { label: title, count }) : title,
    onPress,
  };

  if (wide) {
    return (
      <Touchable {...control} className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 ${ground}`}>
        {symbol}
        <Text weight={selected ? 'semibold' : 'medium'} color={color} className="grow">
          {title}
        </Text>
        <CountBadge count={count} />
      </Touchable>
    );
  }

  return (
    <Touchable
      {...control}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      className="flex-1 items-center gap-0.5 rounded-2xl py-2 web:-outline-offset-2 web:hover:!filter-none"
    >
      <View
        className={`h-[30px] w-[56px] items-center justify-center rounded-full web:hover:brightness-95 ${ground}`}
      >
        {symbol}
        <View className="absolute start-[32px] top-[-5px] w-[40px] items-start">
          <CountBadge count={count} />
        </View>
      </View>
      <Text
        variant="micro"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}
