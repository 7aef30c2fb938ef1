import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Overlay } from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A steady, tall body without padding, for content that scrolls by itself, such as a search and its list. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, tall, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay visible={visible} label={title} placement={useIsWide() ? 'panel' : 'sheet'} onClose={onClose}>
      <View className="flex-row items-center gap-2 border-b border-hairline py-2 pe-2 ps-4">
        <Text variant="cardTitle" heading={2} numberOfLines={3} className="my-2 flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
      {tall ? (
        <View className="h-[600px] shrink">{children}</View>
      ) : (
        <ScrollView {...scrollDefaults} alwaysBounceVertical={false} contentContainerClassName="gap-4 p-4">
          {children}
        </ScrollView>
      )}
      {footer ? <View className="gap-2 border-t border-hairline p-4">{footer}</View> : null}
    </Overlay>
  );
}
