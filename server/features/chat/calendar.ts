import { eq } from 'drizzle-orm';
import { createEvent } from 'ics';
import { chatPath } from '@/domain/screen-paths';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { messages } from '@/server/db/schema/chat';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import { readConversation } from './conversations';

const TITLE = { de: 'Vorstellungsgespräch', en: 'Interview' };
const INTERVIEW_MINUTES = 60;

/** The iCalendar file of an agreed interview. It is in UTC, which every calendar shows in its own zone. */
export async function interviewCalendar(
  { db, config }: Context,
  user: Actor,
  messageId: string,
): Promise<string> {
  const { conversationId, interview } = orForbidden(
    await db.select().from(messages).where(eq(messages.id, messageId)),
  );
  const { counterpart, jobTitle } = await readConversation(db, user, conversationId);
  if (interview?.step !== 'choice') throw new Refusal('forbidden');

  const { locale } = await readAccount(db, user.id);
  const { error, value } = createEvent({
    productId: 'Kannwas',
    uid: `${messageId}@${new URL(config.publicUrl).hostname}`,
    title: `${TITLE[locale]}: ${counterpart.name}`,
    description: jobTitle,
    location: interview.place,
    url: config.publicUrl + chatPath(conversationId),
    start: Date.parse(interview.time),
    startInputType: 'utc',
    duration: { minutes: INTERVIEW_MINUTES },
    status: 'CONFIRMED',
  });
  if (!value) throw error;
  return value;
}
