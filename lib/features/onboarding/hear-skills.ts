import { LIMITS } from '@/domain/limits';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import { WILLING_TO_LEARN } from '@/domain/vocabulary';
import { readSkills } from '@/lib/features/skills/read-skills';
import type { Dialogue, Reply } from '@/stores/onboarding-draft';
import { choose, replyWith } from './dialogue';

const MOST_OFFERS_OF_A_JOB = 6;
const GERMAN_LEVELS = ['german-basic', 'german', 'german-fluent'];
const LANGUAGES = [...GERMAN_LEVELS, 'english'];

/** For someone who cannot name a skill: each question in turn, with what most people could tick for it. */
const HELPFUL_QUESTIONS: { reply: Reply; offers: string[] }[] = [
  {
    reply: 'askAboutHome',
    offers: ['cooking', 'cleaning', 'childcare', 'errands', 'gardening', 'minor-repairs', 'removals'],
  },
  {
    reply: 'askAboutBasics',
    offers: ['driving-licence-b', 'computer-basics', 'mental-arithmetic', 'shift-work'],
  },
];

/** Everyone is offered the will to learn. Languages belong to no job, so they are offered once, with the first reply. */
function offer(dialogue: Dialogue, offers: string[]): Dialogue {
  const { answers, exchanges } = dialogue;
  const knowsGerman = GERMAN_LEVELS.some((id) => answers.skills.includes(id));
  const languages = exchanges.some(({ step }) => step === 'skills')
    ? []
    : LANGUAGES.filter((id) => !(knowsGerman && GERMAN_LEVELS.includes(id)));
  const offeredSkills = [
    ...new Set([...(dialogue.job?.skills ?? []), ...offers, WILLING_TO_LEARN, ...languages]),
  ];
  return { ...dialogue, offeredSkills: offeredSkills.filter((id) => !answers.skills.includes(id)) };
}

function askHelpfully(dialogue: Dialogue, said: string): Dialogue {
  const asked = dialogue.exchanges.map(({ reply }) => reply);
  const next = HELPFUL_QUESTIONS.find(({ reply }) => !asked.includes(reply));
  return replyWith(offer(dialogue, next?.offers ?? []), { said, reply: next?.reply ?? 'askToBrowse' });
}

/** Stated skills and a named job's core skills become chips, and denied ones lose theirs. All else is only offered. */
export function hearSkills(dialogue: Dialogue, said: string, recogniser: Recogniser): Dialogue {
  if (recogniser.readSmallWords(said)) return askHelpfully(dialogue, said);
  const { stated, denied, core, typical, close, occupations, jobAreas } = readSkills(said, recogniser);
  const undenied = (ids: string[]): string[] => ids.filter((id) => !denied.includes(id));
  const skills = [...new Set([...undenied(dialogue.answers.skills), ...stated, ...core])];
  const isOfJob = (id: string): boolean => !skills.includes(id) && !LANGUAGES.includes(id);
  const offers =
    typical.length + denied.length > 0 ? typical.filter(isOfJob).slice(0, MOST_OFFERS_OF_A_JOB) : close;
  if (occupations.length > 0) offers.push('completed-training');

  let reply: Reply = 'skillsUnclear';
  if (skills.length > LIMITS.seekerSkills.max) reply = 'skillsTooMany';
  else if (core.length > 0) reply = 'skillsOfJob';
  else if (stated.length > 0) reply = 'skillsStated';
  else if (typical.length > 0) reply = 'skillsTypical';
  else if (denied.length > 0) reply = 'skillsDenied';
  else if (offers.length > 0) reply = 'skillsClose';

  const heard = {
    ...choose(dialogue, { skills: skills.slice(0, LIMITS.seekerSkills.max) }),
    namedAreas: [...new Set([...dialogue.namedAreas, ...jobAreas])],
  };
  const next = offer(heard, offers.length > 0 ? offers : dialogue.offeredSkills.filter(isOfJob));
  return replyWith({ ...next, offeredSkills: undenied(next.offeredSkills) }, { said, reply });
}
