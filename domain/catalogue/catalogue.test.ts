import { describe, expect, test } from 'vitest';
import { plainSpelling } from '@/domain/recogniser/spelling';
import { AREAS } from '@/domain/vocabulary';
import { ACTIVITIES } from './activities';
import { withBroaderSkills } from './broader-skills';
import { OCCUPATIONS } from './occupations';
import { SKILL_ENTRIES } from './skill-entries';
import { findSkill, SKILLS } from './skills';

const SHARED_BY_TWO_TRADES = ['Rüsten'];

const ENTRIES = Object.values(SKILL_ENTRIES).flat();
const kinds = new Map(ENTRIES.map(({ id, kind }) => [id, kind]));
const isLicence = (id) => kinds.get(id) === 'licence';
const isTradeSkill = (id) => kinds.has(id) && !kinds.get(id);
const idsOf = (entries) => entries.map(({ id }) => id);
const breaking = (entries, rule) => idsOf(entries.filter((entry) => !rule(entry)));
const countsDifferent = (ids, fewest, most) =>
  ids.length >= fewest && ids.length <= most && new Set(ids).size === ids.length;

function lackedBy({ core }, { required }) {
  const held = withBroaderSkills(core);
  return required.filter((id) => !held.includes(id));
}

function claimedTwice(entries, namesOf) {
  const owners = new Map();
  const clashes = [];
  for (const entry of entries) {
    for (const name of namesOf(entry)) {
      const key = plainSpelling(name).replace(/[^a-z0-9]/g, '');
      const owner = owners.get(key) ?? entry;
      owners.set(key, owner);
      if (owner !== entry) clashes.push(`${name}: ${owner.id}, ${entry.id}`);
    }
  }
  return clashes;
}

describe.each([
  { kind: 'skills', entries: SKILLS, fewest: 800 },
  { kind: 'occupations', entries: OCCUPATIONS, fewest: 400 },
])('the list of $kind', ({ entries, fewest }) => {
  test(`has at least ${fewest} entries`, () => {
    expect(entries.length).toBeGreaterThanOrEqual(fewest);
  });

  test('has unique kebab-case ids', () => {
    expect(claimedTwice(entries, ({ id }) => [id])).toEqual([]);
    expect(idsOf(entries).filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });
});

describe('every skill', () => {
  test('has synonyms and a label that fits a chip in both languages', () => {
    const lacking = ENTRIES.filter(
      ({ labelDe, labelEn, synonymsDe, synonymsEn }) =>
        ![labelDe, labelEn].every((label) => /^\S.{0,31}$/.test(label)) ||
        !synonymsDe.length ||
        !synonymsEn.length,
    );
    expect(idsOf(lacking)).toEqual([]);
  });

  test('has its labels and synonyms to itself', () => {
    const namesOf = ({ labelDe, labelEn, synonyms }) =>
      [labelDe, labelEn, ...synonyms].filter((name) => !SHARED_BY_TWO_TRADES.includes(name));
    expect(claimedTwice(SKILLS, namesOf)).toEqual([]);
  });

  test('is of a known kind or of none', () => {
    expect(new Set(kinds.values())).toEqual(new Set([undefined, 'licence', 'language', 'general']));
  });

  test('implies only skills that exist, and never itself', () => {
    expect(SKILLS.flatMap(({ implies }) => implies).filter((id) => !findSkill(id))).toEqual([]);
    expect(idsOf(SKILLS.filter(({ id, implies }) => withBroaderSkills(implies).includes(id)))).toEqual([]);
  });

  test('implies a licence only if it is one', () => {
    expect(breaking(SKILLS, ({ id, implies }) => isLicence(id) || !implies.some(isLicence))).toEqual([]);
  });

  test('implies no trade if it is a language or general', () => {
    const tradeless = SKILLS.filter(({ id }) => !isTradeSkill(id) && !isLicence(id));
    expect(breaking(tradeless, ({ implies }) => !implies.some(isTradeSkill))).toEqual([]);
  });
});

describe('every occupation', () => {
  test('has titles in both languages, and has them to itself', () => {
    expect(
      idsOf(OCCUPATIONS.filter(({ titlesDe, titlesEn }) => !titlesDe.length || !titlesEn.length)),
    ).toEqual([]);
    expect(claimedTwice(OCCUPATIONS, ({ titlesDe, titlesEn }) => [...titlesDe, ...titlesEn])).toEqual([]);
  });

  test('lies in known areas', () => {
    expect(
      idsOf(OCCUPATIONS.filter(({ areas }) => !areas.length || areas.some((area) => !AREAS.includes(area)))),
    ).toEqual([]);
  });

  test('has 5 to 12 different skills that exist', () => {
    expect(
      breaking(OCCUPATIONS, ({ skills }) => countsDifferent(skills, 5, 12) && skills.every(findSkill)),
    ).toEqual([]);
  });

  test('requires 1 to 3 trade skills or licences, and never licences alone', () => {
    const isSound = ({ required }) =>
      countsDifferent(required, 1, 3) &&
      required.some(isTradeSkill) &&
      required.every((id) => isTradeSkill(id) || isLicence(id));
    expect(breaking(OCCUPATIONS, isSound)).toEqual([]);
  });

  test('has 2 to 5 trade skills as its core', () => {
    expect(
      breaking(OCCUPATIONS, ({ core }) => countsDifferent(core, 2, 5) && core.every(isTradeSkill)),
    ).toEqual([]);
  });

  test('offers its core and what it requires', () => {
    const isSound = ({ required, core, skills }) => [...required, ...core].every((id) => skills.includes(id));
    expect(breaking(OCCUPATIONS, isSound)).toEqual([]);
  });

  test('gives those who name it all that it requires, licences aside', () => {
    expect(breaking(OCCUPATIONS, (job) => lackedBy(job, job).every(isLicence))).toEqual([]);
  });
});

describe('someone who names a job', () => {
  const shareHeld = (...ids) => {
    const [seeker, job] = ids.map((id) => OCCUPATIONS.find((occupation) => occupation.id === id));
    return seeker.areas.includes(job.areas[0]) ? 1 - lackedBy(seeker, job).length / job.required.length : 0;
  };

  test.each([
    ['order-picker', 'warehouse-specialist', 'truck-driver'],
    ['electrician', 'industrial-electrician', 'plumber'],
    ['mechatronics-technician', 'electrician', 'joiner'],
    ['welder', 'metal-builder', 'painter'],
    ['kitchen-assistant', 'cook', 'hotel-receptionist'],
    ['canteen-assistant', 'waiter', 'room-attendant'],
    ['crane-operator', 'forklift-driver', 'bricklayer'],
    ['cashier', 'sales-assistant', 'pharmacy-assistant'],
    ['bookkeeper', 'office-administrator', 'graphic-designer'],
    ['care-assistant', 'nurse', 'cleaner'],
    ['domestic-help', 'cleaner', 'security-guard'],
    ['system-administrator', 'software-developer', 'caretaker'],
  ])('as %s partly fits a job as %s, and not at all one as %s', (seeker, related, unrelated) => {
    expect(shareHeld(seeker, related)).toBeGreaterThan(0);
    expect(shareHeld(seeker, related)).toBeLessThan(shareHeld(seeker, seeker));
    expect(shareHeld(seeker, unrelated)).toBe(0);
  });
});

test('every activity describes a skill that exists', () => {
  expect(ACTIVITIES.filter(({ skill }) => !findSkill(skill))).toEqual([]);
});
