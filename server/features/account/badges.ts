import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Badges } from '@/domain/types/account';
import { isPartyToApplication, isPartyToConversation } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { only } from '@/server/db/sql';
import { isUnseenApplicant } from '@/server/features/applications/application';

const MAX_COUNT = 100;

function cappedSum(amount: SQLWrapper, table: PgTable, which: SQL): SQL {
  return sql`(select least(coalesce(sum(amount), 0), ${MAX_COUNT})::int
    from (select ${amount} as amount from ${table} where ${which} limit ${MAX_COUNT}) counted)`;
}

export async function countBadges(db: Db, user: Actor): Promise<Badges> {
  const unread = conversations[`${user.role}Unread`];
  const isNew = user.role === 'seeker' ? applications.hasNews : isUnseenApplicant;
  const { rows } = await db.execute<Pick<Badges, keyof Badges>>(sql`select
    ${cappedSum(unread, conversations, sql`${isPartyToConversation(user)} and ${unread} > 0`)} as "unreadMessages",
    ${cappedSum(sql`1`, applications, sql`${isPartyToApplication(user)} and ${isNew}`)} as applications`);
  return only(rows);
}
