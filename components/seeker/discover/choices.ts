/** How each direction reads on the stamp and on its button. */
export const CHOICES = {
  left: { name: 'skip', icon: 'close', sign: -1 },
  right: { name: 'apply', icon: 'paper-plane', sign: 1 },
} as const;

/** A card that is let go this far to a side counts as swiped. */
export const SWIPE_DISTANCE = 80;
