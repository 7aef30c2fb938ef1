import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column } from './Column';
import { KeyboardStickyView } from './keyboard';
import { useBottomInset } from './use-bottom-inset';

/** Holds the main action at the bottom of a screen, and rises with the keyboard. */
export function Footer({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const inset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: inset }}>
      <View className="border-t border-hairline bg-surface" style={{ paddingBottom: inset }}>
        <Column className="gap-2 px-4 py-3" onLayout={onLayout}>
          {children}
        </Column>
      </View>
    </KeyboardStickyView>
  );
}
