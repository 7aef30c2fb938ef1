import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/shared/controls/Button';
import { rulesOf, type StageFacts } from '@/domain/application-stage';
import { chatPath } from '@/domain/screen-paths';

/** The way to an application's chat, if it has one. It stands out only while there is a match. */
export function useChatButton(
  application: (StageFacts & { conversationId: string | null }) | null | undefined,
): ButtonProps | undefined {
  const { t } = useTranslation('applications');
  if (!application?.conversationId) return undefined;
  const href = chatPath(application.conversationId);
  return rulesOf(application).ongoing
    ? { href, label: t('openChat'), icon: 'chatbubble' }
    : { href, label: t('readChat'), variant: 'tinted', tone: 'neutral' };
}
