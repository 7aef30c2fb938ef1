import { and, eq, sql } from 'drizzle-orm';
import type { SwipeInput } from '@/domain/schemas/swipe';
import type { Swipe } from '@/domain/types/application';
import { orForbidden } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { jobs, swipes } from '@/server/db/schema/jobs';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { columnsExcept, only, subquery } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { apply } from '@/server/features/applications/apply';
import { unsaveJob } from '@/server/features/saved-jobs/saved-jobs';
import type { Transaction } from '@/server/transaction';

const swipeFields = {
  ...columnsExcept(swipes, 'undone'),
  applicationId: subquery<string | null>(sql`select ${applications.id} from ${applications}
    where ${swipes.direction} = 'right' and ${applications.seekerId} = ${swipes.seekerId} and ${applications.jobId} = ${swipes.jobId}`),
};

export async function swipe(tx: Transaction, seekerId: string, input: SwipeInput): Promise<Swipe> {
  const { db, now } = tx;
  // The lock lines up a replay behind its first try, and a profile change behind the application that it affects.
  const [home] = await db
    .select({ lat: seekerProfiles.lat, lng: seekerProfiles.lng })
    .from(seekerProfiles)
    .where(eq(seekerProfiles.userId, seekerId))
    .for('no key update');
  if (!home) throw new Refusal('profile_required');

  const [first] = await db
    .select(swipeFields)
    .from(swipes)
    .where(and(eq(swipes.seekerId, seekerId), eq(swipes.clientId, input.clientId)));
  if (first) return first;

  if (input.direction === 'right') await apply(tx, { seekerId, home, jobId: input.jobId });
  else orForbidden(await db.select({ id: jobs.id }).from(jobs).where(eq(jobs.id, input.jobId)));
  await unsaveJob(db, seekerId, input.jobId);
  return only(
    await db
      .insert(swipes)
      .values({ ...input, seekerId, createdAt: now })
      .returning(swipeFields),
  );
}

/** Succeeds for a skip that never arrived too, since the job is then not hidden either. */
export async function undoSkip(db: Db, seekerId: string, swipeClientId: string): Promise<void> {
  await db
    .update(swipes)
    .set({ undone: true })
    .where(
      and(eq(swipes.seekerId, seekerId), eq(swipes.clientId, swipeClientId), eq(swipes.direction, 'left')),
    );
}
