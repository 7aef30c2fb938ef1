import type { Locale } from '@/domain/vocabulary';
import { VERB_PARTICLES } from './grammar';
import { wordGroups, wordPairs } from './spelling';

const GERMAN_IRREGULAR = wordGroups(`nehmen nommen nimmt nimmst nahm, schneiden schnitten schnitt,
  schreiben schrieben schrieb, schleifen schliffen, giessen gossen, schliessen schlossen, ziehen zogen zog,
  helfen holfen hilft hilfst half, binden bunden, biegen bogen, wiegen wogen, heben hoben, melken molken,
  streichen strichen strich, sprechen sprochen spricht sprichst, fahren fuhr faehrt faehrst,
  waschen wusch waescht, tragen trug traegt traegst, laden lud laedt laedst, lesen liest, messen misst,
  reissen rissen, treiben trieben, werben worben, weisen wiesen, halten gehalten hielt haelt haeltst,
  geben gibt gibst gab, bringen bracht brachte brachten, sitzen sessen sass, stehen stand standen, schmelzen schmolzen,
  flechten flochten, reiten ritten, senden sandt, fangen faengt faengst, schieben schoben, brennen brannt,
  scheren schoren, machen mocht, stechen stochen, graben graebt, braten braet briet,
  beraten beriet beraet, werfen worfen wirft, finden funden, bieten boten, gehen gangen ging,
  gewinnen gewonnen, singen sungen, schlagen schlaegt, empfehlen empfohlen empfahl, empfangen empfing`);
const GERMAN_IRREGULAR_END = new RegExp(`(?:${[...GERMAN_IRREGULAR.keys()].join('|')})$`);
// "je" and "g" are the dialects' "ge": jeputzt, gschweißt.
const INFIX = new RegExp(
  `^(${VERB_PARTICLES.join('|')}|gross|instand|staub|sauber)?(?:ge|zu|je|g(?=[^aeioulr]))(?=.{3,}(?:t|e[lr]?n)$)`,
);
// Only stems like "arbeit" and "rechn" take -ete, so "packete" is a misspelt noun.
const NO_PAST_TENSE = /[kp]eten?$/;
const SPOKEN_PARTICLE = /^(?:drauf|dran|rum|mit)(?=ge)/;
const PARTICLES = `${VERB_PARTICLES.join('|')}|runter|rauf|rueber|fertig|klein|neu`;
const ANY_PARTICLE = new RegExp(`^(?:${PARTICLES})(?=ge.{3,}(?:t|en)$)`);
const CLIPPED_GE = new RegExp(`^(${VERB_PARTICLES.join('|')})?g(?=[^aeiou])`);
const DIALECT_PARTICLES = wordPairs(
  'auf = uf uuf, aus = us uus, ein = i ii ei y, ab an = o a aa, zu = zua zue, zusammen = zam zamm zsam zaeme zaemme',
);

const ENGLISH_IRREGULAR = wordGroups(`drive drove driven, sell sold, build built, make made, take took taken,
  write wrote written, teach taught, lay laid, lead led, keep kept, feed fed, sweep swept, speak spoke spoken,
  buy bought, dig dug, grow grew grown, hang hung, run ran, deal dealt, sew sewn, draw drew drawn,
  do did done, bring brought, pay paid, babysit babysat, stand stood, ring rang, hold held, give gave given, send sent, mow mown,
  bend bent, get got gotten, find found, catch caught, stick stuck, tear tore torn, win won, oversee oversaw, show shown`);

const PARTICIPLE = new RegExp(`^(?:${PARTICLES})?ge.{3,}(?:t|en)$|^(?:be|ver|ent|er|zer).{3,}t$|iert$`);

const NOUN_IN_GE =
  /^ge(?:ruest(?!et)|muese|schirr|traenk(?!t)|baeud|raet|paeck|ld|schaeft|schenk(?!t)|richt(?!et)|haeuse|wicht)/;

export function isPastForm(word: string, locale: Locale): boolean {
  return locale === 'de'
    ? PARTICIPLE.test(word) && !NOUN_IN_GE.test(word)
    : /...ed$/.test(word) || isIrregularForm(word, 'en');
}

/** A participle without its particle: "zugesaegt" → "gesaegt". */
export function plainParticiple(word: string): string {
  return word.replace(ANY_PARTICLE, '');
}

/** The English verb in a German participle: "geloadet" → "load". */
export function englishRoot(word: string): string {
  return word.replace(/^ge(.{3,}?)e?[td]$/, '$1');
}

/** How an Austrian, Bavarian or Swiss participle may read in standard German: "uufgfuellt", "ogwaschn". */
export function standardParticiples(word: string): string[] {
  const starts = DIALECT_PARTICLES.flatMap(([standard, spoken]) =>
    spoken
      .filter((particle) => word.startsWith(particle) && /^g|iert$/.test(word.slice(particle.length)))
      .flatMap((particle) => standard.map((start) => start + word.slice(particle.length))),
  );
  return [word, ...starts]
    .map((form) =>
      form
        .replace(CLIPPED_GE, '$1ge')
        .replace(/([^aeiou])[aen]$/, '$1en')
        .replace(/let$/, 'elt'),
    )
    .filter((form) => form !== word && /ge.{4}|iert$/.test(form));
}

export function isIrregularForm(word: string, locale: Locale): boolean {
  return ((locale === 'en' ? ENGLISH_IRREGULAR : GERMAN_IRREGULAR).get(word) ?? word) !== word;
}

/** Infinitives that a word may be a form of. Most guesses are no words; the caller keeps those it knows. */
export function possibleInfinitives(word: string, locale: Locale): string[] {
  if (locale === 'en') return [ENGLISH_IRREGULAR.get(word) ?? []].flat();
  if (NO_PAST_TENSE.test(word)) return [];
  const withoutInfix = [word, word.replace(SPOKEN_PARTICLE, '')].map((form) => form.replace(INFIX, '$1'));
  const guesses = [...new Set([word, ...withoutInfix])].flatMap((form) => [
    form.replace(GERMAN_IRREGULAR_END, (end) => GERMAN_IRREGULAR.get(end) ?? end),
    form.replace(/(...)e?t(?:en?)?$/, '$1en').replace(/een$/, 'en'),
    form.replace(/(...)st$/, '$1en').replace(/een$/, 'en'),
    form.replace(/le$/, 'eln').replace(/([^i]e[lr])t$/, '$1n'),
    form.replace(/([bdfgkpstxz]|ch)n$/, '$1en').replace(/ie?rn$/, 'ieren'),
  ]);
  return [...new Set(guesses)].filter((guess) => guess !== word);
}
