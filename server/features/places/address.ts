import { withWesternDigits } from '@/domain/digits';
import type { Country } from './countries';
import { fold, isLinkingWord } from './place-names';

export interface Token {
  text: string;
  kind: 'word' | 'houseNumber' | 'postcode';
  /** Follows a comma, a bracket or a word such as "in" or "bei". */
  startsPhrase: boolean;
}

export interface Address {
  tokens: Token[];
  country: Country | undefined;
}

const MAX_LENGTH = 300;
const VIENNA_DISTRICTS = 23;
const COUNTRY_NAMES: [Country, RegExp][] = [
  ['DE', /\b(?:deutschland|germany)\b|(?<!\d ?)\bd(?= ?\d{4})|\bd(?= ?[-–] ?\d{4})|\bde(?=\W*(?:\d{4}|$))/g],
  ['AT', /\b(?:osterreich|austria)\b|(?<!\d ?)\ba(?= ?\d{4})|\ba(?= ?[-–] ?\d{4}\b)|\bat(?=\W*(?:\d{4}|$))/g],
  ['CH', /\b(?:(?<!sche[nr]? )schweiz|switzerland|suisse)\b|\bch(?=\W*(?:\d{4}|$))/g],
  ['LI', /\b(?:furstentum )?liechtenstein\b(?![ -]?(?:str|gasse|platz))|\b(?:fl|li)(?=\W*(?:\d{4}|$))/g],
];
/** As a table's column of countries holds them. */
const COUNTRY_CODES: Record<string, string> = {
  d: 'de',
  deu: 'de',
  a: 'at',
  aut: 'at',
  che: 'ch',
  lie: 'li',
};
/** "Wien, 10. Bezirk", "10. Bezirk Wien" or "Wien 10". */
const NUMBERED_DISTRICT =
  /\b\d\d?(?:\.|ten?|ter)? ?(?:wiener )?(?:gemeinde)?bez(?:irk)?\b|\b\d\d?\w\w district\b|(?<=(?:wien|bezirk)\W+)\d\d?\.?(?=,|$)/;
/** It must go before the folding, which makes the village of Nahe of it. */
const VICINITY = /\bn(?:ä|ae)he\b/gi;
/** Answers that mean a kind of place or a whole region, although a village or a district is called so. */
const NO_NAME =
  /^(?:(?:in|im|am|auf|beim?|der|dem|the|ganz|zu|mir) )*(?:(?<= )(?:nahe|berg|see|wald|osten|norden|westen|suden|haus|hause)|stadt|land|dorf|zentrum|innenstadt|altstadt|stadtmitte|city|bahnhof|hafen|bodensee|holstein|mecklenburg|tessin)\W*$/;
const STREET_ENDING = /(?:strasse|str|street|weg|platz|pl|gasse|allee|damm|ring|ufer|chaussee|markt|kai)$/;
/** A house number takes its letter with it: "12 b". */
const PIECE = /\d{4,}|\d+(?: ?[a-h]\b)?|\p{L}+|[,;(\n]/gu;

export function endsStreetName(token: Token | undefined): boolean {
  return token !== undefined && STREET_ENDING.test(token.text);
}

/** "Straße" or "Platz" on its own, so the word before it belongs to the street too. */
export function isStreetType(token: Token | undefined): boolean {
  return token?.text.replace(STREET_ENDING, '') === '';
}

function kindOf(piece: string): Token['kind'] | undefined {
  if (/^\d{4,5}$/.test(piece)) return 'postcode';
  if (/^\d/.test(piece)) return 'houseNumber';
  return /^\p{L}/u.test(piece) && !isLinkingWord(piece) ? 'word' : undefined;
}

/** In Vienna a district's number gives its postcode. Elsewhere it says nothing that the table knows. */
function withoutDistrictNumber(folded: string): string {
  const needsPostcode = /\b(?:wien|vienna|wiener \w*bezirk)\b/.test(folded) && !/\d{4}/.test(folded);
  return folded.replace(NUMBERED_DISTRICT, (district) => {
    const number = parseInt(district, 10);
    return needsPostcode && number <= VIENNA_DISTRICTS ? `, ${1000 + 10 * number} wien,` : ',';
  });
}

export function parseAddress(query: string): Address {
  const typed = withWesternDigits(query)
    .replace(/[^\S\n]+/g, ' ')
    .slice(0, MAX_LENGTH)
    .normalize()
    .replace(VICINITY, ',');
  // Folding spells some characters out as whole phrases.
  const folded = withoutDistrictNumber(fold(typed).slice(0, MAX_LENGTH).trim())
    .replace(NO_NAME, '')
    .replace(/(?<=, ?)[a-z]{1,3}$/, (code) => COUNTRY_CODES[code] ?? code)
    .replace(/\bnrw\b/, 'westfalen')
    .replace(/^(\d\d) (\d{3})\b/, '$1$2');
  const [country, countryName] = COUNTRY_NAMES.find(([, name]) => folded.match(name)) ?? [];
  const pieces: string[] = (countryName ? folded.replace(countryName, ',') : folded).match(PIECE) ?? [];
  const kinds = pieces.map(kindOf);
  const tokens = pieces.flatMap((text, at) => {
    const kind = kinds[at];
    return kind ? [{ text, kind, startsPhrase: !kinds[at - 1] }] : [];
  });
  return { tokens, country };
}
