import { and, eq, sql } from 'drizzle-orm';
import type { Subject } from '@/domain/schemas/safety';
import { jobIsKnownTo, orForbidden, userIsKnownTo } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { Refusal } from '@/server/errors';
import { readConversation } from '@/server/features/chat/conversations';

/** Once an employer is deleted, only a chat still tells whose job it was. */
async function employerOfJob(db: Db, user: Actor, jobId: string): Promise<string | null> {
  if (user.role !== 'seeker') return null;
  return orForbidden(
    await db
      .select({ id: sql<string | null>`coalesce(${companies.ownerUserId}, ${conversations.employerUserId})` })
      .from(jobs)
      .leftJoin(companies, eq(companies.id, jobs.companyId))
      .leftJoin(conversations, and(eq(conversations.jobId, jobs.id), eq(conversations.seekerId, user.id)))
      .where(and(eq(jobs.id, jobId), jobIsKnownTo(user.id))),
  ).id;
}

async function knownUser(db: Db, user: Actor, id: string): Promise<string> {
  return orForbidden(
    await db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, id), userIsKnownTo(user))),
  ).id;
}

/** The user whom a report or block is about. Each id given must be one that `user` may know, and all must agree. */
export async function targetOf(
  db: Db,
  user: Actor,
  { conversationId, jobId, targetUserId }: Subject,
): Promise<string> {
  const named = new Set<string | null>();
  if (conversationId) named.add((await readConversation(db, user, conversationId)).counterpart.userId);
  if (jobId) named.add(await employerOfJob(db, user, jobId));
  if (targetUserId) named.add(await knownUser(db, user, targetUserId));
  const [targetId] = named;
  if (!targetId || named.size > 1) throw new Refusal('forbidden');
  return targetId;
}
