import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PagedList } from '@/components/shared/states/PagedList';
import { useSession } from '@/lib/core/session';
import { useConversations } from '@/lib/features/chat/conversations';
import { CHAT_LIST, useInView } from '@/lib/features/chat/in-view';
import { ConversationRow } from './ConversationRow';

const WHERE_MATCHES_BEGIN = { seeker: '/seeker/discover', employer: '/employer/applicants' };

/** The list's column on a wide screen. */
export const LIST_PANE = 'w-[340px] border-e border-hairline bg-surface';

export function ConversationList({ openId }: { openId?: string }): ReactElement {
  const { t } = useTranslation('chat');
  const { role } = useSession();
  useInView(CHAT_LIST);
  return (
    <PagedList
      layout="rows"
      query={useConversations()}
      keyOf={({ id }) => id}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          selected={openId ? conversation.id === openId : undefined}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('list.empty')}
          text={t(`list.emptyText.${role}`)}
          action={{ label: t(`list.emptyAction.${role}`), href: WHERE_MATCHES_BEGIN[role] }}
        />
      }
    />
  );
}
