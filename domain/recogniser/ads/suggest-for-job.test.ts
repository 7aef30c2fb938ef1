import { expect, test } from 'vitest';
import { recogniser } from '../recogniser';

const { suggestForJob } = recogniser;

test.each([
  ['Reinigungskräfte gesucht', 'service', 'cleaning'],
  ['Elektroinstallateure gesucht', 'trades', 'electrical-installation'],
  ['MFA in Teilzeit', 'service', 'treatment-assistance'],
  ['Pflegefachassistenz', 'service', 'nursing-care'],
  ['Ladenleitung', 'retail', 'store-management'],
  ['Restaurantmitarbeiter', 'hospitality', 'serving'],
  ['KOCH/KÖCHIN (m/w/d) im Pflegeheim', 'hospitality', 'cooking'],
  ['Landgasthof sucht Koch', 'hospitality', 'cooking'],
  ['Helfer (m/w/d) Lager', 'logistics', 'warehouse-work'],
  ['Kaufmann (m/w/d) im Einzelhandel', 'retail', 'selling'],
  ['Servicefachkraft - Dialogmarketing', 'service', 'phone-handling'],
  ['Monteur (m/w/d) im Bereich Metallbau', 'trades', 'metal-construction'],
  ['Kaufleute für Büromanagement', 'office', 'correspondence'],
  ['Wir suchen Lageristen', 'logistics', 'warehouse-work'],
  ['Kantinenleitung', 'hospitality', 'restaurant-management'],
  ['Fahrer für Kantinenbetrieb', 'logistics', 'professional-driving'],
  ['Lager- / Produktionsmitarbeiter', 'logistics', 'warehouse-work'],
  ['Bäckerei Müller sucht Verkäufer*in', 'retail', 'selling'],
])('"%s" lies in %s and requires %s', (title, area, skill) => {
  expect(suggestForJob(title, '')).toMatchObject({
    area,
    required: expect.arrayContaining([skill]),
    nice: [],
  });
});

test.each([
  ['Fliesenleger', 'Sie verfügen über Erfahrung.', 'grouting'],
  ['Küchenhilfe', 'Dienstzeiten nach Dienstplan.', 'staff-scheduling'],
  ['Küchenhilfe', 'Unterlagen gern per E-Mail.', 'correspondence'],
  ['Küchenhilfe', 'Wir sind ein Hotel am Dachstein.', 'roofing'],
  ['Servicemitarbeiter im Stundenlohn', '', 'payroll'],
  ['Restaurantmitarbeiter', '', 'restaurant-management'],
  ['Kommissionierer', 'Ein Staplerschein ist nicht nötig.', 'forklift-licence'],
  ['Staplerfahrer', 'Ein Staplerschein ist nicht nötig.', 'forklift-licence'],
  ['Kommissionierer', 'Wir bieten:\n- Zuschuss zum Führerschein\n- Massagen', 'driving-licence-b'],
])('"%s: %s" does not tick %s', (title, description, skill) => {
  const { required, nice } = suggestForJob(title, description);
  expect(required).not.toEqual([]);
  expect([...required, ...nice]).not.toContain(skill);
});

test('a licence comes before what is read first', () => {
  const { required } = suggestForJob(
    'Fahrer (m/w/d)',
    'Be- und Entladen, Ladungssicherung, Fahrzeugpflege und Service an Bord.\nDu hast den Führerschein CE.',
  );
  expect(required.slice(0, 2)).toContain('driving-licence-ce');
  expect(required.length).toBeLessThanOrEqual(4);
});

test.each([
  ['Gute Deutschkenntnisse, Englisch von Vorteil', ['english']],
  ['Erfahrung mit Excel, idealerweise auch SAP', ['sap']],
  ['Wünschenswert:\n- Staplerschein\nWir bieten:\n- Massagen', ['forklift-licence']],
  ['A forklift licence is a plus.', ['forklift-licence']],
])('in "%s" the plus is %j', (description, nice) => {
  expect(suggestForJob('Lagerhelfer', description).nice).toEqual(nice);
});

test('an apprenticeship requires only the will to learn, and career changers are let in', () => {
  expect(suggestForJob('Ausbildung zum Koch', '')).toMatchObject({
    area: 'hospitality',
    required: ['willing-to-learn'],
  });
  expect(suggestForJob('Koch mit Ausbildung', '').required).toContain('cooking');
  expect(suggestForJob('Verkäufer', 'Quereinsteiger willkommen!').required).toEqual([
    'selling',
    'willing-to-learn',
  ]);
  expect(suggestForJob('Verkäufer', 'Bitte keine Quereinsteiger.').required).not.toContain(
    'willing-to-learn',
  );
});

test('a title that names no job leaves it to the description', () => {
  expect(suggestForJob('Komm in unser Team!', 'Du kommissionierst und verpackst Ware.')).toMatchObject({
    area: 'logistics',
    required: ['order-picking', 'packing'],
  });
  expect(suggestForJob('Komm in unser Team!', '')).toEqual({ required: [], nice: [], offers: [] });
});
