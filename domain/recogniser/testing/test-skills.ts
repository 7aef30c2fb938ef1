import { expect, test } from 'vitest';
import { recogniser } from '../recogniser';

export function skillsIn(text: string): string[] {
  return recogniser.recognise(text).stated;
}

/** One test for each text, with the ids that it must give, in order. */
export function testSkills(cases: Record<string, string>): void {
  test.each(Object.entries(cases))('%s → %s', (text, ids) => {
    expect(skillsIn(text).join(' ')).toBe(ids);
  });
}
