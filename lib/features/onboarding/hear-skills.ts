import { LIMITS } from '@/domain/limits';
import { readSkills } from '@/lib/features/skills/read-skills';
import type { Catalogue } from '@/lib/late/modules';
import type { Dialogue, Reply } from '@/stores/onboarding-draft';
import { choose, replyWith } from './dialogue';
import { smallWordsIn } from './small-words';

/** For someone who cannot name a skill: each question in turn, with what most people could tick for it. */
const HELPFUL_QUESTIONS: { reply: Reply; offeredSkills: string[] }[] = [
  {
    reply: 'askAboutHome',
    offeredSkills: ['cooking', 'cleaning', 'childcare', 'errands', 'gardening', 'minor-repairs', 'removals'],
  },
  {
    reply: 'askAboutBasics',
    offeredSkills: [
      'german',
      'english',
      'driving-licence-b',
      'computer-basics',
      'mental-arithmetic',
      'shift-work',
    ],
  },
];

function askHelpfully(dialogue: Dialogue, said: string): Dialogue {
  const asked = dialogue.exchanges.map(({ reply }) => reply);
  const next = HELPFUL_QUESTIONS.find(({ reply }) => !asked.includes(reply));
  if (!next) return replyWith(dialogue, { said, reply: 'askToBrowse' });
  return replyWith({ ...dialogue, offeredSkills: next.offeredSkills }, { said, reply: next.reply });
}

/** Stated skills become chips to confirm, and denied ones lose their chip. All else is only offered. */
export function hearSkills(dialogue: Dialogue, said: string, catalogue: Catalogue): Dialogue {
  if (smallWordsIn(said)) return askHelpfully(dialogue, said);
  const { stated, denied, typical, close, areas } = readSkills(said, catalogue);
  const undenied = (ids: string[]): string[] => ids.filter((id) => !denied.includes(id));
  const skills = [...new Set([...undenied(dialogue.answers.skills), ...stated])].slice(
    0,
    LIMITS.seekerSkills.max,
  );
  const offers = (typical.length > 0 || denied.length > 0 ? typical : close).filter(
    (id) => !skills.includes(id),
  );
  // The areas of stated skills are worked out later, from those that were not removed.
  const namedAreas = typical.length > 0 || stated.length === 0 ? areas.slice(0, 1) : [];

  let reply: Reply = 'skillsUnclear';
  if (stated.length > 0) reply = 'skillsStated';
  else if (typical.length > 0) reply = 'skillsTypical';
  else if (denied.length > 0) reply = 'skillsDenied';
  else if (offers.length > 0) reply = 'skillsClose';

  return replyWith(
    {
      ...choose(dialogue, { skills }),
      offeredSkills: offers.length > 0 ? offers : undenied(dialogue.offeredSkills),
      namedAreas: [...dialogue.namedAreas, ...namedAreas],
    },
    { said, reply },
  );
}
