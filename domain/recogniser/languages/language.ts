import type { AdWords } from '../ads/ad-words';
import type { AnswerWords, Phrases } from '../answers/answer-words';

/** What a small word does in a sentence. Every other word is `content`. */
export type Role =
  /** Ends a clause: "but". */
  | 'stop'
  | 'comma'
  | 'and'
  | 'or'
  | 'subject'
  | 'auxiliary'
  /** Denies what follows, or else what came before. */
  | 'not'
  /** Denies the noun that follows: "no licence". */
  | 'none'
  /** Denies what came before: "licence: no". */
  | 'no'
  | 'without'
  | 'wish'
  | 'yes'
  /** Says where: "in", "at". */
  | 'place'
  /** Articles and other prepositions. */
  | 'link'
  | 'filler'
  | 'content';

/** What a word is, as it was typed. */
export type Mark =
  /** May be a verb. */
  | 'verb'
  /** A verb, or a noun for doing something. */
  | 'action'
  | 'past'
  | 'adjective'
  | 'person'
  /** Looks like a form or a typo of a catalogue word, but is taken only as it stands. */
  | 'everyday'
  /** Names a skill only in a text about work, or all alone. */
  | 'ambiguous'
  | 'aboutWork'
  | 'aboutTheDay'
  /** Denying it affirms the rest: "never an accident with the forklift". */
  | 'trouble'
  /** One's own job follows: "as". */
  | 'beforeOwnJob'
  /** Another person follows: "to the". */
  | 'beforeSomeone'
  /** What follows is the purpose, source or topic of some work: "for", "about". */
  | 'beforeAside'
  /** A trade that is a common surname too. */
  | 'surname';

/** What a stem is, also inside a compound. */
export type StemKind =
  /** An end that adds nothing: "Excelkenntnisse" is Excel. */
  | 'empty'
  /** Says little about which skill is meant. */
  | 'general'
  /** A working person of no trade: "helper". */
  | 'anyWorker'
  /** A job that any other in the text describes better: "mechanic". */
  | 'vagueJob'
  | 'goods'
  /** Names no skill of its own where it has an object: "Gemüse geschnitten und gewaschen". */
  | 'figurative'
  /** Adds nothing to an object that names a skill: "Einbauküchen montiert". */
  | 'broad'
  /** Takes no skill with its object: who sold tiles laid none. */
  | 'handling'
  /** Never cut, and a part of compounds however short it is. */
  | 'whole';

/**
 * All that the recogniser knows of a language. Words are in plain spelling and separated by spaces, and groups of
 * words by commas.
 */
export interface Language {
  code: string;
  stem: (word: string) => string;
  /** The dictionary forms that a word may belong to. Those that the catalogue lacks are ignored. */
  baseForms?: (word: string) => string[];
  /** What a person does: "welder" → "welding". */
  activityOf?: (person: string) => string;
  /** The same for spellings that sound alike. */
  soundOf?: (word: string) => string;
  /** In a language that forms compounds freely, what may stand between their parts. */
  compoundJoint?: RegExp;
  /** Whether a verb usually follows its object. */
  putsVerbLast?: boolean;
  /** The starts of verbs that can stand apart from them. */
  particles?: string;
  /** Replaces idioms by plain words, and cuts what says nothing of the speaker's skills. */
  rewrites: [RegExp, string][];
  /** How a question to the app or a word on one's errands starts. */
  smallTalk?: RegExp;
  roles: Partial<Record<Role, string>>;
  marks: Partial<Record<Mark, string | RegExp>>;
  stemKinds: Partial<Record<StemKind, string>>;
  /** Groups of words that stand in for each other inside a phrase. */
  families?: string;
  /** Groups whose first word the others stand for inside a phrase: its kinds, its dialect forms, its translations. */
  standIns?: string;
  /** Groups of a skill id and the starts of compounds that are about it. */
  topics?: string;
  answers: AnswerWords;
  /** For a big town's German name, the single words that this language has for it. */
  towns?: Record<string, Phrases>;
  /** A case ending on any town's name. Its first group is kept. */
  townEnding?: RegExp;
  /** Only for the languages in which ads are written. */
  ads?: AdWords;
}
