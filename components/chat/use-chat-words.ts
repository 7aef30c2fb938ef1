import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import type { ChatEntry } from '@/lib/features/chat/timeline';

interface ChatWords {
  nameOf: (conversation: Conversation) => string;
  textOf: (message: Pick<ChatEntry, 'body' | 'erased' | 'interview' | 'event' | 'sentence'>) => string;
}

/** What a user did not write themselves is worded in the reader's language. */
export function useChatWords(): ChatWords {
  const { t } = useTranslation(['common', 'interview', 'chat', 'sentences']);
  const { role } = useSession();
  return {
    nameOf: ({ counterpart }) => (counterpart.deleted ? t('deletedUser') : counterpart.name),
    textOf: ({ body, erased, interview, event, sentence }) => {
      if (event) return t(`chat:event.${event}.${role}`);
      if (erased) return t('deletedUser');
      if (sentence) return t(`sentences:say.${sentence}`, { defaultValue: body });
      return interview ? t(`interview:step.${interview.step}`) : body;
    },
  };
}
