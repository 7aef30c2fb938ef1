import { describe, expect, test } from 'vitest';
import { findSkills, SKILLS } from '@/domain/catalogue/skills';
import { profileSchema } from '@/domain/schemas/profile';
import { AREAS } from '@/domain/vocabulary';
import { recogniser } from '@/domain/recogniser/recogniser';
import { choose, confirm, correct, finishedProfile, NEW_DIALOGUE, openStep } from './dialogue';
import { hear, offerPosition, placeQueryIn } from './hear';
import { transcript } from './transcript';

const LEIPZIG = { label: '04109 Leipzig', lat: 51.34, lng: 12.37 };
const HALLE = { label: 'Halle', lat: 51.48, lng: 11.97 };

const after = (dialogue, ...answers) =>
  answers.reduce((sofar, said) => hear(sofar, said, recogniser), dialogue);
const lastReply = (dialogue) => transcript(dialogue).at(-1).reply;

const atSkills = after(NEW_DIALOGUE, 'Ich heiße Anna');
const atAreas = after(atSkills, 'hab 5 jahre kommisioniert und staplerfahren kann ich auch', "Das war's");
const atJobType = after(atAreas, 'ja, passt');
const atPlace = after(atJobType, 'am liebsten Vollzeit');
const atRadius = hear(atPlace, 'ich wohne in 04109', recogniser, [LEIPZIG]);
const finished = after(atRadius, 'zehn Kilometer');

test('words alone lead to a valid profile', () => {
  expect(finishedProfile(atRadius)).toBeUndefined();
  expect(profileSchema.validateSync(finishedProfile(finished))).toEqual({
    firstName: 'Anna',
    skills: ['order-picking', 'forklift'],
    areas: ['logistics'],
    jobType: 'permanent',
    placeLabel: '04109 Leipzig',
    lat: 51.34,
    lng: 12.37,
    radiusKm: 10,
    paused: false,
    workloads: ['full_time'],
  });
});

test('all that was said appears in the chat, in order', () => {
  expect(
    transcript(after(atJobType, 'hä', 'beides'))
      .flatMap(({ said }) => said ?? [])
      .slice(2),
  ).toEqual(["Das war's", 'ja, passt', 'hä', 'beides']);
});

test.each([
  ['0171 2345678', 'nameUnclear', NEW_DIALOGUE],
  ['xyzzy', 'skillsUnclear', atSkills],
  ['xyzzy', 'areasUnclear', atAreas],
  ['xyzzy', 'jobTypeUnclear', atJobType],
  ['xyzzy', 'placeNotFound', atPlace],
  ['500 km', 'radiusOutOfRange', atRadius],
  ['Anna Müller', 'nameChoice', NEW_DIALOGUE],
  ['eine halbe Stunde', 'radiusUnclear', atRadius],
])('"%s" changes no answer and gets the reply %s', (said, reply, before) => {
  const dialogue = after(before, said);
  expect(dialogue.answers).toEqual(before.answers);
  expect(openStep(dialogue)).toBe(openStep(before));
  expect(lastReply(dialogue)).toBe(reply);
});

describe('skills', () => {
  test("a job's core skills become chips, its others are offered, and its areas are preselected", () => {
    const named = after(atSkills, 'ich war Bäckereifachverkäuferin');
    expect(named.answers.skills).toEqual(expect.arrayContaining(['bakery-sales', 'cash-register']));
    expect(named.offeredSkills).toContain('customer-advice');
    expect(confirm(named, recogniser).answers.areas[0]).toBe('retail');
  });

  test('the will to learn is always offered, and languages once', () => {
    const first = after(atSkills, 'ich war Kellner');
    expect(first.offeredSkills.slice(-5)).toEqual([
      'willing-to-learn',
      'german-basic',
      'german',
      'german-fluent',
      'english',
    ]);
    const { offeredSkills } = after(first, 'und Rezeptionist');
    expect(offeredSkills).toContain('willing-to-learn');
    expect(offeredSkills.filter((id) => /german|english/.test(id))).toEqual([]);
  });

  test.each([
    ['Excel kann ich doch nicht', ['cash-register'], 'skillsDenied'],
    ['Kasse nicht, aber putzen', ['excel', 'cleaning'], 'skillsStated'],
    [
      'ich putze, aber meine Schwester kann kein Excel',
      ['cash-register', 'excel', 'cleaning'],
      'skillsStated',
    ],
  ])('after "Kasse und Excel", "%s" leaves %j', (said, skills, reply) => {
    const dialogue = after(atSkills, 'Kasse und Excel', said);
    expect(dialogue.answers.skills).toEqual(skills);
    expect(lastReply(dialogue)).toBe(reply);
  });

  test('a denied skill is no longer offered', () => {
    const { offeredSkills } = after(atSkills, 'ich war Bäckereifachverkäuferin', 'keine Kundenberatung');
    expect(offeredSkills).not.toEqual([]);
    expect(offeredSkills).not.toContain('customer-advice');
  });

  test('half a word brings close matches', () => {
    const dialogue = after(atSkills, 'Stapl');
    expect(lastReply(dialogue)).toBe('skillsClose');
    expect(dialogue.offeredSkills).toContain('forklift');
  });

  test.each(['weiß ich nicht', 'Keine Ahnung!', 'ich habe noch nie gearbeitet', 'I don’t know', 'nichts'])(
    '"%s" gets a new helpful question each time',
    (said) => {
      const turns = [after(atSkills, said), after(atSkills, said, said), after(atSkills, said, said, said)];
      expect(turns.map(lastReply)).toEqual(['askAboutHome', 'askAboutBasics', 'askToBrowse']);
      for (const { offeredSkills, answers } of turns) {
        expect(findSkills(offeredSkills).map(({ id }) => id)).toEqual(offeredSkills);
        expect(answers.skills).toEqual([]);
      }
    },
  );

  test('a sentence cannot push them past the limit', () => {
    const skills = SKILLS.filter(({ area }) => area === 'trades')
      .slice(0, 29)
      .map(({ id }) => id);
    expect(after(choose(atSkills, { skills }), 'Excel, Word und Englisch').answers.skills).toEqual([
      ...skills,
      'excel',
    ]);
    expect(lastReply(after(choose(atSkills, { skills }), 'Excel und Word'))).toBe('skillsTooMany');
  });
});

describe('areas', () => {
  test('a removed skill preselects nothing', () => {
    const both = after(atSkills, 'Buchhaltung und Kommissionieren');
    expect(confirm(choose(both, { skills: ['bookkeeping'] }), recogniser).answers.areas).toEqual(['office']);
  });

  test('skills that fit everywhere preselect all', () => {
    expect(after(atSkills, 'Türkisch und Führerschein', 'fertig').answers.areas).toEqual(AREAS);
  });

  test.each([
    ['lieber Büro', ['office']],
    ['Büro auch', ['logistics', 'office']],
  ])('"%s" gives %j', (said, areas) => {
    expect(after(atAreas, said).answers.areas).toEqual(areas);
  });
});

describe('place', () => {
  test('only an answer to this question is looked up', () => {
    expect(placeQueryIn(atPlace, 'Ich wohne in Halle', recogniser)).toBe('Halle');
    expect(placeQueryIn(atPlace, 'nein', recogniser)).toBe('');
    expect(placeQueryIn(atSkills, 'Ich wohne in Halle', recogniser)).toBe('');
  });

  test('namesakes wait for a choice', () => {
    const dialogue = hear(atPlace, 'Halle', recogniser, [HALLE, LEIPZIG]);
    expect(dialogue.offeredPlaces).toEqual([HALLE, LEIPZIG]);
    expect(after(dialogue, 'ja').answers.place).toBeUndefined();
  });

  test("the device's position counts only once it is confirmed", () => {
    const offered = offerPosition(atPlace, HALLE);
    expect(offered.answers.place).toBeUndefined();
    expect(after(offered, 'Ja').answers.place).toEqual(HALLE);
    expect(after(offered, 'nein', 'ja').answers.place).toBeUndefined();
  });

  test('a position that arrives late is dropped', () => {
    expect(offerPosition(atRadius, HALLE)).toBe(atRadius);
  });
});

test.each([
  ['15 km', 15],
  ['70 km', 70],
  ['30', 30],
])('a radius of %s is kept as %i', (said, km) => {
  expect(after(atRadius, said).answers.radiusKm).toBe(km);
});

describe('correcting', () => {
  test('asks that question again, then goes on where it was', () => {
    const correcting = correct(atPlace, 'firstName');
    expect(transcript(correcting).at(-1)).toMatchObject({ kind: 'correction', step: 'firstName' });
    const corrected = after(correcting, 'Hanna');
    expect(corrected.answers).toEqual({ ...atPlace.answers, firstName: 'Hanna' });
    expect(openStep(corrected)).toBe('place');
  });

  test('holds back a finished profile', () => {
    expect(finishedProfile(correct(finished, 'jobType'))).toBeUndefined();
  });

  test('skills reopen the areas only if they point to a further one', () => {
    expect(openStep(after(correct(atPlace, 'skills'), 'Englisch', 'fertig'))).toBe('place');
    const widened = after(correct(atPlace, 'skills'), 'Buchhaltung', 'fertig');
    expect(openStep(widened)).toBe('areas');
    expect(widened.answers.areas).toEqual(['logistics', 'office']);
  });
});

describe('hours', () => {
  test.each([NEW_DIALOGUE, atSkills, atAreas, atJobType, atPlace, atRadius])(
    'are noted in place of answer %#, and the question stays open',
    (before) => {
      const dialogue = after(before, 'Kann nur vormittags 8 bis 13 Uhr');
      expect(dialogue.answers).toEqual({ ...before.answers, times: ['morning'] });
      expect(transcript(dialogue).slice(-2)).toMatchObject([
        { kind: 'hoursNoted' },
        { kind: 'again', step: openStep(before) },
      ]);
    },
  );

  test('are heard beside an answer, and saved', () => {
    expect(finishedProfile(after(atRadius, '10 km, aber nur abends'))).toMatchObject({
      radiusKm: 10,
      times: ['evening'],
    });
  });
});
