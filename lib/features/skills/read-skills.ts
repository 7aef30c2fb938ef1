import type { Recognition } from '@/domain/recogniser/recognise';
import type { Recogniser } from '@/domain/recogniser/recogniser';

export interface SkillReading extends Recognition {
  /** What else the text may have meant. */
  close: string[];
}

const MOST_CLOSE_MATCHES = 8;

/** Reads a word, a job title or a sentence. */
export function readSkills(text: string, { recognise, searchSkills }: Recogniser): SkillReading {
  const recognition = recognise(text);
  const understood = [recognition.stated, recognition.denied, recognition.typical].flat();
  const found = searchSkills(text).slice(0, MOST_CLOSE_MATCHES);
  return { ...recognition, close: found.filter((id) => !understood.includes(id)) };
}
