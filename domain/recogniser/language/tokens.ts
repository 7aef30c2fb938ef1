import { roleOf, VERB_PARTICLES, type Role } from './grammar';
import { plainSpelling } from './spelling';

export interface Token {
  text: string;
  role: Role;
  /** "MAG" and "IT" are something else than "mag" and "it". */
  inCapitals: boolean;
  /** As "-überwachung" in "Terminplanung, -überwachung". */
  lacksStart: boolean;
  /** As "Kassen-" in "Kassen- und Rechnungswesen". */
  lacksEnd: boolean;
}

const GENDER_NOTE = /\(?\b[mwfdx](?: ?[/|,] ?[mwfdxi]\b){1,3}\)?|\((?:all genders|gn\*?)\)/gi;
const GENDER_ENDING = /(?:[*:_]|\/-?)(?:innen|in|frau|mann|r|e|n)(?![a-zäöüß])|\((?:innen|in|r|e)\)/g;
const SHORTENED = /\b(?:z\. ?b|u\. ?a|ca|bzw|inkl|ggf|evtl|usw|etc|e\. ?g)\./gi;
const CLIPPED_ADJECTIVE = /\b(kaufm|techn|med|gepr|staatl|u)\./gi;
const ANSWERED_QUESTION = /[:?](?= ?(?:leider )?(?:nein|nee|no|nicht|keinen?) ?(?:[.,!]|$))/gi;
const PREFIX = `(?:${VERB_PARTICLES.join('|')}|be|ent|ver|de|im|ex)`;
const SHARED_VERB = new RegExp(`\\b(${PREFIX})(?:- ?(?:und|oder|u|&|/) ?)(${PREFIX})([a-zäöüß]{3,})`, 'gi');
const LACKS_HYPHEN = /\b(?:be(?= und ent)|auf(?= und ab(?:ge|bau|lad))|ein(?= und aus(?:ge|\w+en\b)))/gi;
const LETTER = 'a-zA-Z0-9À-ÖØ-öø-ɏ\\u0300-\\u036f';
const PIECE = new RegExp(
  `\\d+[.,]\\d+|(?: -)?[${LETTER}]+(?:['’\`´][a-zA-Z]+)?(?:-(?=[ ,/]))?|[,/&+()•]|[.!?;:\\n]`,
  'g',
);

function toToken(piece: string): Token {
  const lacksStart = piece.startsWith(' -');
  const lacksEnd = piece.endsWith('-');
  const word = piece.slice(lacksStart ? 2 : 0, lacksEnd ? -1 : undefined);
  const text = plainSpelling(word);
  const inCapitals = word.length > 1 && word.length < 5 && /^[A-Z]+$/.test(word);
  return { text, role: roleOfPiece(text), inCapitals, lacksStart, lacksEnd };
}

function roleOfPiece(text: string): Role {
  if ('.!?;:\n'.includes(text)) return 'stop';
  if ('()•'.includes(text)) return 'comma';
  if (/^\d+$/.test(text)) return 'filler';
  return '/&+'.includes(text) ? 'and' : roleOf(text);
}

/** In "Kasse doch nicht" and "Excel kann ich aber nicht" no new clause begins. */
function takesBack({ text }: Token, at: number, tokens: Token[]): boolean {
  return (
    /^(?:doch|aber|allerdings|jedoch)$/.test(text) &&
    tokens[at + 1]?.text === 'nicht' &&
    ['stop', 'comma', 'and'].includes(tokens[at + 2]?.role ?? 'stop')
  );
}

/** "I am" is not "am Band", and "ich mag schweißen" is not MAG welding. */
function inContext(token: Token, at: number, tokens: Token[]): Token {
  const [before, after] = [tokens[at - 1]?.text, tokens[at + 1]?.text];
  if (token.text === 'am' && before === 'i') return { ...token, role: 'auxiliary' };
  if (token.text === 'weg' && before === 'ist') return { ...token, role: 'no' };
  if (takesBack(token, at, tokens)) return { ...token, role: 'filler' };
  const isLiking = token.text === 'mag' && (before === 'ich' || after === 'ich') && !token.inCapitals;
  return isLiking ? { ...token, text: 'moegen', role: 'auxiliary' } : token;
}

export function tokenise(typed: string): Token[] {
  const text = typed.replace(LACKS_HYPHEN, '$&-');
  const cleaned = /[^a-zA-ZäöüÄÖÜß ]/.test(text)
    ? text
        .replace(GENDER_NOTE, ' ')
        .replace(GENDER_ENDING, '')
        .replace(/\be-mail/gi, 'email')
        .replace(/\b(außer|ausser|no)-/gi, '$1')
        .replace(SHORTENED, ',')
        .replace(CLIPPED_ADJECTIVE, '$1 ')
        .replace(/\bi['’`´]m\b/gi, 'i am')
        .replace(/\bi['’`´]d\b/gi, 'i would')
        .replace(ANSWERED_QUESTION, ' ')
        .replace(SHARED_VERB, '$1$3 und $2$3')
    : text;
  return (cleaned.match(PIECE) ?? []).map(toToken).map(inContext);
}
