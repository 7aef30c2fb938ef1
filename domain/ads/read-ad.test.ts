import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recogniser } from '@/domain/recogniser/recogniser';
import { jobChangeSchema, jobSchema } from '@/domain/schemas/job';
import { readAd } from './read-ad';

const read = (text, known) => readAd(text, recogniser, known);
const cook = (body) => read(`Koch (m/w/d)\n${body}`);

test('a whole ad becomes a job that can be published', () => {
  const { fields, leftOut } = read(
    `Koch/Köchin<br>Wir suchen Verstärkung in Vollzeit, mitten in Sigharting.<p>Deine Aufgaben</p><ul><li>Speisen zubereiten</li></ul>
Bewirb dich bei:<br>Frau Muster<br>Hofmark 4<br>4771 Sigharting<br>Tel. 0660/1234567
Mindestens 2.100,00 EUR brutto monatlich bei Vollzeit, Überzahlung möglich`,
  );
  expect(jobSchema.validateSync(fields)).toMatchObject({
    title: 'Koch/Köchin',
    area: 'hospitality',
    jobType: 'permanent',
    requiredSkills: expect.arrayContaining(['cooking']),
    payText: 'ab 2.100,00 EUR brutto/Monat (Vollzeit), Überzahlung möglich',
    hoursText: 'Vollzeit',
    workloads: ['full_time'],
    address: 'Hofmark 4, 4771 Sigharting',
  });
  expect(fields.description).toMatch(/• Speisen zubereiten\s+Mindestens/);
  expect(leftOut).toEqual([
    {
      reason: 'contact',
      text: 'Bewirb dich bei:\nFrau Muster\nHofmark 4\n4771 Sigharting\nTel. 0660/1234567',
    },
  ]);
});

test('nothing is invented', () => {
  expect(Object.keys(read('Koch').fields).sort()).toEqual(['area', 'jobType', 'requiredSkills', 'title']);
  expect(read(' \n')).toEqual({ fields: {}, leftOut: [] });
});

test.each([
  [
    '## Aufgaben\n\n* **Kochen** und _Backen_\n* [Einkauf](https://example.org)',
    'Aufgaben\n• Kochen und Backen\n• Einkauf',
  ],
  [
    '<style>p{color:red}</style><h2>Küche &amp; Bar</h2>- Kochen<br>-&nbsp;Backen',
    'Küche & Bar\n• Kochen\n• Backen',
  ],
  ['\uf0b7\tKo\u00adchen\r\no\tBa\u0000cken\u200b', '• Kochen\n• Backen'],
  [
    'Für eine*n Kolleg*in, <3 Jahre\n3. Oktober frei\n1. Mai frei',
    'Für eine*n Kolleg*in, <3 Jahre\n3. Oktober frei\n1. Mai frei',
  ],
  ['Du kochst. Fragen an <chef@example.org> oder chef (at) example.org', 'Du kochst.'],
  [
    'Du bist Ansprechpartner und magst Kontakt mit Gästen.',
    'Du bist Ansprechpartner und magst Kontakt mit Gästen.',
  ],
  ['***Wichtig***\n**Gut ****und** frisch\n*****\n**********', 'Wichtig\nGut und frisch'],
  ['Bewirb dich jetzt!\n\nDas bekommst du\n- Ein Jobrad', 'Das bekommst du\n• Ein Jobrad'],
])('the description of %j is %j', (body, description) => {
  expect(cook(body).fields.description).toBe(description);
});

test.each([
  'Unser 4**** Hotel und das ***Haus am See',
  '****S Hotel Post',
  'So geht`s los, da gibt`s viel',
  'Köche <m/w/d> für ein Team <klein aber fein>',
  'Telefondienst: Anrufe annehmen\nAblage',
  'Kontaktfreude: Du gehst auf Gäste zu',
  'Du stehst unseren Gästen bei Fragen zur Verfügung.',
  'Du sichtest Bewerbungen und führst Gespräche.',
])('%j stays as it was typed', (body) => {
  expect(cook(body).fields.description).toBe(body);
});

test.each([
  ['decomposed', (text) => text.normalize('NFD'), 'Köln'],
  ['spelled out', (text) => text.replace(/[äöüÖ]/g, (umlaut) => `${umlaut.normalize('NFD')[0]}e`), 'Koeln'],
])('umlauts may be %s', (_, spell, address) => {
  const ad = 'Arbeitsort: Köln\nGeringfügig\nVergütung 6000 Euro jährlich\nÖffnungszeiten 18 bis 23 Uhr';
  const { fields } = cook(spell(ad));
  expect(fields).toMatchObject({ address, workloads: ['mini_job'], payText: '6000 Euro/Jahr' });
  expect(fields.times).toBeUndefined();
});

describe('the title', () => {
  test.each([
    ['Muster GmbH\n\nStaplerfahrer (m/w/d)\nDu fährst.', 'Staplerfahrer (m/w/d)'],
    ['Wir suchen ab sofort einen erfahrenen Koch (m/w/d) für unser Haus.', 'Koch (m/w/d)'],
    ['Komm zu uns!\nPosition: Kellner', 'Kellner'],
  ])('of %j is %j', (ad, title) => {
    expect(read(ad).fields.title).toBe(title);
  });

  test('that the employer gave decides the trade', () => {
    expect(read('Unser Koch braucht Hilfe.', { title: 'Reinigungskraft' }).fields).toMatchObject({
      title: 'Reinigungskraft',
      area: 'service',
      description: 'Unser Koch braucht Hilfe.',
    });
  });

  test('keeps its gender marker when it is shortened', () => {
    const title =
      'Verkäufer für unsere neue Filiale am Markt – mit Kasse, Warenpflege und viel Verantwortung (m/w/d)';
    expect(read(title)).toMatchObject({
      fields: { title: 'Verkäufer für unsere neue Filiale am Markt – mit Kasse (m/w/d)' },
      leftOut: [{ reason: 'too_long', text: title }],
    });
  });
});

test('a long description ends with a whole sentence, and its rest is shown and still read', () => {
  const body = `${'Du kochst mit uns. '.repeat(200)}Gehalt: 16 € pro Stunde`;
  const { fields, leftOut } = cook(body);
  expect(fields.description).toMatch(/uns\.$/);
  expect(`${fields.description} ${leftOut[0].text}`).toBe(body);
  expect(fields.payText).toBe('16 €/Stunde');
});

test.each([
  ['Vergütung: 15,00 € – 16,00 € brutto/Stunde', '15,00 € – 16,00 € brutto/Stunde'],
  ['Bei 40 Stunden pro Woche ein Monatslohn ab EUR 2.345,00 brutto', 'ab EUR 2.345,00 brutto/Monat'],
  ["Lohn\nCHF 4'800.– pro Monat", "CHF 4'800.–/Monat"],
  ['Du verdienst bis zu 30 € pro Stunde plus Zuschläge', 'bis zu 30 €/Stunde'],
  ['- 50 € Gutschein monatlich\n- 35.000–45.000 € Jahresgehalt', '35.000–45.000 €/Jahr'],
  ['Jahresgehalt 42.000 € plus 13. Monatsgehalt', '42.000 €/Jahr'],
  ['Stundenlohn 14 € (max. 556 € im Monat)', '14 €/Stunde'],
  ['Stundenlohn 15 €, monatliche Auszahlung', '15 €/Stunde'],
  ['Gehalt 3.000 € und 30 Tage Urlaub im Jahr', '3.000 €'],
  ['Gehalt: € 2.400 und 14 Gehälter', '€ 2.400'],
  ['Lohn € 15 - 20 Wochenstunden', '€ 15'],
  ['Gehalt zwischen € 2.400 und 2.800', '€ 2.400 – 2.800'],
  ['Gehalt bis €55k', 'bis €55k'],
  ['Gehalt: nach Tarif', 'nach Tarif'],
  ['Gutes Gehalt und ein Zuschuss von 50 € im Monat', undefined],
  ['Mittagessen für CHF 12.00', undefined],
])('the pay in %j is %j', (body, payText) => {
  expect(cook(body).fields.payText).toBe(payText);
});

test.each([
  ['Arbeitszeit: Mo–Fr, 8 bis 13 Uhr', { hoursText: 'Mo–Fr, 8 bis 13 Uhr', times: ['morning'] }],
  ['In Voll- oder Teilzeit.', { hoursText: 'Vollzeit/Teilzeit', workloads: ['full_time', 'part_time'] }],
  ['Pensum: 60-80%', { hoursText: '60-80%', workloads: ['part_time'], jobType: 'permanent' }],
  ['Ein Minijob von 18 bis 23 Uhr.', { workloads: ['mini_job'], times: ['evening'], jobType: 'flexible' }],
  [
    '80% - 100%\n5 oder 6-Tage-Woche, viele Teilzeitmodelle',
    { hoursText: '80% - 100%, 5 oder 6-Tage-Woche' },
  ],
  ['BESCHÄFTIGUNGSAUSMASS: 20 Stunden', { hoursText: '20 Stunden', workloads: ['part_time'] }],
  ['Anstellungsart: Aushilfe', { jobType: 'flexible' }],
  [
    '20 Wochenstunden. Das Mindestentgelt beträgt 2.100 EUR auf Basis Vollzeit. Wir sind von 8 bis 12 Uhr erreichbar.',
    { hoursText: '20 Wochenstunden', workloads: ['part_time'] },
  ],
])('the hours in %j', (body, hours) => {
  expect(cook(body).fields).toMatchObject(hours);
});

test('shifts that come on top of the usual hours are not on offer', () => {
  expect(cook('Bereitschaft zu Nacht- und Wochenenddiensten').fields.times).toBeUndefined();
  expect(cook('Du arbeitest in der Nachtschicht.').fields.times).toEqual(['night']);
});

test('only a title or the contract makes a job an apprenticeship', () => {
  expect(cook('Anstellungsart: Vollzeit, du leitest Azubis an').fields.workloads).toEqual(['full_time']);
  expect(read('Ausbildung zum Koch').fields.workloads).toEqual(['apprenticeship']);
  expect(cook('Du hast eine Ausbildung und arbeitest in Vollzeit.').fields.workloads).toEqual(['full_time']);
});

test.each([
  ['Arbeitsort: Bad Tölz\nZentrale: Ring 1, 80331 München', 'Bad Tölz'],
  ['Unser Lokal in 2630 Pottschach wächst.', '2630 Pottschach'],
  ['Häuser in 10115 Berlin und in 50667 Köln', undefined],
  ['Für unser Restaurant in Köln suchen wir dich.', 'Köln'],
  ['Du kochst.\nDu backst.\nDu planst.\nKontakt:\nRing 1, 28329 Bremen', undefined],
  ['Arbeitsort: 50667', '50667'],
  ['arbeitsort: 50667 köln', '50667 köln'],
  ['Arbeitsort: Frankfurt (Oder)', 'Frankfurt (Oder)'],
  ['• 1500 Euro Prämie', undefined],
  ['Start in 2027 Anfang Mai', undefined],
])('the place in %j is %j', (body, address) => {
  expect(cook(body).fields.address).toBe(address);
});

test('thousands of links that never close do not hold the reader up', () => {
  expect(cook('[a]('.repeat(10_000)).fields.description).toMatch(/^\[a\]\(/);
});

test('whatever is pasted, no field breaks a rule other than by being too short', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom(
      '\n',
      ' ',
      '<br>',
      '&#1;',
      '**',
      'Koch ',
      'Gehalt: ',
      '15 € ',
      'Arbeitszeit: ',
      '0171 ',
      '2345678',
      'a@b.de',
      'x'.repeat(90),
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const { title = '', description = '', ...rest } = read(pieces.join('')).fields;
      const padded = (text, length) => (text.length < length ? `${text} ${'x'.repeat(20)}` : text);
      jobChangeSchema.validateSync({
        ...rest,
        title: padded(title, 40),
        description: padded(description, 200),
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});
