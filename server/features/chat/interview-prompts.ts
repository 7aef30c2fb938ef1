import { and, eq, lte } from 'drizzle-orm';
import { ROLES } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { conversations } from '@/server/db/schema/chat';
import { type Notice, notify } from '@/server/features/notifications/notify';
import { transact } from '@/server/transaction';
import { noticeInChat } from './append-message';
import { hasInterviewAhead, nextPromptAt } from './interview';
import { type ConversationRow, conversationRowFields } from './lock-conversation';

function promptsOf(chat: ConversationRow, now: string): Notice[] {
  if (hasInterviewAhead(chat, now))
    return ROLES.map((side) => noticeInChat(chat, side, 'interview_reminder'));
  const isOver = nextPromptAt(chat.interviewAt, now) === null;
  return isOver && !chat.hired ? [noticeInChat(chat, 'employer', 'interview_outcome')] : [];
}

/** Reminds both sides the day before an interview, and asks the employer afterwards how it went. */
export async function promptAboutInterviews(ctx: Context): Promise<void> {
  const isDue = lte(conversations.interviewPromptAt, ctx.clock().toISOString());
  for (const { id } of await ctx.db.select({ id: conversations.id }).from(conversations).where(isDue)) {
    await transact(ctx, async (tx) => {
      const which = and(eq(conversations.id, id), isDue);
      const [chat] = await tx.db
        .select(conversationRowFields)
        .from(conversations)
        .where(which)
        .for('no key update');
      if (!chat) return;
      await tx.db
        .update(conversations)
        .set({ interviewPromptAt: nextPromptAt(chat.interviewAt, tx.now) })
        .where(which);
      await notify(tx, promptsOf(chat, tx.now));
    });
  }
}
