import { describe, expect, test } from 'vitest';
import { recogniser } from './recogniser';
import { testSkills } from './testing/test-skills';

const { recognise } = recogniser;

describe('misspellings and dialect', () => {
  testSkills({
    'packete zustelen und sprinter faren': 'parcel-delivery van-driving',
    'kase gemacht und regale eingereumt': 'cash-register stocking-shelves',
    'reifen wekseln': 'tyre-fitting',
    'ich räume die Tische ab und decke neu ein': 'clearing-tables table-setting',
    'i hob in da kuchl gholfn': 'kitchen-help',
  });
});

describe('a phrase that mixes German and English', () => {
  testSkills({
    'ich habe furniture aufgebaut und trucks geladen': 'furniture-assembly loading-unloading',
    'I repaired Waschmaschinen': 'appliance-repair',
    'ich habe Autos gefixt': 'vehicle-repair',
  });
});

describe('the rest of a statement gives a word its meaning', () => {
  testSkills({
    'ich habe für die Buchhaltung Belege eingescannt': 'scanning-copying',
    'I wrote reports for the sales team': 'reporting',
    'ich war für die Buchhaltung zuständig': 'bookkeeping',
    'ich habe Computer verpackt': 'packing',
    'ich montiere Einbauküchen': 'kitchen-fitting',
    'Regale aufgefüllt und Kartons gepresst': 'stocking-shelves',
    'Lkw und Auflieger repariere ich': 'commercial-vehicle-repair',
    'ich stand an der Spritzgussmaschine': 'injection-moulding',
    'ich binde Blumensträuße und berate Kunden': 'floristry customer-advice',
    'ich habe jede Arbeit gemacht, auch gespült': 'dishwashing',
    'ich habe in der Schule die Hefte kontrolliert': '',
    'I answered phones in an office': 'phone-handling',
    'Geschirr und Topf waschen ein Jahr': 'dishwashing',
  });
});

describe('a career changer keeps the skills of unrelated trades', () => {
  testSkills({
    'Stapler, Pflege, Kasse': 'forklift nursing-care cash-register',
    'ich koche und schweiße': 'cooking welding',
    'I cook and weld': 'cooking welding',
  });
});

describe('things without a listed verb', () => {
  testSkills({
    'Gerüstbretter hochgegeben': 'scaffolding',
    'I dressed the mannequins': 'window-dressing',
    'ich habe nie Kompressionsstrümpfe angezogen': '',
  });
});

describe('the rest of the text chooses between trades', () => {
  testSkills({
    'Im Lager: Rüsten und Verpacken': 'order-picking packing',
    'CNC-Maschinen bedienen, Rüsten': 'cnc-operation machine-setup',
    'Bagger gefahren und Rohre verlegt': 'excavator pipeline-laying',
    'ich kann Schubmaststapler fahren': 'reach-truck',
  });
});

test.each([
  'Mein Cousin ist Schweißer',
  'meine beste Freundin arbeitet als Köchin',
  'my uncle drives a lorry',
  'Ein Freund von mir legt Fliesen',
  'my flatmate does food delivery',
  'sprichst du Englisch',
  'ich muss noch die Wäsche aufhängen',
  'ich habe ein Foto gemacht',
  'Ich fahre mit dem Zug zur Arbeit',
  'ich kann mit dem Auto zur Arbeit kommen',
  'nur Frühschicht',
  'Anna Müller',
  'Hallo, ich bin Peter Schneider',
  'ich bin Frau Koch',
  'Astronaut',
  'ich habe die Stelle gewechselt',
  'I pick things up quickly',
])('"%s" says nothing of what the speaker can do', (text) => {
  expect(recognise(text)).toMatchObject({ stated: [], denied: [], typical: [] });
});

test.each(['Ich hatte nie einen Unfall mit dem Stapler', 'keine Probleme mit dem Stapler'])(
  '"%s" denies the trouble, not the skill',
  (text) => {
    expect(recognise(text)).toMatchObject({ stated: ['forklift'], denied: [] });
  },
);

test.each([
  ['war bei Lidl', 'cash-register'],
  ['war in Syrien Schneider', 'tailoring'],
  ['bin momentan Koch', 'cooking'],
  ['Kuchenhilfe', 'kitchen-help'],
  ['Sargtischler', 'woodworking'],
  ['Steuerberatergehilfin', 'tax-returns'],
  ['Bauleitungssekräterin', 'office-organisation'],
  ['Einzelhandelskfm.', 'selling'],
  ['Innenausbau', 'woodworking'],
  ['Meine Mutter hat mir das Nähen beigebracht', 'sewing'],
  ['MFA in Teilzeit', 'treatment-assistance'],
  ['Ergotherapeut', 'occupational-therapy'],
  ['Mediengestalter', 'graphic-design'],
  ['Gesellenbrief', 'completed-training'],
  ['ich habe den Meisterbrief', 'master-craftsman'],
  ['bisschen deutsch', 'german-basic'],
  ['Deutsch fließend', 'german-fluent'],
  ['ich suche eine Ausbildung', 'willing-to-learn'],
  ['ich will eine Ausbildung machen', 'willing-to-learn'],
  ['ich möchte eine Lehre als Koch', 'willing-to-learn'],
])('"%s" gives the chip %s', (text, id) => {
  const { stated, core } = recognise(text);
  expect([...stated, ...core]).toContain(id);
});

test('a workplace gives its core skills only to someone who did its work', () => {
  expect(recognise('ich habe im Restaurant geputzt').core).toEqual([]);
  expect(recognise('ich habe im Restaurant gearbeitet').core).toContain('serving');
});

test('a licence is only offered', () => {
  const { stated, core, typical } = recognise('ich war Lkw-Fahrer');
  expect(typical).toContain('driving-licence-ce');
  expect([...stated, ...core].filter((id) => id.includes('licence'))).toEqual([]);
});
