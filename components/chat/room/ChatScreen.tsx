import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CounterpartAvatar } from '@/components/chat/CounterpartAvatar';
import { ConversationList, LIST_PANE } from '@/components/chat/list/ConversationList';
import { useChatWords } from '@/components/chat/use-chat-words';
import { RoleSidebar } from '@/components/navigation/RoleSidebar';
import { Button } from '@/components/shared/controls/Button';
import { goBack } from '@/components/shared/layout/go-back';
import { Header } from '@/components/shared/layout/Header';
import { Screen, ScreenTop } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { QueryState } from '@/components/shared/states/QueryState';
import { useSession } from '@/lib/core/session';
import { useConversation } from '@/lib/features/chat/conversations';
import { ChatMenu } from './ChatMenu';
import { SkeletonBubbles } from './SkeletonBubbles';
import { Thread } from './Thread';

export function ChatScreen(): ReactElement {
  const { role } = useSession();
  const { t } = useTranslation(['common', 'chat']);
  const { id, from } = useLocalSearchParams<{ id: string; from?: 'applicants' }>();
  const { nameOf } = useChatWords();
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  const [threadTop, setThreadTop] = useState(0);
  const query = useConversation(id);
  const { data: conversation } = query;
  const title = conversation ? nameOf(conversation) : t('tab.chats');

  return (
    <Screen bare title={title} width="full">
      <View className="flex-1 flex-row">
        {wide && <RoleSidebar selected="chats" />}
        {wide && (
          <View className={LIST_PANE} style={{ paddingTop: top }}>
            <Header level={2} title={t('tab.chats')} />
            <ConversationList openId={id} />
          </View>
        )}
        <View key={id} className="flex-1">
          <ScreenTop
            title={title}
            subtitle={conversation?.jobTitle}
            back={wide ? undefined : `/${role}/chats`}
            leading={conversation && <CounterpartAvatar counterpart={conversation.counterpart} size={40} />}
            actions={
              <>
                {wide && from === 'applicants' && (
                  <Button
                    compact
                    variant="tinted"
                    icon="arrow-back"
                    label={t('chat:backToApplicants')}
                    onPress={() => goBack('/employer/applicants')}
                  />
                )}
                {conversation && <ChatMenu conversation={conversation} />}
              </>
            }
          />
          <View className="flex-1" onLayout={({ nativeEvent }) => setThreadTop(nativeEvent.layout.y)}>
            <QueryState query={query} skeleton={<SkeletonBubbles />}>
              {(loaded) => <Thread conversation={loaded} top={threadTop} />}
            </QueryState>
          </View>
        </View>
      </View>
    </Screen>
  );
}
