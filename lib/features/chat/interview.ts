import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { MessageInput } from '@/domain/schemas/chat';
import { api } from '@/lib/api/client';
import { useSession } from '@/lib/core/session';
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
        body: i18n.t(`step.${interview.step}`, { ns: 'interview' }),
      }),
  });
}

/** Takes the id of the message in which the time was agreed. */
export function useSaveToCalendar(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (id) => {
      const content = await api('GET /messages/:id/calendar', { id });
      await saveFile({ name: 'interview.ics', type: 'text/calendar', content });
    },
  });
}
