import { isDeepStrictEqual } from 'node:util';
import { arrayOverlaps, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { withBroaderSkills } from '@/domain/catalogue/broader-skills';
import type { Db } from '@/server/db/client';
import { seekerProfiles, skillCodes } from '@/server/db/schema/profiles';
import { skillClosures } from '@/server/db/schema/skills';
import { refreshSkillFit } from '@/server/features/applications/skill-fit';
import { encodeSkills, loadSkillCodes, type SkillCodes } from './skill-codes';

/** A profile's codes include those of the broader skills, so no query has to know what implies what. */
export function encodeHeldSkills(codes: SkillCodes, ids: readonly string[]): number[] {
  return encodeSkills(codes, withBroaderSkills(ids), 'skills');
}

/** The ids of all skills that a seeker counts as having. */
export function heldSkillsOf(userId: SQLWrapper | string): SQL<string[]> {
  return sql`array(select (select skill_id from ${skillCodes} where code = held)
    from ${seekerProfiles} own, unnest(own.skill_codes) held where own.user_id = ${userId})`;
}

/** Where the catalogue has changed what a skill implies, stored profiles and the order of applicants follow. */
export async function followImplications(database: Db): Promise<void> {
  await database.transaction(async (db) => {
    const codes = await loadSkillCodes(db);
    const stored = new Map((await db.select().from(skillClosures)).map((row) => [row.skillId, row.codes]));
    const changed = [...codes.keys()]
      .map((skillId) => ({ skillId, codes: encodeHeldSkills(codes, [skillId]) }))
      .filter((closure) => !isDeepStrictEqual(stored.get(closure.skillId), closure.codes));
    if (changed.length === 0) return;

    await db
      .insert(skillClosures)
      .values(changed)
      .onConflictDoUpdate({ target: skillClosures.skillId, set: { codes: sql`excluded.codes` } });
    const isAffected = arrayOverlaps(
      seekerProfiles.skills,
      changed.map(({ skillId }) => skillId),
    );
    await db
      .update(seekerProfiles)
      .set({
        skillCodes: sql`array(select distinct unnest(codes) from ${skillClosures}
          where skill_id = any(${seekerProfiles.skills}) order by 1)`,
      })
      .where(isAffected);
    await refreshSkillFit({ db }, isAffected);
  });
}
