import { type Href, useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Column } from './Column';
import { goBack } from './go-back';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button: the path to open when there is no history, or what to do instead of leaving. */
  back?: Href | (() => void);
  leading?: ReactNode;
  actions?: ReactNode;
}

function BackButton({ back }: Required<Pick<HeaderProps, 'back'>>): ReactElement {
  const { t } = useTranslation();
  const leave = useCallback(() => (typeof back === 'function' ? back() : goBack(back)), [back]);
  // Android's own button would skip a step of the screen, or close an app that a link has opened.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => listener.remove();
    }, [leave]),
  );

  return (
    <View className="-mx-2.5">
      <IconButton icon="arrow-back" label={t('back')} onPress={leave} />
    </View>
  );
}

export function Header({
  title,
  subtitle,
  back,
  leading,
  actions,
  level = 1,
}: HeaderProps & { level?: 1 | 2 }): ReactElement {
  return (
    <View className="border-b border-hairline bg-surface">
      <Column className="min-h-[60px] flex-row items-center gap-3 px-4 py-1">
        {back && <BackButton back={back} />}
        {leading}
        <View className="flex-1">
          <Text variant={subtitle ? 'cardTitle' : 'title'} heading={level} numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View className="-mx-2 flex-row items-center gap-1">{actions}</View> : null}
      </Column>
    </View>
  );
}
