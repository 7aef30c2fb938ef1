import germanWords from '@/domain/catalogue/compiled/words.de.json';
import englishWords from '@/domain/catalogue/compiled/words.en.json';
import { commonSkillsInArea } from '@/domain/catalogue/outline';
import { adPatterns } from './ads/passages';
import { type JobSuggestions, suggestForJob } from './ads/suggest-for-job';
import { type AnswerReaders, answerReaders } from './answers';
import { areasForSkills } from './areas';
import { english } from './languages/english';
import { german } from './languages/german';
import { mentionFinder } from './mentions';
import { type Recognition, toRecognition } from './recognise';
import { searchSkills } from './search';
import { Vocabulary } from './vocabulary/vocabulary';

/** All that the screens ask of the catalogue, apart from its labels. */
export interface Recogniser extends AnswerReaders {
  recognise: (text: string) => Recognition;
  suggestForJob: (title: string, description: string) => JobSuggestions;
  searchSkills: (query: string) => string[];
  areasForSkills: typeof areasForSkills;
  commonSkillsInArea: typeof commonSkillsInArea;
}

const vocabularies = [new Vocabulary(german, germanWords), new Vocabulary(english, englishWords)];
const languages = vocabularies.map(({ language }) => language);
const findMentions = mentionFinder(vocabularies);
const inAds = adPatterns(languages.flatMap(({ ads }) => ads ?? []));

export const recogniser: Recogniser = {
  ...answerReaders(languages, findMentions),
  recognise: (text) => toRecognition(findMentions(text, 'answer')),
  suggestForJob: (title, description) => suggestForJob(title, description, findMentions, inAds),
  searchSkills: (query) => searchSkills(query, vocabularies),
  areasForSkills,
  commonSkillsInArea,
};
