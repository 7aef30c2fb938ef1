import { distance as editDistance } from 'fastest-levenshtein';

import { type Address, endsStreetName, type Token } from './address';
import { type Country, isInCountry } from './countries';
import { nameKey } from './place-names';
import { prefer } from './prefer';
import { postcodesOf, postcodesWithCode } from './table';
import { biggestFirst, type Postcode, type Town } from './table-format';
import { isNearby } from './town-search';

const MIN_NAME_LETTERS = 4;
const WELL_KNOWN_POPULATION = 20_000;

const countryOf = (postcode: Postcode): Country => postcode.towns[0].country;

function liesByAny(postcode: Postcode, towns: Town[]): boolean {
  return towns.some(
    (town) =>
      postcode.towns.includes(town) || (town.country === countryOf(postcode) && isNearby(town, postcode)),
  );
}

/** People call a town otherwise than the post does: "7222 Lunden" for Mittellunden. */
function sharesNamePart(postcode: Postcode, tokens: Token[]): boolean {
  const at = tokens.findIndex(({ text }) => text === postcode.code);
  const words = at === tokens.length - 1 ? tokens.slice(-2) : tokens.slice(at);
  return words.some(
    ({ text }) =>
      text.length >= MIN_NAME_LETTERS && postcode.towns.some(({ name }) => nameKey(name).includes(text)),
  );
}

/** The postcodes that the address most likely means. */
export function findPostcodes(
  { tokens, country }: Address,
  mentioned: Town[],
  namesTown: boolean,
): Postcode[] {
  const isConfirmed = (postcode: Postcode): boolean =>
    liesByAny(postcode, mentioned) || sharesNamePart(postcode, tokens);

  const found = tokens.flatMap(({ text, startsPhrase }, at) => {
    const before = startsPhrase ? undefined : tokens[at - 1];
    const mayBeHouseNumber = before?.kind === 'word' && (namesTown || endsStreetName(before));
    return [
      ...postcodesWithCode(text).filter(
        (postcode) =>
          countryOf(postcode) === 'DE' ||
          (isInCountry(countryOf(postcode), country) && (!mayBeHouseNumber || isConfirmed(postcode))),
      ),
      // Spreadsheets drop a leading zero.
      ...postcodesWithCode(`0${text}`).filter(
        (postcode) =>
          liesByAny(postcode, mentioned) ||
          (country === 'DE' && startsPhrase && !namesTown) ||
          (tokens.length === 1 && !country && postcodesWithCode(text).length === 0),
      ),
    ];
  });
  const criteria: ((postcode: Postcode) => boolean)[] = [
    (postcode) => countryOf(postcode) === 'DE' && tokens.some(({ text }) => text === postcode.code),
    (postcode) => postcode.towns.some((town) => mentioned.includes(town)),
    isConfirmed,
  ];
  return criteria.reduce(prefer, [...new Set(found)]).sort((a, b) => biggestFirst(a.towns[0], b.towns[0]));
}

const sortedDigits = (code: string): string => [...code].sort().join('');

/** The town's postcodes that a slip turns into this code: swapped digits, or else one wrong digit. */
export function mistypedAs(code: string, town: Town): Postcode[] {
  const isSwapped = (own: Postcode): boolean => sortedDigits(own.code) === sortedDigits(code);
  return prefer(
    postcodesOf(town).filter((own) => editDistance(own.code, code) <= (isSwapped(own) ? 2 : 1)),
    isSwapped,
  );
}

/**
 * The named towns that speak against the postcode. The table lacks many villages, so a small namesake far away
 * counts only if the postcode looks like a slip for its own.
 */
export function townsAgainst(postcode: Postcode, named: Town[], mentioned: Town[], tokens: Token[]): Town[] {
  if (liesByAny(postcode, named) || postcode.towns.some((town) => mentioned.includes(town))) return [];
  if (sharesNamePart(postcode, tokens)) return [];
  const mistyped = named.filter((town) => mistypedAs(postcode.code, town).length > 0);
  if (mistyped.length > 0) return mistyped;
  // A German address has to name the postal town, and the table has all of those.
  const isGerman = (town: Town): boolean => town.country === 'DE' && countryOf(postcode) === 'DE';
  return named.filter(
    (town) => postcodesOf(town).length > 0 && (town.population >= WELL_KNOWN_POPULATION || isGerman(town)),
  );
}
