import type { ReactElement } from 'react';
import type { PictureProps } from './picture-props';

/** A browser caches and scales by itself, and expo-image would join the first load. */
export function Picture({ uri, style, onError }: PictureProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      draggable={false}
      onError={onError}
      style={{ ...style, objectFit: 'contain' }}
    />
  );
}
