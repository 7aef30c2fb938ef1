import { stemmer as snowballGerman } from '@orama/stemmers/german';
import { stem as snowballEnglish } from 'porter2';
import type { Locale } from '@/domain/vocabulary';
import { wordGroups } from './spelling';

// Word ends that no stemmer brings together: nouns of verbs, and plurals with an umlaut or -er.
const GERMAN_ENDS = wordGroups(`nehmen nahme nahmen, geben gabe gaben, montieren montage montagen,
  reparieren reparatur reparaturen, kontrollieren kontrolle kontrollen, produzieren produktion,
  analysieren analyse analysen, transport transportieren transportiere transportiert,
  konstruieren konstruktion, organisieren organisation, installieren installation installationen,
  kalkulieren kalkulation, dekorieren dekoration, dokumentieren dokumentation, koordinieren koordination,
  desinfizieren desinfektion,
  disponieren disposition, kind kinder kindern, buch buecher buechern, haus haeuser haeusern,
  dach daecher daechern, rad raeder raedern, glas glaeser glaesern, bild bilder bildern,
  schild schilder schildern, bad baeder baedern, baum baeume baeumen, wand waende waenden, boden boeden,
  garten gaerten, gast gaeste gaesten, schrank schraenke schraenken, plan plaene plaenen,
  trag traege traegen, gang gaenge gaengen, stand staende staenden, zaun zaeune zaeunen, ofen oefen,
  kuh kuehe kuehen, strauss straeusse, platz plaetze plaetzen, kanal kanaele kanaelen, kran kraene,
  holz hoelzer, wurst wuerste, topf toepfe, kraft kraefte kraeften, konto konten, koch koechin koeche,
  kaufmann kauffrau kaufleute, fachmann fachfrau fachleute, material materialien, zug zuege zuegen,
  mail mails, buero bueros, auto autos, foto fotos, video videos, lkw lkws, pkw pkws, pc pcs, pizza pizzen pizzas,
  kamera kameras, sandwich sandwiches, handy handys, menue menues, taxi taxis, baby babys, bus busse bussen,
  sack saecke, stuhl stuehle, loch loecher, stall staelle, huhn huehner, tuch tuecher, fass faesser, lohn loehne,
  flug fluege, draht draehte, verband verbaende, fluss fluesse, hahn haehne, strauch straeucher, busch buesche,
  vorhang vorhaenge, vorrat vorraete, satz saetze, kunft kuenfte, firma firmen, saft saefte,
  feld felder, brett bretter, buffet buffets, azubi azubis, cocktail cocktails, drink drinks, laptop laptops,
  sofa sofas, ticket tickets, event events, meeting meetings, party partys, kita kitas, wc wcs, dessert desserts,
  snack snacks, shop shops, kollege kollegin kolleginnen, mitarbeiter mitarbeitende,
  kaufmaennisch kaufm, technisch techn`);
const GERMAN_END = new RegExp(`(?:${[...GERMAN_ENDS.keys()].join('|')})$`);
const LAST_LETTERS = new Set([...GERMAN_ENDS.keys()].map((end) => end.slice(-3)));

const THING_IN_UNG =
  /(?:(?:^|[td]en|gs)rechn|zeit|wohn|^lad|kleid|send|^dicht|heiz|^zeichn|ordn|^buch|zahl|^mahn|^schal|^schalt|^pass|^sicher)ung(?:en)?$/;
const FEMININE = /(er|ist|ent|ant|eur|oer|or|ar|aer|wirt|wart|schmied|at|chef|graf|ekt|eut|nom)in(?:nen)?$/;
const FEMININE_OF_E = /(hilf|bot|log|gog|beamt|gesell|lots|expert)in(?:nen)?$/;
const ADJECTIVE =
  /(isch|lich|[^nt]ig|stellt|[^lst]end|beamt|iert|lernt|(?:[in]|[tsdn]u)ell|tragt|aeftigt)e[rsm]$/;

/** The masculine of a German word for a person, and one form for all genders of an adjective. */
export function genderless(word: string): string {
  if (word.endsWith('in') || word.endsWith('innen')) {
    return word.replace(FEMININE, '$1').replace(FEMININE_OF_E, '$1e');
  }
  return word.replace(ADJECTIVE, '$1e');
}

export function isIrregularNoun(word: string): boolean {
  return GERMAN_ENDS.has(word);
}

/** What a German word would be in the singular if it is a plural with an umlaut: "baerte" → "bart". */
export function singularWithoutUmlaut(word: string): string {
  return word.replace(/([aou])e(u?[^aeiou]+)(?:e|er|ern)$/, '$1$2');
}

/** Snowball also cuts endings that change the meaning here: a Drucker is not drucken. They are put back. */
function stemKeeping(word: string, stem: string, meaningful: RegExp): string {
  return word.startsWith(stem) ? stem + (meaningful.exec(word.slice(stem.length))?.[0] ?? '') : stem;
}

function germanStem(word: string): string {
  let base = genderless(word);
  if (LAST_LETTERS.has(base.slice(-3))) base = base.replace(GERMAN_END, (end) => GERMAN_ENDS.get(end) ?? end);
  if (base.includes('ung')) {
    if (THING_IN_UNG.test(base)) return base.replace(/en$/, '');
    base = base.replace(/([bdgkpst])lung(?:en)?$/, '$1el').replace(/(...)ung(?:en)?$/, '$1en');
  }
  base = base.replace(/(ier)t(?:en?)?$|(el)n$/, '$1$2');
  return stemKeeping(base, snowballGerman(base), /^(?:e[rm]|e?st|ig|ik|isch|lich|end|heit|keit)+/).replace(
    /isch$/,
    'ik',
  );
}

/** English stems are in capitals, so that "back" and the stem of "backen" stay apart. */
export function stemOf(word: string, locale: Locale): string {
  if (locale === 'de') return germanStem(word);
  const american = word
    .replace(/(..[^v])is(e|ed|ing|ation)$/, '$1iz$2')
    .replace(/(wo)?m[ae]n$|person$/, 'man');
  return stemKeeping(american, snowballEnglish(american), /^(?:(?:at|iz|l)?[eo]r|ant)/).toUpperCase();
}

export function isEnglishStem(stem: string): boolean {
  return stem !== stem.toLowerCase();
}

/** The stem of what a person does: "schweisser" → "schweiss", "WELDER" → "WELD". */
export function activityOf(stem: string): string | undefined {
  if (/...er$/.test(stem)) return germanStem(stem.replace(/([bdgkpst])ler$/, '$1eln').replace(/er$/, 'en'));
  if (/...[EO]R$/.test(stem)) return stemOf(`${stem.slice(0, -2).toLowerCase()}ing`, 'en');
  return undefined;
}
