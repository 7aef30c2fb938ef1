import { distanceKm, type Point } from '@/domain/geo';

import { type Address, endsStreetName, isStreetType, type Token } from './address';
import { isInCountry, regionName } from './countries';
import { nameWords, shortName } from './place-names';
import { townsWithKey } from './table';
import { biggestFirst, type Town } from './table-format';

/** The tokens from start up to end spell a name of the town. */
export interface Mention {
  town: Town;
  start: number;
  end: number;
}

const MAX_NAME_WORDS = 7;
const NEARBY_KM = 25;
const TOWN_POPULATION = 5_000;
const CITY_POPULATION = 50_000;
const MIN_REGION_LETTERS = 4;

/** Whether the word tells the town from its namesakes: the "M." of "Frankfurt a. M.", or its state. */
function describes(town: Town, word: string): boolean {
  const addition = town.name.slice(shortName(town.name).length);
  const isShortened = /\.\)?$/.test(addition);
  return (
    nameWords(addition).some((own) => own.startsWith(word) || (isShortened && word.startsWith(own))) ||
    nameWords(regionName(town)).some(
      (own) => own === word || (word.length >= MIN_REGION_LETTERS && own.startsWith(word)),
    )
  );
}

function endOfAdditions(town: Town, tokens: Token[], from: number): number {
  const end = tokens.findIndex(
    ({ kind, text }, at) => at >= from && !(kind === 'word' && describes(town, text)),
  );
  return end < 0 ? tokens.length : end;
}

/** Every town whose name stands in the address. A repeated name counts where it stands last. */
export function findMentions({ tokens, country }: Address): Mention[] {
  const spans = new Map<string, { start: number; end: number }>();
  for (const start of tokens.keys()) {
    let key = '';
    for (const [offset, { kind, text }] of tokens.slice(start, start + MAX_NAME_WORDS).entries()) {
      if (kind !== 'word') break;
      key += text;
      spans.set(key, { start, end: start + offset + 1 });
    }
  }
  return [...spans].flatMap(([key, { start, end }]) =>
    townsWithKey(key)
      .filter((town) => isInCountry(town.country, country))
      .map((town) => ({ town, start, end: endOfAdditions(town, tokens, end) })),
  );
}

/**
 * Many plain words are also villages ("Berg", "Weg", "Haus"), so the smaller a place is, the more its name
 * has to stand on its own. 0 rules the mention out.
 */
function credibility({ town, start, end }: Mention, tokens: Token[]): 0 | 1 | 2 {
  const [before, after] = [tokens[start - 1], tokens[end]];
  const opens = tokens[start]?.startsPhrase || before?.kind !== 'word' || endsStreetName(before);
  const closes = !after || after.startsPhrase || after.kind === 'postcode';
  const size = town.isDistrict ? 0 : town.population;

  if (opens && closes) return 2;
  if (!closes && isStreetType(after)) return 0;
  if (opens && after?.kind === 'word') return size >= TOWN_POPULATION || endsStreetName(after) ? 1 : 0;
  return (opens || closes) && size >= CITY_POPULATION ? 1 : 0;
}

export function isNearby(a: Point, b: Point): boolean {
  return distanceKm(a, b) <= NEARBY_KM;
}

const wordCount = ({ start, end }: Mention): number => end - start;

function isPartOfLongerName(mention: Mention, all: Mention[]): boolean {
  return all.some(
    (other) =>
      other.start <= mention.start && other.end >= mention.end && wordCount(other) > wordCount(mention),
  );
}

/** In "Haar bei München" the city only says where Haar is. */
function liesByBiggerMention(mention: Mention, all: Mention[]): boolean {
  return all.some(
    ({ town, start, end }) =>
      (start >= mention.end || end <= mention.start) &&
      town.population > Math.max(mention.town.population, TOWN_POPULATION) &&
      isNearby(town, mention.town),
  );
}

function keepHighest(mentions: Mention[], scoreOf: (mention: Mention) => number): Mention[] {
  const scores = mentions.map(scoreOf);
  const highest = Math.max(...scores);
  return mentions.filter((_, at) => scores[at] === highest);
}

/** The towns that the address most likely means, biggest first. */
export function likeliestTowns(mentions: Mention[], tokens: Token[]): Town[] {
  const credible = mentions.filter((mention) => credibility(mention, tokens) > 0);
  const whole = credible.filter((mention) => !isPartOfLongerName(mention, credible));
  const criteria: ((mention: Mention) => number)[] = [
    (mention) => credibility(mention, tokens),
    // The town comes after the house number; a firm or a street named like a town comes before it.
    ({ start }) => Number(tokens.slice(0, start).some(({ kind }) => kind !== 'word')),
    wordCount,
    (mention) => Number(liesByBiggerMention(mention, whole)),
  ];
  const best = criteria.reduce(keepHighest, whole);
  return [...new Set(best.map(({ town }) => town))].sort(biggestFirst);
}

/** The mentions where an address has its town: right after the postcode, or before one that ends it. */
export function besidePostcode(mentions: Mention[], tokens: Token[]): Mention[] {
  return mentions.filter(
    ({ start, end }) =>
      tokens[start - 1]?.kind === 'postcode' || (tokens[end]?.kind === 'postcode' && !tokens[end + 1]),
  );
}
