const MILLISECONDS = { light: 8, firm: 20 };

/** Safari cannot vibrate, and Chrome refuses to until the page has been tapped. */
export function pulse(strength: 'light' | 'firm'): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(MILLISECONDS[strength]);
}
