import type { ReactNode } from 'react';

/** Tells a tap from a drag. The swiper's own tap also fires after a vertical drag and when a scroll takes over. */
export interface TapAreaProps {
  onTap: () => void;
  children: ReactNode;
}

export const TAP_SLOP = 8;
