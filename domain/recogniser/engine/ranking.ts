import type { Occupation } from '@/domain/catalogue/occupations';
import { Tally } from '@/domain/catalogue/tally';
import type { CatalogueIndex } from './catalogue-index';
import type { Word } from './readings';

/** What the text says elsewhere. */
export interface Company {
  skills: string[];
  occupations: Occupation[];
}

export interface Candidate {
  id: string;
  /** The words that the catalogue uses for this skill. */
  witnesses: Word[];
  /** From 0 to 1, how much it belongs to the same jobs as its company. */
  kinship: number;
  score: number;
}

const LOOSE_WEIGHT = 0.6;
const UNSEEN_USES = 0.5;
const KINSHIP_WEIGHT = 0.7;
const KINSHIP_OF_TYPICAL_SKILL = 0.5;
const WITNESS_WEIGHT = 0.25;
const MOST_CANDIDATES = 8;

const evidenceByWord = new WeakMap<Word, Map<string, number>>();

/** For each skill, how much of the word's use in the catalogue is for that skill. Its best reading counts. */
function evidenceOf(word: Word, { skills }: CatalogueIndex): Map<string, number> {
  const known = evidenceByWord.get(word);
  if (known) return known;
  const evidence = new Map<string, number>();
  for (const reading of [...word.readings, ...word.looseReadings]) {
    const weight = (word.readings.includes(reading) ? 1 : LOOSE_WEIGHT) / Math.sqrt(reading.length);
    const ofReading = new Tally<string>();
    for (const uses of reading.map((stem) => skills.associationsOf(stem))) {
      uses?.forEach((id, use) => ofReading.add(id, weight * Math.sqrt(use / (uses.total + UNSEEN_USES))));
    }
    ofReading.forEach((id, sum) => evidence.set(id, Math.max(sum, evidence.get(id) ?? 0)));
  }
  evidenceByWord.set(word, evidence);
  return evidence;
}

export function kinshipOf(id: string, company: Company, { occupationsBySkill }: CatalogueIndex): number {
  const users = occupationsBySkill.get(id) ?? [];
  const withSkills = company.skills.map((other) => {
    const shared = users.filter(({ skills }) => skills.includes(other)).length;
    return shared && shared / Math.sqrt(users.length * (occupationsBySkill.get(other)?.length ?? 0));
  });
  const isTypical = company.occupations.some(({ skills }) => skills.includes(id));
  return Math.max(isTypical ? KINSHIP_OF_TYPICAL_SKILL : 0, ...withSkills);
}

export function weighSkill(id: string, words: Word[], company: Company, index: CatalogueIndex): Candidate {
  const witnesses = words.filter((word) => evidenceOf(word, index).has(id));
  const kinship = kinshipOf(id, company, index);
  const evidence = witnesses.reduce(
    (sum, word) => sum + WITNESS_WEIGHT + (evidenceOf(word, index).get(id) ?? 0),
    0,
  );
  return { id, witnesses, kinship, score: evidence + KINSHIP_WEIGHT * Math.sqrt(kinship) };
}

/** The skills that these words point to, whether or not they form a phrase. Best first. */
export function rankSkills(words: Word[], company: Company, index: CatalogueIndex): Candidate[] {
  const sums = new Tally<string>();
  for (const word of words)
    evidenceOf(word, index).forEach((evidence, id) => sums.add(id, evidence + WITNESS_WEIGHT));
  return sums
    .ranked()
    .slice(0, MOST_CANDIDATES)
    .map((id) => weighSkill(id, words, company, index))
    .sort((a, b) => b.score - a.score);
}
