import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { itemsOf } from '@/lib/core/pages';
import { useConversations } from '@/lib/features/chat/conversations';
import { ConversationList, LIST_PANE } from './ConversationList';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const hasChats = itemsOf(useConversations().data).length > 0;
  const twoPanes = useIsWide() && hasChats;

  return (
    <Screen title={t('common:tab.chats')} width="full">
      <View className="flex-1 flex-row">
        <View className={twoPanes ? LIST_PANE : 'flex-1'}>
          <ConversationList />
        </View>
        {twoPanes && (
          <View className="flex-1">
            <EmptyState icon="chatbubbles-outline" title={t('list.choose')} text={t('list.chooseText')} />
          </View>
        )}
      </View>
    </Screen>
  );
}
