import { AREAS, type Area, type JobType, type JobTypePreference } from '@/domain/vocabulary';
import { readNumber } from './language/numbers';
import { stancesOf } from './language/scope';
import { plainSpelling, wordList } from './language/spelling';
import { tokenise } from './language/tokens';
import { recognise } from './recognise';

const GREETING =
  /^(?:(?:hallo|hello|hi|hey|moin|servus|gr(?:ü|ue)ezi|gr(?:ü|ue)(?:ß|ss) (?:gott|dich)|guten (?:tag|morgen|abend)|good (?:morning|afternoon|evening)|there|also|ja|yes|nein|no|ok|okay|well|ähm?|hm+|sorry)(?:[\s,.!:]+|$))+/i;
const NAME_CUE =
  /(?:^|[\s,])(?:hei(?:ß|ss|s)en?(?: ich)?|(?:vor)?name(?: ist| is| lautet|'s|:)?|nenn(?:e|t|en)?(?: sie)? mich|kannst mich|call me|(?:i'?m|i am) called)(?:[\s:]+|$)/i;
const SELF_CUE = /(?:^|\s)(?:ich bin|bin|hier ist|i'?m|i am|it'?s|it is|this is|ich)\s+/i;
const BEFORE_NAME = /^(?:(?:der|die|herr|frau|mrs?|ms|dr|einfach|just)\.?\s+)+/i;
const NO_LETTER = /[\s!-&(-,./-@[-`{-¿\u2000-\u2bff\u3000-\u303f\ud800-\udfff\ufe0f]+/;
const NO_NAME = new Set(
  wordList(`weiss nicht nichts kein keine warum wieso was wie wer egal sag sage moechte ich mein meine habe kann
  suche bin das ein eine danke bitte verstehe why what who not dont nothing i my a the thanks looking`),
);
const LONGEST_NAME = 40;

function withoutGreeting(text: string): string {
  return text.normalize('NFC').replace(/[’`´]/g, "'").replace(/\s+/g, ' ').trim().replace(GREETING, '');
}

function after(text: string, cue: RegExp): string | undefined {
  const found = cue.exec(text);
  return (found && text.slice(found.index + found[0].length)) || undefined;
}

export function readFirstName(text: string): string | null {
  const answer = withoutGreeting(text);
  const fromName = (after(answer, NAME_CUE) ?? after(answer, SELF_CUE) ?? answer).replace(BEFORE_NAME, '');
  const name = fromName
    .split(NO_LETTER)
    .map((word) => word.replace(/^['-]+|['-]+$/g, ''))
    .find(Boolean);
  if (!name || name.length > LONGEST_NAME || NO_NAME.has(plainSpelling(name))) return null;
  const hasOwnCapitals = name !== name.toLowerCase() && name !== name.toUpperCase();
  return hasOwnCapitals ? name : name.toLowerCase().replace(/(?:^|-)./g, (start) => start.toUpperCase());
}

/** Which options an answer names by one of their words, and which of them it rules out. */
function readOptions<Option extends string>(
  text: string,
  patterns: Record<Option, RegExp>,
): { wanted: Option[]; unwanted: Option[] } {
  const tokens = tokenise(text);
  const options = Object.keys(patterns) as Option[];
  const named = tokens.flatMap((token, at) =>
    options.filter((option) => patterns[option].test(token.text)).map((option) => ({ option, at })),
  );
  const stanceOf = stancesOf(tokens, named, ({ at }) => [at]);
  const where = (isDenied: boolean): Option[] =>
    named.filter((name) => (stanceOf(name) === 'denied') === isDenied).map(({ option }) => option);
  return { wanted: where(false), unwanted: where(true) };
}

const ANYTHING =
  /\b(?:egal|alles|alle|ueberall|beides?|offen|both|either|any|anything|anywhere|everything|all|whatever|(?:dont|not) (?:mind|care)|(?:doesnt|not) matter)\b/;

const AREA_WORDS: Record<Area, RegExp> = {
  logistics: /^(?:lager$|logisti[kc]|warehous|transport$)/,
  manufacturing: /^(?:produ[kc]tion$|fertigung$|industr(?:ie|y)$|fabrik|factory|manufactur)/,
  trades: /^(?:handwerk|bau$|trades?$|crafts?$|construction)/,
  hospitality: /^(?:gastro|gastgewerbe|hotel(?:s|lerie)?$|hospitality)/,
  retail: /^(?:(?:einzel|detail)?handel$|verkauf$|retail|shops?$|sales$)/,
  office: /^(?:bue?ros?$|verwaltung$|office$|admin)/,
  service: /^(?:services?$|support$|dienstleistung)/,
  other: /^(?:sonstiges?|anderes|other)$/,
};

export function readAreas(text: string): Area[] {
  const { wanted, unwanted } = readOptions(text, AREA_WORDS);
  // An area's own name means that area alone, whatever jobs and skills share the word.
  const rest = tokenise(text)
    .map((token) => token.text)
    .filter((word) => !AREAS.some((area) => AREA_WORDS[area].test(word)));
  const named = [...new Set([...wanted, ...recognise(rest.join(' ')).areas])];
  const areas = named.length === 0 && ANYTHING.test(plainSpelling(text)) ? AREAS : named;
  return areas.filter((area) => !unwanted.includes(area));
}

const JOB_TYPE_WORDS: Record<JobType, RegExp> = {
  flexible:
    /^(?:flex|mini|neben|teilzeit|aushilf|gelegen|stundenweise|ferien|saison|befristet|kurzfristig|student|werkstudent|wochenend|part|temp|casual|gig|side|season|weekend)/,
  permanent: /^(?:fest|fix|vollzeit|unbefristet|dauer|langfristig|perman|full|steady|long)/,
};

export function readJobType(text: string): JobTypePreference | null {
  const { wanted, unwanted } = readOptions(text, JOB_TYPE_WORDS);
  if (new Set(wanted).size === 2) return 'both';
  if (unwanted.length === 0 && ANYTHING.test(plainSpelling(text))) return 'both';
  if (wanted[0]) return wanted[0];
  if (new Set(unwanted).size !== 1) return null;
  return unwanted.includes('flexible') ? 'permanent' : 'flexible';
}

const KM_PER_MILE = 1.609;

/** The distance in an answer, in whole kilometres. Of a range it takes the far end. */
export function readRadiusKm(text: string): number | null {
  const answer = plainSpelling(text);
  const unit = /km\b|kilomet|mile|meile/.exec(answer);
  if (!unit && /\bmin|stunde|hour/.test(answer)) return null;
  const distance = readNumber(answer.slice(0, unit?.index));
  if (!distance) return null;
  return Math.round(unit?.[0].startsWith('m') ? distance * KM_PER_MILE : distance);
}

const PLACE_CUE =
  /^(?:(?:ich|wir|i|i'?m|we)\s+)?(?:(?:wohne?n?|leben?|kommen?|bin|suche|live|living|come|am(?= (?:in|from|near|based))|based|stay|jetzt|gerade|zurzeit|aktuell|hier|currently|arbeit)\s+)*(?:(?:in der )?n(?:ä|ae|a)he(?: von)?|rund um|im raum|raum|close to|near|around|from|in|aus|bei)\s+/i;
const POSTCODE_CUE =
  /^(?:(?:meine|my|die)\s+)?(?:plz|postleitzahl|post ?code|zip(?: code)?)(?: ist| is|:)?\s*|^ich wohne?n?\s+/i;
const AFTER_PLACE = /(?:\s+(?:und umgebung|and around|area|bitte|please))?[\s.!?,]*$/i;

export function readPlaceQuery(text: string): string {
  return withoutGreeting(text).replace(PLACE_CUE, '').replace(POSTCODE_CUE, '').replace(AFTER_PLACE, '');
}
