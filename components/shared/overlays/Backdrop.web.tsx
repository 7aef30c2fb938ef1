import type { ReactElement } from 'react';

/** No Pressable, which would take the dialog's first focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <div className="absolute inset-0" onClick={onPress} />;
}
