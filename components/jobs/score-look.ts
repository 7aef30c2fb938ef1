const LOOKS = [
  { from: 90, verdict: 'great', color: 'success', ink: 'inverse' },
  { from: 80, verdict: 'good', color: 'action', ink: 'inverse' },
  { from: 60, verdict: 'fair', color: 'highlight', ink: 'ink' },
] as const;

const LOWEST = { verdict: 'slim', color: 'warning', ink: 'inverse' } as const;

export function scoreLook(score: number): (typeof LOOKS)[number] | typeof LOWEST {
  return LOOKS.find(({ from }) => score >= from) ?? LOWEST;
}
