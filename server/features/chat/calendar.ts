import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, isNotNull } from 'drizzle-orm';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { stageOfChat } from '@/domain/application-stage';
import { INTERVIEW_MINUTES } from '@/domain/limits';
import { chatPath } from '@/domain/screen-paths';
import type { Message } from '@/domain/types/chat';
import { orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { messages } from '@/server/db/schema/chat';
import { readAccount } from '@/server/features/account/account';
import { i18n } from '@/server/i18n';
import { readConversation } from './conversations';

interface Appointment {
  /** The messages in which it was agreed, moved or cancelled. */
  messageIds: string[];
  time: string;
  place: string;
  cancelled: boolean;
}

/** A time that is agreed after the last one has passed is a further interview. Any other step changes the same one. */
function appointmentsIn(steps: Message[]): Appointment[] {
  const appointments: Appointment[] = [];
  for (const { id, interview, sentAt } of steps) {
    if (interview?.step !== 'choice' && interview?.step !== 'cancellation') continue;
    const changed = (appointments.at(-1)?.time ?? sentAt) > sentAt ? appointments.pop() : undefined;
    appointments.push({
      messageIds: [...(changed?.messageIds ?? []), id],
      time: interview.time,
      place: interview.step === 'choice' ? interview.place : (changed?.place ?? ''),
      cancelled: interview.step === 'cancellation',
    });
  }
  return appointments;
}

/** The iCalendar file of the interview that a message is about, as it stands now. It is in UTC, which every calendar shows in its own zone. */
export async function interviewCalendar(
  { db, config }: Context,
  user: Actor,
  messageId: string,
): Promise<string> {
  const { conversationId } = orForbidden(await db.select().from(messages).where(eq(messages.id, messageId)));
  const chat = await readConversation(db, user, conversationId);
  const appointments = appointmentsIn(
    await db
      .select()
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), isNotNull(messages.interview)))
      .orderBy(messages.seq),
  );
  const appointment = orForbidden(appointments.filter(({ messageIds }) => messageIds.includes(messageId)));
  const { messageIds, time, place, cancelled } = appointment;
  const endedWithMatch = appointment === appointments.at(-1) && stageOfChat(chat) === 'interview_cancelled';

  const { locale } = await readAccount(db, user.id);
  const calendar = new ICalCalendar({ prodId: { company: 'Kannwas', product: 'Kannwas' } });
  calendar.createEvent({
    id: `${messageIds[0]}@${new URL(config.publicUrl).hostname}`,
    // A calendar replaces an event that it has only by one with a higher number.
    sequence: messageIds.length - 1 + Number(endedWithMatch),
    status: cancelled || endedWithMatch ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: i18n.getFixedT(locale, 'mail')('calendarTitle', { name: chat.counterpart.name }),
    description: chat.jobTitle,
    location: place,
    url: config.publicUrl + chatPath(conversationId),
    start: new Date(time),
    end: addMinutes(time, INTERVIEW_MINUTES),
  });
  return `${calendar.toString()}\r\n`;
}
