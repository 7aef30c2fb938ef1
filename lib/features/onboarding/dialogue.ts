import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { ProfileInput } from '@/domain/schemas/profile';
import { AREAS } from '@/domain/vocabulary';
import type { Answers, Dialogue, Exchange, Step } from '@/stores/onboarding-draft';

export const STEPS: Step[] = ['firstName', 'skills', 'areas', 'jobType', 'place', 'radiusKm'];

export const NEW_DIALOGUE: Dialogue = {
  answers: { skills: [], areas: [] },
  settled: [],
  corrected: [],
  exchanges: [],
  offeredSkills: [],
  offeredPlaces: [],
  namedAreas: [],
  preselectedAreas: [],
};

export function isAnswered({ settled }: Dialogue, step: Step): boolean {
  return settled.some((answer) => answer.step === step);
}

/** The question that waits for an answer. There is none once all are answered. */
export function openStep(dialogue: Dialogue): Step | undefined {
  return [...dialogue.corrected, ...STEPS].find((step) => !isAnswered(dialogue, step));
}

export function hasAnswer({ answers }: Dialogue, step: Step): boolean {
  const answer = answers[step];
  return Array.isArray(answer) ? answer.length > 0 : answer !== undefined;
}

export function choose(dialogue: Dialogue, answers: Partial<Answers>): Dialogue {
  return { ...dialogue, answers: { ...dialogue.answers, ...answers } };
}

export function replyWith(dialogue: Dialogue, exchange: Omit<Exchange, 'step'>): Dialogue {
  const step = openStep(dialogue);
  return step ? { ...dialogue, exchanges: [...dialogue.exchanges, { step, ...exchange }] } : dialogue;
}

function reopen(dialogue: Dialogue, step: Step): Dialogue {
  return {
    ...dialogue,
    settled: dialogue.settled.filter((answer) => answer.step !== step),
    exchanges: dialogue.exchanges.filter((exchange) => exchange.step !== step),
  };
}

/** Asks a question again. Its old answer stays, so that it can be kept or adjusted. */
export function correct(dialogue: Dialogue, step: Step): Dialogue {
  const offeredPlaces = step === 'place' ? [] : dialogue.offeredPlaces;
  return { ...reopen(dialogue, step), corrected: [step, ...dialogue.corrected], offeredPlaces };
}

/** Areas that were already confirmed are asked about again only if corrected skills point to a further one. */
function preselectAreas(dialogue: Dialogue, { areasForSkills }: Recogniser): Dialogue {
  const { answers, namedAreas, preselectedAreas: before } = dialogue;
  const fitting = [...new Set([...namedAreas, ...areasForSkills(answers.skills)])];
  // Languages and the like point to no area, because they fit everywhere.
  const preselectedAreas = fitting.length > 0 ? fitting : [...AREAS];
  const next = { ...dialogue, preselectedAreas };
  if (!isAnswered(dialogue, 'areas')) return choose(next, { areas: preselectedAreas });
  const further = fitting.filter((area) => !before.includes(area) && !answers.areas.includes(area));
  return further.length > 0 ? choose(reopen(next, 'areas'), { areas: [...answers.areas, ...further] }) : next;
}

/** Closes the open question with what has been chosen for it. */
export function confirm(dialogue: Dialogue, recogniser: Recogniser, said?: string): Dialogue {
  const step = openStep(dialogue);
  if (!step || !hasAnswer(dialogue, step)) return dialogue;
  const next = { ...dialogue, settled: [...dialogue.settled, { step, said }] };
  return step === 'skills' ? preselectAreas(next, recogniser) : next;
}

export function finishedProfile(dialogue: Dialogue): ProfileInput | undefined {
  const { firstName, skills, areas, jobType, place, radiusKm, ...hours } = dialogue.answers;
  if (openStep(dialogue) || !firstName || !jobType || !place || !radiusKm) return undefined;
  const { lat, lng, label: placeLabel } = place;
  return { firstName, skills, areas, jobType, lat, lng, placeLabel, radiusKm, paused: false, ...hours };
}
