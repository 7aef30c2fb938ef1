import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text, without moving its focus. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
