import type { Dialogue, Reply, Step } from '@/stores/onboarding-draft';
import { openStep } from './dialogue';

export type GuideLine = { key: string } & (
  | { kind: 'question' | 'correction' | 'again'; step: Step }
  | { kind: 'reply'; reply: Exclude<Reply, 'onlyHours'>; placeLabel?: string }
  | { kind: 'hoursNoted' | 'closing' }
);

export type Line =
  | GuideLine
  | { key: string; kind: 'said'; said: string }
  | { key: string; kind: 'answer'; step: Step; said?: string };

function linesOf({ exchanges, corrected }: Dialogue, step: Step): Line[] {
  const turns = exchanges
    .filter((exchange) => exchange.step === step)
    .flatMap(({ said, reply, placeLabel }, turn): Line[] => [
      ...(said ? [{ key: `${step}-said-${turn}`, kind: 'said' as const, said }] : []),
      {
        key: `${step}-reply-${turn}`,
        ...(reply === 'onlyHours' ? { kind: 'again', step } : { kind: 'reply', reply, placeLabel }),
      },
    ]);
  const kind = corrected.includes(step) ? 'correction' : 'question';
  return [{ key: `${step}-${kind}`, kind, step }, ...turns];
}

/** The chat's bubbles. The last is always the guide's, so a corrected question moves to the end. */
export function transcript(dialogue: Dialogue): Line[] {
  const open = openStep(dialogue);
  const past = dialogue.settled.flatMap(({ step, said }): Line[] => [
    ...linesOf(dialogue, step),
    { key: `${step}-answer`, kind: 'answer', step, said },
  ]);
  const lines: Line[] = [
    ...past,
    ...(open ? linesOf(dialogue, open) : [{ key: 'closing', kind: 'closing' } as const]),
  ];
  return lines.flatMap((line): Line[] =>
    'said' in line && line.said && line.said === dialogue.saidOfHours
      ? [line, { key: `${line.key}-hours`, kind: 'hoursNoted' }]
      : [line],
  );
}
