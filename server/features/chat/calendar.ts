import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { stageOfChat } from '@/domain/application-stage';
import { INTERVIEW_MINUTES } from '@/domain/limits';
import { chatPath } from '@/domain/screen-paths';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { conversations, messages } from '@/server/db/schema/chat';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import { readConversation } from './conversations';
import { agreedTime } from './interview';

const TITLE = { de: 'Vorstellungsgespräch', en: 'Interview' };

/** The iCalendar file of an agreed interview. It is in UTC, which every calendar shows in its own zone. */
export async function interviewCalendar(
  { db, config }: Context,
  user: Actor,
  messageId: string,
): Promise<string> {
  const { conversationId, interview, replaced } = orForbidden(
    await db
      .select({
        conversationId: conversations.id,
        interview: messages.interview,
        replaced: sql<boolean>`(${messages.interview} ->> 'time')::timestamptz <> ${agreedTime}`,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(eq(messages.id, messageId)),
  );
  const chat = await readConversation(db, user, conversationId);
  if (interview?.step !== 'choice') throw new Refusal('forbidden');

  const { locale } = await readAccount(db, user.id);
  const cancelled = replaced || stageOfChat(chat) === 'interview_cancelled';
  const calendar = new ICalCalendar({ prodId: { company: 'Kannwas', product: 'Kannwas' } });
  calendar.createEvent({
    id: `${messageId}@${new URL(config.publicUrl).hostname}`,
    // A calendar replaces an event that it has only by one with a higher number.
    sequence: cancelled ? 1 : 0,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: `${TITLE[locale]}: ${chat.counterpart.name}`,
    description: chat.jobTitle,
    location: interview.place,
    url: config.publicUrl + chatPath(conversationId),
    start: new Date(interview.time),
    end: addMinutes(interview.time, INTERVIEW_MINUTES),
  });
  return `${calendar.toString()}\r\n`;
}
