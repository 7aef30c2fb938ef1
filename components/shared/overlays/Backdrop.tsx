import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden accessible={false} className="absolute inset-0" onPress={onPress} />;
}
