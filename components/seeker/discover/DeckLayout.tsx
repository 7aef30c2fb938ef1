import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/shared/content/Text';
import { Column } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { PEEK, STACK_SIZE } from './StackLayer';

const ROOMY_FROM = { width: 350, height: 750 };

// A card grows with the text size, and the deck then scrolls. The classes do that in a browser.
const HEIGHTS = {
  roomy: { className: 'min-h-[30rem] max-h-[608px]', points: 480 },
  tight: { className: 'min-h-[21rem] max-h-[500px]', points: 336 },
};

/** Whether the screen has room for the large form of a card. */
export function useIsRoomy(): boolean {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return width >= ROOMY_FROM.width && height - top - bottom >= ROOMY_FROM.height;
}

interface Props {
  stack: ReactNode;
  buttons: ReactNode;
  /** Shown beside the stack on a wide screen. */
  details: ReactNode;
}

export function DeckLayout({ stack, buttons, details }: Props): ReactElement {
  const { t } = useTranslation('discover');
  const { fontScale } = useWindowDimensions();
  const wide = useIsWide();
  const roomy = useIsRoomy();
  const { className, points } = HEIGHTS[roomy ? 'roomy' : 'tight'];
  const enlarged = points * fontScale;
  const cards = (
    <View
      className={`z-10 w-full max-w-[27rem] grow self-center ${className}`}
      style={{
        marginBottom: STACK_SIZE * PEEK,
        ...(fontScale > 1 && { minHeight: enlarged, maxHeight: enlarged }),
      }}
    >
      {stack}
    </View>
  );

  return (
    <>
      <ScrollView {...scrollDefaults} alwaysBounceVertical={false} contentContainerClassName="grow">
        {wide ? (
          <Column className="grow flex-row gap-2 ps-4">
            <View className="z-10 w-[26rem] max-w-[50%] py-4">
              {cards}
              {buttons}
              {Platform.OS === 'web' && (
                <Text variant="caption" color="muted" className="text-center">
                  {t('keyHint')}
                </Text>
              )}
            </View>
            <View className="flex-1">
              <View className="absolute inset-0">{details}</View>
            </View>
          </Column>
        ) : (
          <View className={`grow justify-center ${roomy ? 'px-4 pt-4' : 'px-3 pt-2.5'}`}>{cards}</View>
        )}
      </ScrollView>
      {!wide && buttons}
    </>
  );
}
