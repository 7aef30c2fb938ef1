import { describe, expect, test } from 'vitest';
import { plainSpelling } from '@/domain/recogniser/language/spelling';
import { AREAS } from '@/domain/vocabulary';
import { commonSkillsInArea, OCCUPATIONS } from './occupations';
import { SKILL_ENTRIES } from './skill-entries';
import { broaderSkills, findSkill, skillLabel, SKILLS, skillsInArea } from './skills';

const idsOf = (entries) => entries.map(({ id }) => id);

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
    const lacking = Object.values(SKILL_ENTRIES)
      .flat()
      .filter(
        ({ labelDe, labelEn, synonymsDe, synonymsEn }) =>
          ![labelDe, labelEn].every((label) => /^\S.{0,31}$/.test(label)) ||
          !synonymsDe.length ||
          !synonymsEn.length,
      );
    expect(idsOf(lacking)).toEqual([]);
  });

  test('has its labels and synonyms to itself', () => {
    expect(claimedTwice(SKILLS, (skill) => [skill.labelDe, skill.labelEn, ...skill.synonyms])).toEqual([]);
  });

  test('implies only skills that exist, and never itself', () => {
    expect(SKILLS.flatMap(({ implies }) => implies).filter((id) => !findSkill(id))).toEqual([]);
    expect(
      idsOf(SKILLS.filter(({ id, implies }) => [...implies, ...broaderSkills(implies)].includes(id))),
    ).toEqual([]);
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
    const isSound = (ids) =>
      ids.length >= 5 && ids.length <= 12 && new Set(ids).size === ids.length && ids.every(findSkill);
    expect(idsOf(OCCUPATIONS.filter(({ skills }) => !isSound(skills)))).toEqual([]);
  });
});

describe('look-ups', () => {
  test('a label follows the language, and an unknown id stands for itself', () => {
    expect(skillLabel('welding', 'de')).toBe('Schweißen');
    expect(skillLabel('welding', 'en')).toBe('Welding');
    expect(skillLabel('from-a-newer-catalogue', 'de')).toBe('from-a-newer-catalogue');
  });

  test('a narrow skill leads to the broad one, unless that is there already', () => {
    expect(broaderSkills(['mag-welding'])).toContain('welding');
    expect(broaderSkills(['mag-welding', 'welding'])).not.toContain('welding');
  });

  test('browsing an area shows all its skills and those it borrows, the usual ones first', () => {
    const retail = idsOf(commonSkillsInArea('retail'));
    expect(retail).toEqual(expect.arrayContaining([...idsOf(skillsInArea('retail')), 'goods-receiving']));
    expect(retail.slice(0, 5)).toContain('cash-register');
    expect(retail).not.toContain('welding');
  });
});
