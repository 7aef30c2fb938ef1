import lunr from 'lunr';
import addPolish from 'lunr-languages/lunr.pl.js';
import addStemmerSupport from 'lunr-languages/lunr.stemmer.support.js';
import { plainSpelling, wordGroups } from '@/domain/recogniser/spelling';

/** Forms whose root changes or is too short to cut, and words that would fall together with another. */
const IRREGULAR_FORMS = `mycie mycia myciu myciem myć myję myłem myłam umyć, szycie szycia szyciu szyciem szyć szyję
  szyłem szyłam uszyć, pranie prania praniu praniem prać piorę prałem prałam, cięcie cięcia cięciu cięciem ciąć tnę
  ciąłem cięłam, gięcie gięcia gięciu giąć gnę giąłem, pieczenie pieczenia pieczeniu pieczeniem piec piekę piekłem
  piekłam, dojenie dojenia dojeniu doić doję doiłem doiłam, krojenie krojenia krojeniu krojeniem kroić kroję kroiłem
  kroiłam, dzieci dziecko dziecka dzieckiem dziećmi dzieciach dzieciom, ludzie ludzi ludźmi ludziom, konie koni końmi
  koniach, psy pies psa psem psów psami, starsi starszy starsza starszej starszego starszych starszym starszymi, pokój
  pokoje pokoi pokoju pokojach, pokojowa, salowa salowy, wózkowy wózkowym, kadrowa, maszynistka, mama mamę mamie, las
  lesie lasu, auto auta aut autem aucie autami autach, cieśla cieślę cieśli, metal metalu metalem metali metalach,
  szpital szpitala szpitalu, materiał materiału materiałem materiały materiałów materiałami, lokal lokalu lokalem, detal
  detale detali, terminal terminala terminalem, mail maile maili maila, kanał kanały kanałów, reklama reklam reklamy,
  program programu programy programie programów programach programem, programowanie programowania programowaniu
  programować programuję programowałem programowałam, prasa prasy pras prasie, kasowanie kasować kasuję kasowałem
  kasowałam, tłumacz tłumaczem tłumaczka, robot robotów robotach roboty robota robocie robót, polska polsce polskę,
  włochy włoszech, niemcy niemiec niemczech, czechy czechach, kosz kosze koszy, lekarz lekarza lekarzem lekarka,
  jeździec, bagażowy bagażowym, wagowy wagowym, hakowy hakowym, piecowy piecowym, ciastowy ciastowym, aparatowy
  aparatowym, dźwigowy dźwigowym, oddziałowa, porządkowa, dzielnicowy, strzałowy, gajowy, oborowy`;

/** Roots that alternate, and verbs beside their nouns. */
const ALTERNATING_ROOTS = `jazda jeżdżę jeździć, czyszczenie czyścić, noszenie nosić, przenoszenie przenosić,
  podnoszenie podnosić, roznoszenie roznosić, wnoszenie wnosić, koszenie kosić, sprzedaż sprzedawać sprzedaję, podawanie
  podaję, wydawanie wydaję, strzyżenie strzygę strzyc strzygłem strzygłam, opieka opiece, apteka aptece, fabryka
  fabryce, biblioteka bibliotece, logistyka logistyce, obsługa obsłudze, podłoga podłodze, montaż montować, organizacja
  organizować, okna okien, kable kabel, meble mebel, handel handlu, ścielenie ścielić, lager lagrze, pielęgnacja
  pielęgnować, sprzedawca sprzedawcę sprzedawczyni, kierowca kierowcę kierowczyni, krawiec krawcem, pomaganie pomoc,
  wymiana wymieniać, zmiana zmieniać, zbiór zbierać, odbiór odbierać, wyrób wyrabiać, obróbka obrabiać, wysyłka wysyłać,
  przyjęcie przyjmować, produkcja produkować, instalacja instalować, konserwacja konserwować, pomiar mierzyć, rozładunek
  rozładowywać rozładować, załadunek załadowywać załadować, pracownik pracownica, robotnik robotnica, pomocnik
  pomocnica, mistrz mistrzyni, hydraulik hydrauliczka, dostawca dostawczyni, doradca doradczyni, zamówienia zamówień,
  śniadania śniadań, urządzenia urządzeń, ubrania ubrań, mieszkania mieszkań, ubezpieczenia ubezpieczeń, opakowania
  opakowań, zlecenia zleceń, spotkania spotkań, goście gości gośćmi, cegły cegieł`;

const VERB_ENDING =
  '(?:ow|[iy]w)?a(?:c|l(?:em|am|ismy|ysmy)|ni(?:[aeu]|em))|uj(?:e|emy)|[eiy](?:c|l(?:em|am))|eni(?:[aeu]|em)|am';
const VERB = new RegExp(`^(.{3,}?)(?:${VERB_ENDING})$`);
/** Lunr lacks some of these, and leaves the others on a short root. */
const LEFT_BY_LUNR = /^(.{3,}?)(?:i?(?:ami|ach|ego|ej|[iy](?:ch|m)|[eo]m|owo?)|o)$/;

addStemmerSupport(lunr);
addPolish(lunr);
const { stemmer } = (lunr as typeof lunr & { pl: { stemmer: typeof lunr.stemmer } }).pl;

/** Lunr's stemmer knows nouns and adjectives, but no verbs. */
function cutEnding(word: string): string {
  const root = VERB.exec(word)?.[1] ?? String(stemmer(new lunr.Token(word, {})));
  return (root === word ? word.replace(LEFT_BY_LUNR, '$1') : root).replace(/^(...)(?:am|ow|ym)$/, '$1');
}

function withoutEnding(word: string): string {
  return (
    word
      .replace(/(w|n)iec$/, '$1ca')
      .replace(/niczk(?:[aei])$|nicy$/, 'nik')
      // Some endings soften the last consonant: klienci, koparce, warsztacie.
      .replace(/nci$/, 'nt')
      .replace(/([^aeiouy])ce$/, '$1ka')
      .replace(/(..[aeknors])cie$/, '$1t')
      .replace(/.+/, cutEnding)
      // Lunr takes the end of "system" or "poziom" for a case, so every other form loses it too.
      .replace(/(....)[eo]mi?$/, '$1')
      .replace(/(...)i$/, '$1')
      .replace(/(..)rz$/, '$1r')
      .replace(/(..)dz$/, '$1d')
      // An "e" that only the form without an ending has: wózek, wózka.
      .replace(/(...)ek$/, '$1k')
      // The feminine of a job: kelnerka, opiekunka.
      .replace(/(..(?:er|or|[iy]st|[ae]nt|acz|usz|eut|un|man))k$/, '$1')
  );
}

const irregularForms = wordGroups(plainSpelling(IRREGULAR_FORMS));
const alternatingRoots = wordGroups(plainSpelling(ALTERNATING_ROOTS), withoutEnding);

/** Works on plain spelling, since many type Polish without its diacritics. */
export function stem(word: string): string {
  const root = withoutEnding(word);
  return irregularForms.get(word) ?? alternatingRoots.get(root) ?? root;
}
