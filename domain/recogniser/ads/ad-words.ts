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
  plus: Phrases;
  /** In a title: the job is there to be learnt. */
  apprenticeship: Phrases;
  beginnersWelcome: Phrases;
}
