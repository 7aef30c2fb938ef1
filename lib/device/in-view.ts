import { locks } from './locks';

// A lock, since in a browser every tab can see it.
const lockName = (view: string): string => `in-view:${view}`;

/** Holds until the returned function is called. */
export function markInView(view: string): () => void {
  return locks.hold(lockName(view));
}

export function isInView(view: string): Promise<boolean> {
  return locks.isHeld(lockName(view));
}
