import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = { light: ImpactFeedbackStyle.Light, firm: ImpactFeedbackStyle.Medium };

export function pulse(strength: 'light' | 'firm'): void {
  void impactAsync(STYLES[strength]);
}
