import { wordList } from './spelling';

/** Skills and jobs whose name is also an everyday word. They count only among other skills, or all alone. */
export const AMBIGUOUS_WORDS = new Set(
  wordList(`warten mag it word sage office access teams outlook essen bus zug auto handy app amt test termin
  wochenende nachts nacht urlaub geld kino bank schule garten kaffee hund katze pizza telefon computer internet
  weekend weekends night nights phone coffee`),
);

/** Correctly spelled everyday words that lie close to a catalogue word. They are not corrected or split. */
export const EVERYDAY_WORDS = new Set(
  wordList(`hallo danke bitte tschuess servus morgen heute gestern abend tag wetter schoen schoenes guten weiss
  heisse warte kassel krankenkasse sparkasse hello thanks please sorry today tomorrow yesterday words`),
);
