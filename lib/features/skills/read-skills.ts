import type { Recognition } from '@/domain/recogniser/recognise';
import type { Recogniser } from '@/domain/recogniser/recogniser';

export interface SkillReading extends Recognition {
  /** What else the text may have meant. */
  close: string[];
}

const MOST_CLOSE_MATCHES = 8;
const MOST_WORDS_OF_A_SEARCH = 2;

/** Reads a word, a job title or a sentence. A sentence that was understood gets no guesses on top. */
export function readSkills(text: string, { recognise, searchSkills }: Recogniser): SkillReading {
  const recognition = recognise(text);
  const understood = [recognition.stated, recognition.denied, recognition.typical].flat();
  const isSearch = understood.length === 0 || text.trim().split(/\s+/).length <= MOST_WORDS_OF_A_SEARCH;
  const found = isSearch ? searchSkills(text).slice(0, MOST_CLOSE_MATCHES) : [];
  return { ...recognition, close: found.filter((id) => !understood.includes(id)) };
}
