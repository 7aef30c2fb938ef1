import { createContext, type ReactElement, useContext } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

const MAX_WIDTHS = { narrow: 720, wide: 1160, full: '100%' } as const;

export type ColumnWidth = keyof typeof MAX_WIDTHS;

export const ColumnWidthContext = createContext<ColumnWidth>('full');

export function useColumnStyle(): ViewStyle {
  return { width: '100%', maxWidth: MAX_WIDTHS[useContext(ColumnWidthContext)], alignSelf: 'center' };
}

/** Centres its content at the width that the screen has chosen. */
export function Column(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={useColumnStyle()} {...props} />;
}
