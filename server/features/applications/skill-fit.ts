import { and, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { skillFitFields } from '@/server/features/discover/score';
import type { Transaction } from '@/server/transaction';

/** Keeps the order of applicants true after a seeker's or a job's skills changed. */
export async function refreshSkillFit({ db }: Pick<Transaction, 'db'>, which: SQL): Promise<void> {
  await db
    .update(applications)
    .set(skillFitFields)
    .from(sql`${jobs}, ${seekerProfiles}`)
    .where(
      and(
        which,
        eq(jobs.id, applications.jobId),
        eq(seekerProfiles.userId, applications.seekerId),
        isNotNull(applications.skillFit),
        or(
          ne(applications.skillFit, skillFitFields.skillFit),
          ne(applications.hasAllRequired, skillFitFields.hasAllRequired),
        ),
      ),
    );
}
