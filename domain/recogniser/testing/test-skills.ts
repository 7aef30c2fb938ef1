import { expect, test } from 'vitest';
import { recognise } from '../recognise';

export function skillsIn(text: string): string[] {
  return recognise(text).skills.map(({ id }) => id);
}

/** One test for each text, with the ids that it must give, in order. */
export function testSkills(cases: Record<string, string>): void {
  test.each(Object.entries(cases))('%s → %s', (text, ids) => {
    expect(skillsIn(text).join(' ')).toBe(ids);
  });
}
