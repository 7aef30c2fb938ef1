import { getTableColumns, sql } from 'drizzle-orm';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { subquery } from '@/server/db/sql';
import { isOwnConversation } from './conversations';

export type LockedConversation = typeof conversations.$inferSelect & { jobTitle: string };

/** Lines up sending, reading and ending. Gives no row if the user is no party to the conversation. */
export function lockConversation(db: Db, user: Actor, id: string): Promise<LockedConversation[]> {
  return db
    .select({
      ...getTableColumns(conversations),
      jobTitle: subquery<string>(
        sql`select ${jobs.title} from ${jobs} where ${jobs.id} = ${conversations.jobId}`,
      ),
    })
    .from(conversations)
    .where(isOwnConversation(user, id))
    .for('no key update');
}
