import type { Phrases } from '../answers/answer-words';

/** How job ads are worded in a language. */
export interface AdWords {
  /** Headings, and the same words inside a sentence. */
  tasks: Phrases;
  demands: Phrases;
  /** Perks, the company and how to apply. */
  otherMatters: Phrases;
  /** What makes a sentence under any heading a demand. */
  demanded: Phrases;
  /** Follows what would be a plus, or heads a list of such things. */
  plus: Phrases;
  /** What follows it would be a plus. */
  ideally: Phrases;
  /** In a title: the job is there to be learnt. */
  apprenticeship: Phrases;
  /** In a title: it only seems so. */
  training: Phrases;
  beginnersWelcome: Phrases;
  noBeginners: Phrases;
}
