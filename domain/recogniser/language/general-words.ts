import { wordList } from './spelling';
import { stemOf } from './stems';

function stems(german: string, english: string): Set<string> {
  return new Set([
    ...wordList(german).map((word) => stemOf(word, 'de')),
    ...wordList(english).map((word) => stemOf(word, 'en')),
  ]);
}

/** Ends of compounds that add nothing: "Excelkenntnisse" is Excel. */
export const EMPTY_HEADS = stems(
  `kenntnisse grundkenntnisse erfahrung arbeiten taetigkeit technik technologie verfahren wesen bereich
  aufgaben praxis kurs wissen grundlagen`,
  'skills work',
);

/** Words of competence terms that say little about which skill is meant. */
export const GENERAL_ACTIVITIES = new Set([
  ...EMPTY_HEADS,
  ...stems(
    `herstellen erstellen anfertigen fertigen durchfuehren ausfuehren bearbeiten verarbeiten abwickeln bedienen
    fuehren anwenden einsetzen planen organisieren ueberwachen verwalten vorbereiten gestalten pruefen
    kontrollieren einrichten management system anlagen maschinen geraete mittel kunde lehre recht vorschriften
    bestimmungen bau dienst service produkte waren artikel software programm methoden prozesse steuern
    behandeln berechnen ermitteln entwickeln analyse machen wirtschaft betrieb massnahmen erzeugnisse konzepte
 standards bedarf einrichtungen ausruestung zubehoer uebertragen optimieren erledigen einhalten beachten
 geschaeft ablauf ablaeufe unterlagen pflege
  abfertigen allgemein spezial technisch fach`,
    'manage operate use make handle process system equipment service plan prepare',
  ),
]);

/** Activities that name a skill of their own, unless their object names one: "Reinigungsmittel dosieren". */
export const BROAD_ACTIVITIES = stems(
  `montieren reparieren warten ausbessern dosieren messen dekorieren versenden programmieren
  zusammenbauen transportieren kennzeichnen abschleifen verschweissen nageln`,
  'assemble program',
);

/** Activities that mean something else with an object that the catalogue does not list: "Kontakte pflegen". */
export const FIGURATIVE_ACTIVITIES = stems(
  `waschen pflegen drehen pressen trocknen mischen polieren kleben drucken reiben senken ausbauen verwalten
  fertigen fuettern zerlegen tippen steuern beschriften malen heften falzen bestuecken folieren grundieren abschreiben`,
  'polish buff',
);

/** Words for a working person that leave the trade to the rest of the title: "Lagerhelfer", "solar technician". */
export const GENERAL_PERSONS = stems(
  `helfer hilfe aushilfe gehilfe hilfskraft kraft fachkraft arbeiter facharbeiter hilfsarbeiter vorarbeiter
  mitarbeiter werker fachwerker angestellte fachangestellte assistent fachmann mann frau meister geselle
  techniker technologe leiter fuehrer personal praktiker fachpraktiker spezialist bauer macher hersteller
  fertiger bearbeiter verarbeiter wart waerter manager lehrling azubi praktikant fachwirt beamte berater
  pfleger betreuer aufsicht junge profi`,
  `worker helper assistant aide associate specialist technician tech hand man attendant coordinator
  representative rep agent officer supervisor manager lead leader foreman staff member crew employee laborer
  labourer apprentice trainee journeyman contractor professional engineer expert maker builder tender
  operative consultant analyst designer provider processor`,
);

/** Compounds that do not mean what their parts say. */
export const WHOLE_COMPOUNDS = stems('kindergarten biergarten', 'homework');

/** Three-letter words that do occur in compounds. Any others would cut words apart by chance. */
export const SHORT_PARTS = stems(
  `bau gas oel lkw pkw kfz bus cnc cad sps edv bar eis bad rad zug tor gut hof amt tee ton web mag mig wig sap
  ware wesen alu see weg box`,
  'man bar car saw die gas',
);
