import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { PictureProps } from './picture-props';

export function Picture({ uri, style, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="contain"
      recyclingKey={uri}
      onError={onError}
      style={style}
    />
  );
}
