import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** For what is out of sight at first: the rest of the screen shows without waiting for it. */
export function AfterPaint({ inSight, children }: PropsWithChildren<{ inSight?: boolean }>): ReactNode {
  return (useDeferredValue(true, false) || inSight) && children;
}
