import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import { OCCUPATIONS } from '@/domain/catalogue/occupations';
import { SKILLS } from '@/domain/catalogue/skills';
import { Tally } from '@/domain/catalogue/tally';
import type { Db } from '@/server/db/client';
import { skillCodes } from '@/server/db/schema/profiles';
import { invalidInput } from '@/server/validate';

export type SkillCodes = ReadonlyMap<string, number>;

export async function loadSkillCodes(db: Db): Promise<SkillCodes> {
  const rows = await db.select().from(skillCodes);
  return new Map(rows.map(({ skillId, code }) => [skillId, code]));
}

/** Rare skills get the low numbers, so they come first in a job's list, where they narrow Discover's search most. */
export async function numberNewSkills(db: Db): Promise<void> {
  const known = await loadSkillCodes(db);
  const uses = new Tally<string>();
  SKILLS.forEach(({ id }) => uses.add(id, 0));
  OCCUPATIONS.forEach(({ skills }) => withBroaderSkills(skills).forEach((id) => uses.add(id, 1)));
  const added = uses
    .ranked()
    .reverse()
    .filter((id) => !known.has(id))
    .map((skillId) => ({ skillId }));
  if (added.length > 0) await db.insert(skillCodes).values(added);
}

/** Sorted, which spares intarray the work. An unknown id is refused in the name of `field`. */
export function encodeSkills(codes: SkillCodes, ids: readonly string[], field: string): number[] {
  const encoded = ids.flatMap((id) => codes.get(id) ?? []);
  if (encoded.length < ids.length) throw invalidInput({ [field]: 'unknown_skill' });
  return encoded.sort((a, b) => a - b);
}
