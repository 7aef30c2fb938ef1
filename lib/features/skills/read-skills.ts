import type { Skill } from '@/domain/catalogue/skills';
import type { Area } from '@/domain/vocabulary';
import type { Catalogue } from '@/lib/late/modules';

export interface SkillReading {
  /** What the text says outright. */
  stated: string[];
  /** What it says the speaker cannot do. */
  denied: string[];
  /** What goes with the jobs that it names. */
  typical: string[];
  /** What else it may have meant. */
  close: string[];
  areas: Area[];
}

const MOST_CLOSE_MATCHES = 8;
const MOST_WORDS_OF_A_SEARCH = 2;

const idsOf = (skills: Skill[]): string[] => skills.map(({ id }) => id);

/** Reads a word, a job title or a sentence. A sentence that was understood gets no guesses on top. */
export function readSkills(text: string, { recognise, searchSkills }: Catalogue): SkillReading {
  const { skills, denied, suggested, areas } = recognise(text);
  const understood = idsOf([...skills, ...denied, ...suggested]);
  const isSearch = understood.length === 0 || text.trim().split(/\s+/).length <= MOST_WORDS_OF_A_SEARCH;
  const found = isSearch ? idsOf(searchSkills(text, MOST_CLOSE_MATCHES)) : [];
  return {
    stated: idsOf(skills),
    denied: idsOf(denied),
    typical: idsOf(suggested),
    close: found.filter((id) => !understood.includes(id)),
    areas,
  };
}
