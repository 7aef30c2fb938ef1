import { and, asc, desc, eq, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { JobSort, JobState } from '@/domain/job-state';
import type { JobsQuery } from '@/domain/schemas/job-list';
import type { JobPosting } from '@/domain/types/job';
import type { Page } from '@/domain/types/list';
import { ownsJob } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { jobs } from '@/server/db/schema/jobs';
import { postingFields } from './postings';

const newestFirst = keyset(jobs.createdAt, jobs.id);

/** Makes one spelling of "Küche", "KUECHE" and "kuche", whatever the database's locale. */
function folded(text: SQLWrapper): SQL {
  const plain = sql`translate(lower(${text}), 'ÄÖÜäöüÉéÈè', 'aouaoueeee')`;
  return sql`replace(replace(replace(replace(${plain}, 'ae', 'a'), 'oe', 'o'), 'ue', 'u'), 'ß', 'ss')`;
}

const searchedText = folded(
  sql`concat_ws(' ', ${jobs.title}, ${jobs.branch}, ${jobs.address}, ${jobs.placeLabel}, ${jobs.reference})`,
);

const IN_STATE: Record<JobState, SQL | undefined> = {
  open: eq(jobs.status, 'open'),
  paused: and(eq(jobs.status, 'draft'), jobs.wasPublished),
  draft: and(eq(jobs.status, 'draft'), not(jobs.wasPublished)),
  closed: eq(jobs.status, 'closed'),
};

const ORDERS: Record<Exclude<JobSort, 'newest'>, SQL> = {
  oldest: asc(jobs.createdAt),
  title: asc(folded(jobs.title)),
  waiting: desc(postingFields.waitingApplicants),
};

export async function listPostings(
  db: Db,
  employerId: string,
  { search, state, sort = 'newest', cursor }: JobsQuery,
): Promise<Page<JobPosting>> {
  const words = search ? search.split(' ') : [];
  const wanted = and(
    ownsJob(employerId),
    state && IN_STATE[state],
    ...words.map((word) => sql`strpos(${searchedText}, ${folded(sql`${word}::text`)}) > 0`),
  );

  if (sort === 'newest') {
    return toPage(
      await db
        .select({ ...postingFields, cursor: newestFirst.cursor })
        .from(jobs)
        .where(and(wanted, newestFirst.after(cursor)))
        .orderBy(...newestFirst.order)
        .limit(newestFirst.limit),
    );
  }

  // A title fits no cursor, and the waiting change between two pages, so these orders page by position.
  const start = Math.max(0, Number.parseInt(cursor ?? '0'));
  const rows = await db
    .select(postingFields)
    .from(jobs)
    .where(wanted)
    .orderBy(ORDERS[sort], ...newestFirst.order)
    .offset(start)
    .limit(newestFirst.limit);
  return toPage(rows.map((row, index) => ({ ...row, cursor: `${start + index + 1}_${row.id}` })));
}
