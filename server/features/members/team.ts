import { and, desc, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { StaleTopic } from '@/domain/events';
import type { Member } from '@/domain/types/member';
import { companyOf, orForbidden, teamOf, worksForCompany } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { jobAssignments } from '@/server/db/schema/members';
import { companies } from '@/server/db/schema/profiles';
import { subquery } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';

const isInTeamOf = (employerId: string): SQL =>
  sql`${users.id} = any(${teamOf(companyOf(employerId))}::uuid[])`;

/** The owner first. Empty for an employer without a company. */
export function listTeam(db: Db, employerId: string): Promise<Member[]> {
  const isOwner = sql<boolean>`${users.id} = ${companies.ownerUserId}`;
  return db
    .select({ userId: users.id, email: sql<string>`${users.email}`, isOwner })
    .from(users)
    .innerJoin(companies, worksForCompany(employerId))
    .where(isInTeamOf(employerId))
    .orderBy(desc(isOwner), users.email);
}

/** Has a user and all their colleagues load something again. */
export async function tellTeam(
  { db, emit }: Transaction,
  userId: string,
  ...topics: StaleTopic[]
): Promise<void> {
  const colleagues = (await listTeam(db, userId)).map((member) => member.userId);
  for (const topic of topics) emit([...new Set([userId, ...colleagues])], 'data:stale', { topic });
}

/** Someone who can be given work. The lock makes their removal or suspension wait, or be seen here. */
export async function holdColleague(
  { db }: Transaction,
  employerId: string,
  colleagueId: string,
): Promise<void> {
  const find = () => db.select({ id: users.id }).from(users);
  await find().where(eq(users.id, colleagueId)).for('share');
  orForbidden(
    await find().where(and(eq(users.id, colleagueId), isNull(users.suspendedAt), isInTeamOf(employerId))),
  );
}

/** Who gets a job's pushes and mails. */
export function responsibleFor(jobId: SQLWrapper, companyId: SQLWrapper): SQL<string> {
  return subquery(sql`coalesce(
    (select assigned.user_id from ${jobAssignments} assigned where assigned.job_id = ${jobId}),
    (select firm.owner_user_id from ${companies} firm where firm.id = ${companyId}))`);
}
