import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Subject } from '@/domain/schemas/safety';
import type { Block } from '@/domain/types/account';
import type { Page } from '@/domain/types/list';
import { DELETED_USER } from '@/domain/vocabulary';
import { blockPartyOf, orForbidden, worksForCompany } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { blocks } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { lockCaller } from '@/server/features/account/lock-users';
import { breakOff } from '@/server/features/applications/endings';
import { tellTeam } from '@/server/features/members/team';
import type { Transaction } from '@/server/transaction';
import { targetOf } from './subject';

const newestFirst = keyset(blocks.createdAt, blocks.id);

async function findBlocks(db: Db, user: Actor, which: SQL | undefined): Promise<Page<Block>> {
  return toPage(
    await db
      .select({
        id: blocks.id,
        name: blocks.name,
        createdAt: blocks.createdAt,
        cursor: newestFirst.cursor,
      })
      .from(blocks)
      .where(and(eq(blocks.blockerId, blockPartyOf(user.id)), which))
      .orderBy(...newestFirst.order)
      .limit(newestFirst.limit),
  );
}

export function listBlocks(db: Db, user: Actor, cursor?: string): Promise<Page<Block>> {
  return findBlocks(db, user, newestFirst.after(cursor));
}

async function partyOf(db: Db, userId: string): Promise<string> {
  return only((await db.execute<{ id: string }>(sql`select ${blockPartyOf(userId)} as id`)).rows).id;
}

function nameOf(userId: string): SQL<string> {
  return sql`coalesce(
    (select ${companies.name} from ${companies} where ${worksForCompany(userId)}),
    (select ${seekerProfiles.firstName} from ${seekerProfiles} where ${seekerProfiles.userId} = ${userId}),
    ${DELETED_USER})`;
}

/** The other side sees what it would see anyway: an ended chat, a withdrawal or a refusal. */
export async function block(tx: Transaction, user: Actor, subject: Subject): Promise<Block> {
  const { db, now } = tx;
  const targetId = await targetOf(db, user, subject);
  const [seekerId, employerId] = user.role === 'seeker' ? [user.id, targetId] : [targetId, user.id];
  await lockCaller(tx, user.id, targetId, await partyOf(db, employerId));

  // Asked again, since the company may have changed hands until the lock was won.
  const employerUserId = await partyOf(db, employerId);
  await db
    .insert(blocks)
    .values({
      seekerId,
      employerUserId,
      blockerId: blockPartyOf(user.id),
      name: nameOf(targetId),
      createdAt: now,
    })
    .onConflictDoNothing();
  await breakOff(tx, user, 'block', targetId);
  await tellTeam(tx, user.id, 'jobs', 'applications');
  const isBetweenThem = and(eq(blocks.seekerId, seekerId), eq(blocks.employerUserId, employerUserId));
  return only((await findBlocks(db, user, isBetweenThem)).items);
}

export async function unblock(tx: Transaction, user: Actor, id: string): Promise<void> {
  orForbidden(
    await tx.db
      .delete(blocks)
      .where(and(eq(blocks.id, id), eq(blocks.blockerId, blockPartyOf(user.id))))
      .returning(),
  );
  await tellTeam(tx, user.id, 'jobs', 'applications');
}

/** The owner stands for the company in its blocks, so they go with the ownership. */
export async function moveCompanyBlocks(
  { db }: Transaction,
  oldOwnerId: string,
  newOwnerId: string,
): Promise<void> {
  await db.update(blocks).set({ blockerId: newOwnerId }).where(eq(blocks.blockerId, oldOwnerId));
  await db.update(blocks).set({ employerUserId: newOwnerId }).where(eq(blocks.employerUserId, oldOwnerId));
}
