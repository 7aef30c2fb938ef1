import { and, eq, sql } from 'drizzle-orm';
import type { OwnApplication } from '@/domain/types/application';
import type { Page } from '@/domain/types/list';
import { jobIsReadableByApplicant } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import type { Transaction } from '@/server/transaction';
import { applicationFields } from './application';
import { shownCompanyName, shownJobTitle, shownLogoUrl } from './stage';

const latestChangeFirst = keyset(applications.updatedAt, applications.id);

export async function listOwnApplications(
  db: Db,
  seekerId: string,
  cursor?: string,
): Promise<Page<OwnApplication>> {
  return toPage(
    await db
      .select({
        ...applicationFields,
        score: applications.score,
        hasNews: applications.hasNews,
        jobTitle: shownJobTitle,
        jobViewable: jobIsReadableByApplicant(seekerId),
        companyName: shownCompanyName,
        logoUrl: shownLogoUrl,
        cursor: latestChangeFirst.cursor,
      })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .leftJoin(companies, eq(companies.id, applications.companyId))
      .where(and(eq(applications.seekerId, seekerId), latestChangeFirst.after(cursor)))
      .orderBy(...latestChangeFirst.order)
      .limit(latestChangeFirst.limit),
  );
}

export async function markNewsSeen({ db, emit }: Transaction, seekerId: string): Promise<void> {
  const { rowCount } = await db
    .update(applications)
    .set({ hasNews: false })
    .where(and(eq(applications.seekerId, seekerId), sql`${applications.hasNews}`));
  if (rowCount) emit([seekerId], 'data:stale', { topic: 'applications' });
}
