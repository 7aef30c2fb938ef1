import type { colors } from './colors';

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'action' | 'success' | 'warning' | 'danger';

/** A tinted ground, and the colour that stays readable on it. */
export const TONES: Record<Tone, { ground: string; ink: ColorName }> = {
  neutral: { ground: 'bg-fill', ink: 'muted' },
  action: { ground: 'bg-action-tint', ink: 'action-ink' },
  success: { ground: 'bg-success-tint', ink: 'success' },
  warning: { ground: 'bg-warning-tint', ink: 'warning' },
  danger: { ground: 'bg-danger-tint', ink: 'danger-ink' },
};
