import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConversationList, LIST_PANE } from '@/components/chat/list/ConversationList';
import { useChatWords } from '@/components/chat/use-chat-words';
import { RoleSidebar } from '@/components/navigation/RoleSidebar';
import { goBack } from '@/components/shared/layout/go-back';
import { Header } from '@/components/shared/layout/Header';
import { Screen, ScreenTop } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { useSession } from '@/lib/core/session';
import { useConversation } from '@/lib/features/chat/conversations';
import { ChatPane } from './ChatPane';

// This file is the entry of the chat's chunk, through which Applicants gets the pane.
export { ChatPane };

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const chatsPath = `/${useSession().role}/chats`;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { nameOf } = useChatWords();
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  const { data: conversation } = useConversation(id);

  return (
    <Screen bare title={conversation ? nameOf(conversation) : t('tab.chats')} width="full">
      <View className="flex-1 flex-row">
        {wide && <RoleSidebar selected="chats" />}
        {wide && (
          <View className={LIST_PANE} style={{ paddingTop: top }}>
            <Header level={2} title={t('tab.chats')} />
            <ConversationList openId={id} />
          </View>
        )}
        <ChatPane
          key={id}
          id={id}
          renderHeader={(header) => <ScreenTop {...header} back={wide ? undefined : chatsPath} />}
          onGone={() => goBack(chatsPath)}
        />
      </View>
    </Screen>
  );
}
