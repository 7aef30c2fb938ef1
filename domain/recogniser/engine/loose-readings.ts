import { EVERYDAY_WORDS } from '../language/everyday-words';
import { GENERAL_PERSONS } from '../language/general-words';
import { isEnglishStem } from '../language/stems';
import { englishRoot, plainParticiple, possibleInfinitives, standardParticiples } from '../language/verbs';
import type { CatalogueIndex } from './catalogue-index';
import { isIntroduced, namesPerson } from './persons';
import { isListed, knownReadings, type Reading, type Word } from './readings';
import { keyOf } from './thesaurus';

const ENDINGS = ['', 'e', 'en', 'n'];

/** What a word that the catalogue lacks may be meant as: "packete", "heke", "runtergetragen", "geloadet". */
function otherSpellings(typed: string, { lexicon, speller }: CatalogueIndex): string[] {
  if (isListed(typed, lexicon) || EVERYDAY_WORDS.has(typed)) return [];
  if (knownReadings(typed, lexicon).length > 0) return [speller.soundingLike(typed) ?? typed];
  // The Swiss say "Rächnige" for Rechnungen.
  const base = typed.replace(/en?$/, '').replace(/ig$/, 'ung');
  const inflections = ENDINGS.map((ending) => base + ending);
  const verbs = standardParticiples(typed).flatMap((form) => possibleInfinitives(form, 'de'));
  return [
    plainParticiple(typed),
    englishRoot(typed),
    ...[...inflections, ...verbs].flatMap((form) => speller.roughlyLike(form)),
    ...speller.oneSlipFrom(typed),
  ];
}

/** In English only a plural is sure to be an object: a teaching assistant teaches no assistants. */
function namesWorker(word: Word, { titles }: CatalogueIndex): boolean {
  const heads = word.readings
    .flatMap((reading) => reading.slice(-1))
    .filter((head) => !isEnglishStem(head) || word.text.endsWith('s'));
  return heads.some((head) => GENERAL_PERSONS.has(head) || titles.meaningAlone(head)) && namesPerson(word);
}

/** Readings that are too bold to name a skill alone. They count only where a neighbour completes the phrase. */
export function looseReadings(word: Word, text: Word[], index: CatalogueIndex): Reading[] {
  if (word.role !== 'content') return [];
  const { lexicon, thesaurus } = index;
  const respelt = [
    ...otherSpellings(word.typed, index),
    ...(namesWorker(word, index) && !isIntroduced([word], text) ? ['mitarbeiter'] : []),
  ].flatMap((spelling) => knownReadings(spelling, lexicon));
  const standIns = [...word.readings, ...respelt].flatMap((reading) => thesaurus.lookUp(reading));

  const seen = new Set(word.readings.map(keyOf));
  return [...respelt, ...standIns].filter((reading) => {
    const key = keyOf(reading);
    return !seen.has(key) && seen.add(key);
  });
}
