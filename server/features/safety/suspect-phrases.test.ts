import { expect, it } from 'vitest';
import { findSuspectPhrases } from './suspect-phrases';

const SUSPECT = {
  'paying in advance': [
    'Vor Arbeitsbeginn überweist du 99 € für die Schulung.',
    'Einmalige BEARBEITUNGSGEBUEHR von 49 Euro',
    'Für das Starterpaket zahlst du nur 150 Euro.',
    'Bitte 200 € vorab überweisen.',
    'Keine Erfahrung nötig, nur eine Kaution zahlen und los.',
    'Material gegen Vorkasse.',
    'Pay a small deposit and start today.',
    'You need to transfer $80 upfront for your equipment.',
  ],
  'forwarding parcels': [
    'Paketagent (m/w/d) in Heimarbeit',
    'Du nimmst Pakete zu Hause an und leitest sie weiter.',
    'Pakete annehmen und weiterleiten, ganz bequem von zuhause.',
    'Du nimmst Pakete an und schickst sie ins Ausland weiter.',
    'Receive packages at home and forward them to our clients.',
  ],
  'using a bank account': [
    'Du eröffnest ein Konto bei unserer Partnerbank.',
    'Bankkonto eroeffnen und 200 € verdienen',
    'Teste für uns das Video-Ident-Verfahren.',
    'Du erhältst Geld auf dein Konto und leitest es weiter.',
    'Your first task is to open a bank account for us.',
  ],
  'insults or threats': ['Du ARSCHLOCH', 'Ich bringe dich um!', 'f\u200buck off'],
  hate: ['Keine Ausländer!', 'No foreigners, please'],
  'sexual services': ['Bewerbung bitte mit Nacktfotos', 'Cam girls wanted'],
};

const HONEST = [
  'Keine Vermittlungsgebühr, du zahlst nichts.',
  'We will never ask you to pay a fee.',
  'Wir zahlen die Gebühr für deinen Staplerschein.',
  'Wir überweisen dein Gehalt pünktlich auf dein Konto.',
  'Du sortierst Pakete und leitest sie an die Zusteller weiter.',
  'Du lieferst Pakete zu unseren Kunden nach Hause.',
  'Wir eröffnen ein Hotel und bieten ein Arbeitszeitkonto.',
  'Du berätst Kunden bei der Kontoeröffnung.',
  'Der Shuttle bringt dich um 6 Uhr zur Arbeit.',
  'Wir wollen keine Ausländerfeindlichkeit.',
];

it.each(Object.entries(SUSPECT).flatMap(([topic, texts]) => texts.map((text) => [text, topic])))(
  'takes %j for %s',
  (text, topic) => expect(findSuspectPhrases(text)).toMatchObject([{ topic }]),
);

it.each(HONEST)('passes %j', (text) => expect(findSuspectPhrases(text)).toEqual([]));
