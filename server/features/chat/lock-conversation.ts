import { getTableColumns, sql } from 'drizzle-orm';
import type { Role } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import { type Db, prepared } from '@/server/db/client';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { given, subquery } from '@/server/db/sql';
import { isOwnConversation } from './conversations';

export type ConversationRow = typeof conversations.$inferSelect & { jobTitle: string };

export const conversationRowFields = {
  ...getTableColumns(conversations),
  jobTitle: subquery<string>(
    sql`select ${jobs.title} from ${jobs} where ${jobs.id} = ${conversations.jobId}`,
  ),
};

export function userOnSide({ seekerId, employerUserId }: ConversationRow, side: Role): string {
  return side === 'seeker' ? seekerId : employerUserId;
}

const lockAs = (role: Role) =>
  prepared((db) =>
    db
      .select(conversationRowFields)
      .from(conversations)
      .where(isOwnConversation({ id: given('userId'), role }, given('id')))
      .for('no key update')
      .prepare(`lock_conversation_as_${role}`),
  );

const LOCKS = { seeker: lockAs('seeker'), employer: lockAs('employer') };

/** Lines up sending, reading and ending. Gives no row if the user is no party to the conversation. */
export function lockConversation(db: Db, user: Actor, id: string): Promise<ConversationRow[]> {
  return LOCKS[user.role](db).execute({ id, userId: user.id });
}
