import { LocaleDirContext } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

export function useIsRightToLeft(): boolean {
  return use(LocaleDirContext) === 'rtl';
}

/** Lays its content out in this direction. Unlike I18nManager's switch, it needs no restart. */
export function Direction({ value, style, ...props }: ViewProps & { value: 'ltr' | 'rtl' }): ReactElement {
  const direction = Platform.OS === 'web' ? { dir: value, style } : { style: [style, { direction: value }] };
  return (
    <LocaleDirContext value={value}>
      <View {...props} {...direction} />
    </LocaleDirContext>
  );
}
