import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Role } from '@/domain/vocabulary';
import { users } from '@/server/db/schema/accounts';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { members } from '@/server/db/schema/members';
import { companies } from '@/server/db/schema/profiles';
import { blocks } from '@/server/db/schema/safety';
import { subquery } from '@/server/db/sql';
import { Refusal } from '@/server/errors';

// Who may reach which row, as conditions for the queries behind both REST and sockets. A row that fails its
// condition is never loaded, so an unknown id and a forbidden one look alike.

type UserId = string | SQLWrapper;

export function orForbidden<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('forbidden');
  return row;
}

/** The company that an employer owns or is a member of. Both reach all of its jobs and applicants. */
export function companyOf(employerId: UserId): SQL {
  return subquery(sql`select own.id from ${companies} own where own.owner_user_id = ${employerId}
    union all select joined.company_id from ${members} joined where joined.user_id = ${employerId} limit 1`);
}

export function worksForCompany(employerId: UserId): SQL {
  return eq(companies.id, companyOf(employerId));
}

/** Only the owner edits a company, manages its members and hands it over. */
export function ownsCompany(employerId: UserId): SQL {
  return eq(companies.ownerUserId, employerId);
}

/** The ids of a company's owner and members. */
export function teamOf(companyId: UserId): SQL<string[]> {
  return subquery(sql`array(select own.owner_user_id from ${companies} own where own.id = ${companyId}
    union all select joined.user_id from ${members} joined where joined.company_id = ${companyId})`);
}

/** True for this user and, if they work for a company, for all their colleagues. */
export function isSelfOrColleague(candidate: SQLWrapper, userId: UserId): SQL {
  return sql`${candidate} = any(${teamOf(companyOf(userId))} || ${userId}::uuid)`;
}

/** In a block, the owner stands for the whole company. Anyone without a company stands for themselves. */
export function blockPartyOf(userId: UserId): SQL<string> {
  return subquery(sql`coalesce(
    (select firm.owner_user_id from ${companies} firm where firm.id = ${companyOf(userId)}), ${userId})`);
}

export function ownsJob(employerId: UserId): SQL {
  return sql`(${jobs.companyId} = ${companyOf(employerId)} and ${jobs.deletedAt} is null)`;
}

function jobIsOutside(someBlocks: SQL): SQL {
  return sql`${jobs.companyId} <> all (array(
    select ${companies.id} from ${blocks} join ${companies} on ${companies.ownerUserId} = ${blocks.employerUserId}
    where ${someBlocks}))`;
}

/** A block hides a company's jobs from a seeker, whichever of the two made it. */
export function jobIsOpenTo(seekerId: UserId): SQL<boolean> {
  return sql`(${jobs.status} = 'open' and not ${jobs.suspended} and ${jobIsOutside(eq(blocks.seekerId, seekerId))})`;
}

/** Also while it is paused or closed. Only the seeker's own block hides it, since the company's must not show. */
export function jobIsReadableByApplicant(seekerId: UserId): SQL<boolean> {
  return sql`(${jobs.deletedAt} is null and not ${jobs.takenDown} and not ${jobs.suspended}
    and ${jobIsOutside(eq(blocks.blockerId, seekerId))})`;
}

/** Also once its company has paused, closed or deleted it, so that the seeker learns of that. */
export function jobStaysSavedFor(seekerId: UserId): SQL {
  // A suspension does not mark the jobs that were deleted before it.
  const hasOwnerInGoodStanding = sql`exists (select from ${companies} firm join ${users} on ${users.id} = firm.owner_user_id
    where firm.id = ${jobs.companyId} and ${users.suspendedAt} is null)`;
  return sql`(not ${jobs.takenDown} and ${hasOwnerInGoodStanding} and ${jobIsOutside(eq(blocks.seekerId, seekerId))})`;
}

function hasApplicationOf(seekerId: UserId): SQL {
  return sql`exists (select from ${applications}
    where ${applications.jobId} = ${jobs.id} and ${applications.seekerId} = ${seekerId})`;
}

export function jobIsReadableBy(seekerId: UserId): SQL {
  return sql`(${jobIsOpenTo(seekerId)} or ${jobIsReadableByApplicant(seekerId)} and ${hasApplicationOf(seekerId)})`;
}

/** What a seeker may report or block. It ignores blocks, so that the answer gives none away. */
export function jobIsKnownTo(seekerId: UserId): SQL {
  return sql`(${jobs.status} <> 'draft' and ${jobs.deletedAt} is null or ${hasApplicationOf(seekerId)})`;
}

export function isPartyToApplication({ id, role }: { id: UserId; role: Role }): SQL {
  return role === 'seeker' ? eq(applications.seekerId, id) : eq(applications.companyId, companyOf(id));
}

export function isListedApplicantOf(employerId: UserId): SQL {
  return sql`(${applications.status} <> 'withdrawn' and ${applications.seekerId} <> all (array(
    select ${blocks.seekerId} from ${blocks} where ${blocks.blockerId} = ${blockPartyOf(employerId)})))`;
}

/** An application shows its seeker's profile to the employer while it is pending or its chat is active. */
export const applicationShowsProfile = sql<boolean>`(${applications.status} = 'pending' or coalesce(
  (select ${conversations.active} from ${conversations} where ${conversations.applicationId} = ${applications.id}), false))`;

/** A chat has two parties. Colleagues, the owner among them, reach it only once it is handed to them. */
export function isPartyToConversation({ id, role }: { id: UserId; role: Role }): SQL {
  return eq(role === 'seeker' ? conversations.seekerId : conversations.employerUserId, id);
}

/** The chats that end with a seeker or with a whole company. */
export function isOnSideOfConversation(user: { id: UserId; role: Role }): SQL {
  if (user.role === 'seeker') return isPartyToConversation(user);
  return isSelfOrColleague(conversations.employerUserId, user.id);
}

/** Whom a user may report or block: the other side of a chat, ended or not, or of an application that they can see. */
export function userIsKnownTo({ id, role }: { id: UserId; role: Role }): SQL {
  const [seekerId, employerId] = role === 'seeker' ? [id, users.id] : [users.id, id];
  const isVisible = role === 'seeker' ? sql`true` : sql`${applications.status} <> 'withdrawn'`;
  return sql`(exists (select from ${conversations}
      where ${conversations.seekerId} = ${seekerId} and ${conversations.employerUserId} = ${employerId})
    or exists (select from ${applications}
      where ${applications.seekerId} = ${seekerId} and ${applications.companyId} = ${companyOf(employerId)} and ${isVisible}))`;
}
