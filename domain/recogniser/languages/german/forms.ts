import { stemmer as snowball } from '@orama/stemmers/german';
import { wordGroups, wordList } from '../../spelling';
import { stemKeeping } from '../stem-keeping';

export const PARTICLES = `zusammen entgegen zurueck weiter heraus herum bereit drauf dran nach fest durch raus rein hoch
  voll los rum bei ein aus auf vor her hin mit weg ab an um zu`;
export const PARTICLE = wordList(PARTICLES).join('|');

function withUsualEnd(groups: string): (word: string) => string {
  const ends = wordGroups(groups);
  return (word) => {
    for (let cut = 0; cut < word.length - 1; cut++) {
      const usual = ends.get(word.slice(cut));
      if (usual) return word.slice(0, cut) + usual;
    }
    return word;
  };
}

// What no stemmer brings together: nouns of verbs, and plurals with an umlaut or -er.
const regularNoun =
  withUsualEnd(`nehmen nahme nahmen, geben gabe gaben, montieren montage montagen, reparieren reparatur reparaturen,
  kontrollieren kontrolle kontrollen, produzieren produktion, analysieren analyse analysen, transport
  transportieren transportiere transportiert, konstruieren konstruktion, organisieren organisation,
  installieren installation installationen, kalkulieren kalkulation, dekorieren dekoration,
  dokumentieren dokumentation, koordinieren koordination, desinfizieren desinfektion, disponieren
  disposition, kind kinder kindern, buch buecher buechern, haus haeuser haeusern, dach daecher
  daechern, rad raeder raedern, glas glaeser glaesern, bild bilder bildern, schild schilder schildern,
  bad baeder baedern, baum baeume baeumen, wand waende waenden, boden boeden, garten gaerten, gast
  gaeste gaesten, schrank schraenke schraenken, plan plaene plaenen, trag traege traegen, gang gaenge
  gaengen, stand staende staenden, zaun zaeune zaeunen, ofen oefen, kuh kuehe kuehen, strauss
  straeusse, platz plaetze plaetzen, kanal kanaele kanaelen, kran kraene, holz hoelzer, wurst wuerste,
  topf toepfe, kraft kraefte kraeften, konto konten, koch koechin koeche, kaufmann kauffrau kaufleute,
  fachmann fachfrau fachleute, material materialien, zug zuege zuegen, mail mails, buero bueros, auto
  autos, foto fotos, video videos, lkw lkws, pkw pkws, pc pcs, pizza pizzen pizzas, kamera kameras,
  sandwich sandwiches, handy handys, menue menues, taxi taxis, baby babys, bus busse bussen, sack
  saecke, stuhl stuehle, loch loecher, stall staelle, huhn huehner, tuch tuecher, fass faesser, lohn
  loehne, flug fluege, draht draehte, verband verbaende, fluss fluesse, hahn haehne, strauch
  straeucher, busch buesche, vorhang vorhaenge, vorrat vorraete, satz saetze, kunft kuenfte, firma
  firmen, saft saefte, feld felder, brett bretter, buffet buffets, azubi azubis, cocktail cocktails,
  drink drinks, laptop laptops, sofa sofas, ticket tickets, event events, meeting meetings, party
  partys, kita kitas, wc wcs, dessert desserts, snack snacks, shop shops, kollege kollegin
  kolleginnen, mitarbeiter mitarbeitende, kaufmaennisch kaufm, technisch techn, arzt aerztin aerzte`);

const regularVerb =
  withUsualEnd(`nehmen nommen nimmt nimmst nahm, schneiden schnitten schnitt, schreiben schrieben schrieb, schleifen
  schliffen, giessen gossen, schliessen schlossen, ziehen zogen zog, helfen holfen hilft hilfst half,
  binden bunden, biegen bogen, wiegen wogen, heben hoben, melken molken, streichen strichen strich,
  sprechen sprochen spricht sprichst, fahren fuhr faehrt faehrst, waschen wusch waescht, tragen trug
  traegt traegst, laden lud laedt laedst, lesen liest, messen misst, reissen rissen, treiben trieben,
  werben worben, weisen wiesen, halten gehalten hielt haelt haeltst, geben gibt gibst gab, bringen
  bracht brachte brachten, sitzen sessen sass, stehen stand standen, schmelzen schmolzen, flechten
  flochten, reiten ritten, senden sandt, fangen faengt faengst, schieben schoben, brennen brannt,
  scheren schoren, machen mocht, stechen stochen, graben graebt, braten braet briet, beraten beriet
  beraet, werfen worfen wirft, finden funden, bieten boten, gehen gangen ging, gewinnen gewonnen,
  singen sungen, schlagen schlaegt, empfehlen empfohlen empfahl, empfangen empfing`);

const THING_IN_UNG =
  /(?:(?:^|[td]en|gs)rechn|zeit|wohn|^lad|kleid|send|^dicht|heiz|^zeichn|ordn|^buch|zahl|^mahn|^schal|^schalt|^pass|^sicher)ung(?:en)?$/;
const FEMININE = /(er|ist|ent|ant|eur|oer|or|ar|aer|wirt|wart|schmied|at|chef|graf|ekt|eut|nom)in(?:nen)?$/;
const FEMININE_OF_E = /(hilf|bot|log|gog|beamt|gesell|lots|expert)in(?:nen)?$/;
const ADJECTIVE =
  /(isch|lich|[^nt]ig|stellt|[^lst]end|beamt|iert|lernt|(?:[in]|[tsdn]u)ell|tragt|aeftigt)e[rsm]$/;

export function stem(word: string): string {
  // Or it would be the stem of Ware.
  if (word === 'war') return 'sein';
  const noun = regularNoun(
    word.replace(FEMININE, '$1').replace(FEMININE_OF_E, '$1e').replace(ADJECTIVE, '$1e'),
  );
  if (THING_IN_UNG.test(noun)) return noun.replace(/en$/, '');
  const base = noun
    .replace(/([bdgkpst])lung(?:en)?$/, '$1el')
    .replace(/(...)ung(?:en)?$/, '$1en')
    .replace(/(ier)t(?:en?)?$|(el)n$/, '$1$2');
  return stemKeeping(base, snowball(base), /^(?:e[rm]|e?st|ig|ik|isch|lich|end|heit|keit)+/).replace(
    /isch$/,
    'ik',
  );
}

// "je" and "g" are the dialects' "ge": jeputzt, gschweißt.
const INFIX = new RegExp(
  `^(${PARTICLE}|gross|instand|staub|sauber|leer|klein|frei|fertig|flott)?(?:ge|zu|je|g(?=[^aeioulr]))(?=.{3,}(?:t|e[lr]?n)$)`,
);

export function baseForms(word: string): string[] {
  const infinitives = [word, word.replace(INFIX, '$1')].flatMap((form) => [
    regularVerb(form),
    form.replace(/(..[^e](?=t|st)|..[^ekp])(?:e?t(?:en?)?|st)$/, '$1en'),
    form.replace(/st$/, 'sen'),
    form.replace(/le$/, 'eln').replace(/([^i]e[lr])t$/, '$1n'),
    form.replace(/([bdfgkpstxz]|[ce]h)n$/, '$1en').replace(/ie?rn$/, 'ieren'),
  ]);
  const post = word.replace(/leitung$/, 'leiter').replace(/assistenz$/, 'assistent');
  return [...infinitives, post, word.replace(/([aou])e(u?[^aeiou]+)(?:e|er|ern)$/, '$1$2')];
}

/** "kommisionieren" and "komissioniren" sound alike, as do "spulen" and "spuelen". */
export function soundOf(word: string): string {
  return word
    .replace(/([aoui])e|([aeiout])h/g, '$1$2')
    .replace(/ph|v/g, 'f')
    .replace(/\Bbl/g, 'pl')
    .replace(/xc|chs|c?ks/g, 'x')
    .replace(/sch/g, 'sh')
    .replace(/c(?!h)/g, 'k')
    .replace(/tz|t(?=ion)/g, 'z')
    .replace(/(.)\1/g, '$1');
}
