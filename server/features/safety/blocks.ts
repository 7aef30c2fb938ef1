import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Subject } from '@/domain/schemas/safety';
import type { Block } from '@/domain/types/account';
import type { Page } from '@/domain/types/list';
import { DELETED_USER } from '@/domain/vocabulary';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { blocks } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { lockCaller } from '@/server/features/account/lock-users';
import { breakOff } from '@/server/features/applications/endings';
import type { Transaction } from '@/server/transaction';
import { isBetween, pairOf } from './pair';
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
      .where(and(eq(blocks.blockerId, user.id), which))
      .orderBy(...newestFirst.order)
      .limit(newestFirst.limit),
  );
}

export function listBlocks(db: Db, user: Actor, cursor?: string): Promise<Page<Block>> {
  return findBlocks(db, user, newestFirst.after(cursor));
}

function refreshLists({ emit }: Transaction, blocker: Actor): void {
  emit([blocker.id], 'data:stale', { topic: 'jobs' });
  emit([blocker.id], 'data:stale', { topic: 'applications' });
}

function nameOf(userId: string): SQL<string> {
  return sql`coalesce(
    (select ${companies.name} from ${companies} where ${companies.ownerUserId} = ${userId}),
    (select ${seekerProfiles.firstName} from ${seekerProfiles} where ${seekerProfiles.userId} = ${userId}),
    ${DELETED_USER})`;
}

/** The other side sees what it would see anyway: an ended chat, a withdrawal or a refusal. */
export async function block(tx: Transaction, user: Actor, subject: Subject): Promise<Block> {
  const { db, now } = tx;
  const targetId = await targetOf(db, user, subject);
  await lockCaller(tx, user.id, targetId);

  const pair = pairOf(user, targetId);
  await db
    .insert(blocks)
    .values({ ...pair, blockerId: user.id, name: nameOf(targetId), createdAt: now })
    .onConflictDoNothing();
  await breakOff(tx, user, 'block', targetId);
  refreshLists(tx, user);
  return only((await findBlocks(db, user, isBetween(blocks, pair))).items);
}

export async function unblock(tx: Transaction, user: Actor, id: string): Promise<void> {
  orForbidden(
    await tx.db
      .delete(blocks)
      .where(and(eq(blocks.id, id), eq(blocks.blockerId, user.id)))
      .returning(),
  );
  refreshLists(tx, user);
}
