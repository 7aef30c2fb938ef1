import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addMinutes } from 'date-fns/addMinutes';
import { INTERVIEW_MINUTES } from '@/domain/limits';
import type { MessageInput } from '@/domain/schemas/chat';
import { api } from '@/lib/api/client';
import { useSession } from '@/lib/core/session';
import { offerCalendarEvent } from '@/lib/device/calendar';
import { saveFile } from '@/lib/device/save-file';
import { i18n } from '@/lib/translations/i18n';
import { sendMessage } from './sending';

type Step = NonNullable<MessageInput['interview']>;

/** The body names no time or place, since it stays when a deletion erases the step. */
export function useSendInterviewStep(conversationId: string): UseMutationResult<void, Error, Step> {
  const { outbox } = useSession();
  return useMutation({
    mutationFn: (interview) =>
      sendMessage(outbox, {
        conversationId,
        interview,
        body: i18n.t(`step.${interview.step}`, { ns: 'interview', lng: 'de' }),
      }),
  });
}

async function saveCalendarFile(id: string): Promise<void> {
  const content = await api('GET /messages/:id/calendar', { id });
  await saveFile({ name: 'interview.ics', type: 'text/calendar', content });
}

interface AgreedInterview {
  /** The message in which the time was agreed. */
  id: string;
  time: string;
  place?: string;
  counterpartName: string;
}

/** Through the system's dialog, or as a file where there is none. */
export function useSaveToCalendar(): UseMutationResult<void, Error, AgreedInterview> {
  return useMutation({
    mutationFn: async ({ id, time, place = '', counterpartName }) => {
      const offered = await offerCalendarEvent({
        title: i18n.t('calendarTitle', { ns: 'interview', name: counterpartName }),
        startDate: new Date(time),
        endDate: addMinutes(time, INTERVIEW_MINUTES),
        location: place,
      });
      if (!offered) await saveCalendarFile(id);
    },
  });
}

/** The system's dialog only adds events, so a cancellation always comes as a file. Takes the message's id. */
export function useCalendarFile(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: saveCalendarFile });
}
