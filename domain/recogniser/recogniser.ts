import germanWords from '@/domain/catalogue/compiled/words.de.json';
import englishWords from '@/domain/catalogue/compiled/words.en.json';
import { commonSkillsInArea, type Occupation, OCCUPATION_OUTLINES } from '@/domain/catalogue/outline';
import type { PackWords } from '@/domain/languages/pack';
import { agreesWith, occupationsIn } from './ads/occupation';
import { adPatterns } from './ads/passages';
import { type JobSuggestions, suggestForJob } from './ads/suggest-for-job';
import { type AnswerReaders, answerReaders } from './answers';
import { areasForSkills } from './areas';
import { english } from './languages/english';
import { german } from './languages/german';
import { spelledPlainly } from './languages/spelled-plainly';
import { mentionFinder } from './mentions';
import { type Recognition, toRecognition } from './recognise';
import { skillSearch } from './search';
import { Vocabulary } from './vocabulary/vocabulary';

/** All that the screens ask of the catalogue, apart from its labels. */
export interface Recogniser extends AnswerReaders {
  recognise: (text: string) => Recognition;
  suggestForJob: (title: string, description: string) => JobSuggestions;
  occupationOf: (jobTitle: string, jobSkills: string[]) => Occupation | undefined;
  occupations: Occupation[];
  searchSkills: (query: string) => string[];
  areasForSkills: typeof areasForSkills;
  commonSkillsInArea: typeof commonSkillsInArea;
}

const GERMAN = new Vocabulary(german, germanWords);
const BUILT_IN = [GERMAN, new Vocabulary(english, englishWords)];

// Ads are German or English, whoever reads them.
const findInAd = mentionFinder(BUILT_IN);
const inAds = adPatterns(BUILT_IN.flatMap(({ language }) => language.ads ?? []));

function recogniserOf(vocabularies: Vocabulary[]): Recogniser {
  const languages = vocabularies.map(({ language }) => language);
  const findMentions = mentionFinder(vocabularies);
  return {
    ...answerReaders(languages, findMentions),
    recognise: (text) => toRecognition(findMentions(text, 'answer')),
    searchSkills: skillSearch(vocabularies),
    suggestForJob: (title, description) => suggestForJob(title, description, findInAd, inAds),
    occupationOf: (title, skills) => occupationsIn(findInAd(title, 'title')).find(agreesWith(skills)),
    occupations: OCCUPATION_OUTLINES,
    areasForSkills,
    commonSkillsInArea,
  };
}

/** Reads German and English. */
export const recogniser = recogniserOf(BUILT_IN);

const byLanguage = new Map<string, Recogniser>();

/** Reads a seeker's own language mixed with German. */
export function recogniserWith({ language, words }: PackWords): Recogniser {
  const mixed =
    byLanguage.get(language.code) ?? recogniserOf([new Vocabulary(spelledPlainly(language), words), GERMAN]);
  byLanguage.set(language.code, mixed);
  return mixed;
}
