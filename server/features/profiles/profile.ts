import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { ProfileInput } from '@/domain/schemas/profile';
import type { SeekerProfile } from '@/domain/types/account';
import { applications } from '@/server/db/schema/applications';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { columnsExcept, only } from '@/server/db/sql';
import { refreshSkillFit } from '@/server/features/applications/skill-fit';
import { encodeSkills } from '@/server/features/skills/skill-codes';
import type { Work } from '@/server/work';

export const profileFields = columnsExcept(seekerProfiles, 'skillCodes');

export async function saveProfile(work: Work, userId: string, input: ProfileInput): Promise<SeekerProfile> {
  const values = {
    ...input,
    skillCodes: encodeSkills(work.ctx.skillCodes, input.skills, 'skills'),
    updatedAt: work.now,
  };
  const [before] = await work.db
    .select({ skillCodes: seekerProfiles.skillCodes })
    .from(seekerProfiles)
    .where(eq(seekerProfiles.userId, userId))
    .for('no key update');
  const profile = only(
    await work.db
      .insert(seekerProfiles)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: seekerProfiles.userId, set: values })
      .returning(profileFields),
  );
  if (!isDeepStrictEqual(before?.skillCodes, values.skillCodes))
    await refreshSkillFit(work, eq(applications.seekerId, userId));
  work.emit([userId], 'data:stale', { topic: 'account' });
  return profile;
}
