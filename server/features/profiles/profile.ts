import { isDeepStrictEqual } from 'node:util';
import { eq, getTableColumns } from 'drizzle-orm';
import { pick } from '@/domain/objects';
import { PROFILE_FIELD_NAMES, type ProfileChange, type ProfileInput } from '@/domain/schemas/profile';
import type { SeekerProfile } from '@/domain/types/account';
import { applications } from '@/server/db/schema/applications';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { refreshSkillFit } from '@/server/features/applications/skill-fit';
import { screenPublished } from '@/server/features/safety/content-filter';
import { encodeHeldSkills } from '@/server/features/skills/broader-skills';
import type { Transaction } from '@/server/transaction';

export const profileFields = pick(getTableColumns(seekerProfiles), [
  'userId',
  ...PROFILE_FIELD_NAMES,
  'updatedAt',
]);

export async function saveProfile(
  tx: Transaction,
  userId: string,
  input: ProfileInput,
): Promise<SeekerProfile> {
  const values = {
    ...input,
    skillCodes: encodeHeldSkills(tx.ctx.skillCodes, input.skills),
    updatedAt: tx.now,
  };
  const [before] = await tx.db
    .select({ skillCodes: seekerProfiles.skillCodes })
    .from(seekerProfiles)
    .where(eq(seekerProfiles.userId, userId))
    .for('no key update');
  const profile = only(
    await tx.db
      .insert(seekerProfiles)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: seekerProfiles.userId, set: values })
      .returning(profileFields),
  );
  if (!isDeepStrictEqual(before?.skillCodes, values.skillCodes))
    await refreshSkillFit(tx, eq(applications.seekerId, userId));
  await screenPublished(tx, { id: userId, role: 'seeker' });
  tx.emit([userId], 'data:stale', { topic: 'account' });
  return profile;
}

export async function changeProfile(
  tx: Transaction,
  userId: string,
  change: ProfileChange,
): Promise<SeekerProfile> {
  const [profile] = await tx.db
    .select(profileFields)
    .from(seekerProfiles)
    .where(eq(seekerProfiles.userId, userId))
    .for('no key update');
  if (!profile) throw new Refusal('profile_required');
  return saveProfile(tx, userId, { ...profile, ...change });
}
