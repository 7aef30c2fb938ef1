import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import { PAGE_SIZE } from '@/domain/limits';
import type { MessagesQuery } from '@/domain/schemas/chat';
import type { MessagePage } from '@/domain/types/chat';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { conversations, messages } from '@/server/db/schema/chat';
import { isOwnConversation } from './conversations';

const CATCH_UP_SIZE = 200;

/** The first messages after a `seq`, else the last ones before a `seq` or before the end. */
export async function listMessages(
  db: Db,
  user: Actor,
  conversationId: string,
  { after, before }: MessagesQuery,
): Promise<MessagePage> {
  orForbidden(
    await db
      .select({ id: conversations.id })
      .from(conversations)
      .where(isOwnConversation(user, conversationId)),
  );
  const forwards = after !== undefined;
  const size = forwards ? CATCH_UP_SIZE : PAGE_SIZE;
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        forwards ? gt(messages.seq, after) : undefined,
        before === undefined ? undefined : lt(messages.seq, before),
      ),
    )
    .orderBy(forwards ? asc(messages.seq) : desc(messages.seq))
    .limit(size + 1);
  const items = rows.slice(0, size);
  return { items: forwards ? items : items.reverse(), hasMore: rows.length > size };
}
