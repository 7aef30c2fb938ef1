import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import { Column } from './Column';
import { Footer } from './Footer';
import { KeyboardAwareScrollView } from './keyboard';
import { scrollDefaults } from './scroll-defaults';
import { useBottomInset } from './use-bottom-inset';

const ROOM_UNDER_THE_FIELD = 88;

export type ScrollBodyRef = ComponentRef<typeof KeyboardAwareScrollView>;

interface ScrollBodyProps {
  footer?: ReactNode;
  ref?: Ref<ScrollBodyRef>;
  children: ReactNode;
}

/** A screen's padded, scrolling content, which keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ footer, ref, children }: ScrollBodyProps): ReactElement {
  const inset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        {...scrollDefaults}
        ref={ref}
        bottomOffset={footerHeight + ROOM_UNDER_THE_FIELD}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : inset }}
      >
        <Column className="grow gap-4 p-4">{children}</Column>
      </KeyboardAwareScrollView>
      {footer ? (
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</Footer>
      ) : null}
    </View>
  );
}
