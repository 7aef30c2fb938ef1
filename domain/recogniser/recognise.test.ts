import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ACTIVITIES, readActivity } from '@/domain/catalogue/activities';
import { OCCUPATIONS } from '@/domain/catalogue/occupations';
import { findSkill, SKILLS } from '@/domain/catalogue/skills';
import { areasForSkills } from './areas';
import { TOPICS } from './languages/german/related-words';
import { wordGroups } from './spelling';
import { recogniser } from './recogniser';
import { skillsIn, testSkills } from './testing/test-skills';

const { recognise } = recogniser;

const idsOf = (entries) => entries.map(({ id }) => id);

describe('sentences', () => {
  testSkills({
    'hab 5 jahre kommisioniert und staplerfahren kann ich auch': 'order-picking forklift',
    'Excel, Word und ein bisschen Englisch': 'excel word english',
    'ich kann cleaning und Kasse': 'cleaning cash-register',
    'I drove a forklift and sold shoes': 'forklift shoe-sales',
    'ich trage Zeitungen aus': 'newspaper-delivery',
    'habe Touren geplant und Hecken geschnitten': 'route-planning pruning',
    'Autos und Motorräder repariert': 'vehicle-repair motorcycle-repair',
    'haare schneiden gemüse putzen': 'hair-cutting food-preparation',
    'ich machen pizza': 'pizza-making',
    'BUEGELN UND NAEHEN': 'ironing sewing',
    'exel, buchaltung, gabelstabler': 'excel bookkeeping forklift',
    'ich mag schweißen': 'welding',
    'MAG schweißen': 'mag-welding',
    'ich habe im italienischen Restaurant gekellnert': 'serving',
    'WIG und MAG': 'tig-welding mag-welding',
    'für Nachbarn beim Amt übersetzt': 'translating',
    'i ko guad schweißn und flexn': 'welding grinding',
    'ick hab jekellnert': 'serving',
  });
});

describe('paraphrases', () => {
  testSkills({
    'bei meinem Onkel in der Werkstatt Motoren zerlegt': 'engine-repair',
    'nachts das Gelände bewacht und Runden gedreht': 'guarding patrolling',
    'ich lerne Azubis an': 'training-others',
    'ich bringe Kindern Schwimmen bei': 'fitness-instruction',
    'ich verkaufte Kosmetik und beriet die Kundinnen': 'cosmetics-sales customer-advice',
    'ich stand am Grill': 'grilling',
    'I rang up customers': 'cash-register',
    'I did the wages': 'payroll',
    'Störungen gesucht': 'troubleshooting',
    'ich kann Handy reparieren': 'computer-repair',
    'ich kenne mich sehr gut mit Wein aus': 'wine-service',
    'ich baue defekte Teile aus': 'machine-maintenance',
    'I kept an eye on the machine': 'machine-operation',
    'Bärte rasiert': 'barbering',
    'die Homepage aktualisiert': 'website-editing',
    'ich wasche bügle koche und putze': 'laundry ironing cooking cleaning',
    'sorted parcels and scanned them': 'goods-sorting hand-scanner',
  });
});

describe('words that depend on those around them', () => {
  testSkills({
    'habe Schuhe und Taschen verkauft': 'shoe-sales selling',
    'Reinigungsmittel dosieren': 'cleaning-agents',
    'kommissionieren montieren verpacken': 'order-picking assembly packing',
    'kochen putzen waschen': 'cooking cleaning laundry',
    'ich hab Karten abgerissen und Popcorn verkauft': 'access-control selling',
    'I inspected car parts': 'quality-control',
    'im Kindergarten mitgeholfen': 'childcare',
    'Werkzeuge an der Maschine gewechselt': 'machine-setup',
    'Telefonanlagen einrichten': 'telecom-installation',
    'created invoices checked payments': 'invoicing accounts-receivable',
    'Babys gewickelt und gefüttert': 'infant-care',
    'Gemüse geschnitten und gewaschen': 'food-preparation',
  });
});

describe('technical terms', () => {
  testSkills({
    'Ablage, Registratur': 'filing',
    'Gas- und Wasserinstallation': 'gas-installation plumbing',
    'Terminplanung, -überwachung': 'scheduling-appointments',
    Titanschweißen: 'welding',
    Pneumatikkenntnisse: 'pneumatics',
    Dachrinnen: 'roof-sheet-metal',
    'Haushalts-, Kassen-, Rechnungswesen': 'budgeting cash-book bookkeeping',
    'Gießen (Metall)': 'metal-casting',
    Glasfasertechnik: 'telecom-installation',
    Terminabsprachen: 'scheduling-appointments',
  });
});

describe('negation and wishes', () => {
  testSkills({
    'ich räume Regale ein aber Kasse nicht': 'stocking-shelves',
    'ich kann kochen und putzen kasse kann ich nicht': 'cooking cleaning',
    'kasse nicht regale einräumen ja': 'stocking-shelves',
    'Excel und Word kann ich nicht': '',
    'ich kann nicht kochen, backen oder nähen': '',
    'ich habe keinen Führerschein und spreche Englisch': 'english',
    'ohne Staplerschein Stapler gefahren': 'forklift',
    'Führerschein: nein. Deutsch: B1': 'german',
    "I can't weld but I'm good at soldering": 'soldering',
    'Nachtschicht ist kein Problem': 'night-work',
    'nicht nur nähen, sondern auch stricken': 'sewing knitting',
    'ich möchte schweißen lernen, löten kann ich': 'soldering',
    'Schweißen muss ich noch lernen': '',
    'meine Schwester kann Excel': '',
    'außer Excel kann ich nichts': 'excel',
    'mein Staplerschein ist abgelaufen': '',
  });
});

test.each([
  ['ich räume Regale ein aber Kasse nicht', 'cash-register'],
  ['Excel kann ich doch nicht', 'excel'],
  ['ich habe doch keinen Führerschein', 'driving-licence-b'],
  ["I can't weld or solder", 'welding soldering'],
  ['früher konnte ich nicht kochen, aber jetzt koche ich', ''],
  ['meine Schwester kann Excel', ''],
  ['mein Mann kann nicht kochen', ''],
  ['ich bin kein Schweißer', ''],
  ['ich möchte schweißen', ''],
])('"%s" denies "%s"', (text, ids) => {
  expect(recognise(text).denied.join(' ')).toBe(ids);
});

test.each([
  '',
  'weiß ich nicht',
  'warte mal kurz',
  'mein Computer ist kaputt',
  'ich muss zur Krankenkasse',
  'ich gehe zum Friseur',
  'ich heiße Koch',
  'Kopfschmerzen',
  'Personalausweis',
  'ich lese gern Bücher',
  'ich kann mich schnell einarbeiten',
  'I am a hard worker',
  'ich habe Kinder und suche Arbeit',
  'my mother looks after the kids',
])('small talk gives nothing: "%s"', (text) => {
  expect(recognise(text)).toMatchObject({ stated: [], denied: [], typical: [], areas: [] });
});

describe('job titles', () => {
  test('a title offers its typical skills and states none', () => {
    const { stated: skills, typical, areas } = recognise('ich war Bäckereifachverkäuferin');
    expect(skills).toEqual([]);
    expect(typical).toEqual(expect.arrayContaining(['bakery-sales', 'cash-register']));
    expect(areas[0]).toBe('retail');
  });

  test.each([
    ['Lagerhelfer*in (m/w/d) in Vollzeit', 'logistics'],
    ['ich war bei Amazon im Lager', 'logistics'],
    ['ich habe als Regenschirmverkäuferin gearbeitet', 'retail'],
    ['Metal Roofing Mechanic', 'trades'],
    ['Item Processing Clerk', 'office'],
    ['kasiererin', 'retail'],
    ['Metallverarbeitung', 'manufacturing'],
  ])('%s offers five or more skills in %s', (text, area) => {
    const { typical, areas } = recognise(text);
    expect(typical.length).toBeGreaterThanOrEqual(5);
    expect(areas[0]).toBe(area);
  });

  test('a title that is an activity states it, but the activity is no title', () => {
    expect(skillsIn('ich bin Schweißer')).toEqual(['welding']);
    expect(recognise('ich kann schweißen und kochen').occupations).toEqual([]);
  });

  test('a wished job gives its area and the will to learn', () => {
    const { stated: skills, typical, areas } = recognise('ich möchte als Koch arbeiten');
    expect([skills, typical, areas[0]]).toEqual([[], ['willing-to-learn'], 'hospitality']);
  });
});

describe('the whole catalogue', { timeout: 120_000 }, () => {
  test('every label and synonym leads to its skill', () => {
    const lost = SKILLS.flatMap(({ id, labelDe, labelEn, synonyms }) =>
      [labelDe, labelEn, ...synonyms]
        .filter(
          (name) => !skillsIn(name).some((found) => found === id || findSkill(found).synonyms.includes(name)),
        )
        .map((name) => `${name} (${id}) → ${skillsIn(name)}`),
    );
    expect(lost).toEqual([]);
  });

  test('every object of an activity, with its first verb, leads to its skill', () => {
    const sentences = (lines, say) =>
      lines.map(readActivity).flatMap(({ objects, verbs }) => objects.map((object) => say(object, verbs[0])));
    const lost = ACTIVITIES.flatMap(({ skill, de, en }) =>
      [
        ...sentences(de, (object, verb = 'holen') => `ich kann ${object} ${verb}`),
        ...sentences(en, (object, verb = 'fetch') => `I can ${verb} ${object}`),
      ]
        .filter((text) => !skillsIn(text).includes(skill))
        .map((text) => `${text} (${skill}) → ${skillsIn(text)}`),
    );
    expect(lost).toEqual([]);
  });

  test('every topic of compounds is a skill', () => {
    expect(idsOf(SKILLS)).toEqual(expect.arrayContaining([...wordGroups(TOPICS).values()]));
  });

  test('every title leads to its occupation', () => {
    const occupationsIn = (title) => idsOf(recognise(title).occupations);
    const lost = OCCUPATIONS.flatMap(({ id, titlesDe, titlesEn }) =>
      [...titlesDe, ...titlesEn]
        .filter((title) => !occupationsIn(title).includes(id))
        .map((title) => `${title} (${id}) → ${occupationsIn(title)}`),
    );
    expect(lost).toEqual([]);
  });
});

test('languages have no say in the area', () => {
  expect(areasForSkills(['german', 'english', 'polish', 'forklift'])[0]).toBe('logistics');
  expect(areasForSkills(['german', 'unknown'])).toEqual([]);
});

test('any text gives each skill at most once: stated, denied or offered', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'nicht',
      'und',
      'ich war',
      'Koch',
      'kochen',
      'ein',
      ', -',
      'constructor',
      'x'.repeat(3000),
    ),
  );
  const givesNoSkillTwice = fc.property(fc.array(piece), (pieces) => {
    const { stated: skills, denied, typical } = recognise(pieces.join(' '));
    const all = [...skills, ...denied, ...typical];
    expect(new Set(all).size).toBe(all.length);
  });
  fc.assert(givesNoSkillTwice, { seed: 1, numRuns: 200 });
});
