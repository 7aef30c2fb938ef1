import type { JobDetail } from '@/domain/types/job';

type Parts = JobDetail['scoreParts'];

/** Rounds the parts so that they add up to the score: those with the largest fractions go up. */
export function wholePoints(parts: Parts, score: number): Record<keyof Parts, number> {
  const whole = {
    required: Math.floor(parts.required.points),
    nice: Math.floor(parts.nice.points),
    distance: Math.floor(parts.distance.points),
  };
  const names: (keyof Parts)[] = ['required', 'nice', 'distance'];
  const spare = score - whole.required - whole.nice - whole.distance;
  const byFraction = names.sort((a, b) => (parts[b].points % 1) - (parts[a].points % 1));
  for (const name of byFraction.slice(0, spare)) whole[name] += 1;
  return whole;
}
