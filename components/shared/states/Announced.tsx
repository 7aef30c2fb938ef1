import { type ReactElement, useEffect } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from '@/lib/device/announce';

/** Content that a screen reader says as soon as it appears. Browsers do that for an alert; phones are told to. */
export function Announced({ text, ...props }: ViewProps & { text: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(text);
  }, [text]);

  return <View role="alert" {...props} />;
}
