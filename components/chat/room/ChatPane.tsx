import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatPaneProps } from '@/components/chat/chat-pane-context';
import { CounterpartAvatar } from '@/components/chat/CounterpartAvatar';
import { ChatMenuSheet, NextStep } from '@/components/chat/lazy-parts';
import { useChatWords } from '@/components/chat/use-chat-words';
import { IconButton } from '@/components/shared/controls/IconButton';
import { QueryState } from '@/components/shared/states/QueryState';
import { useConversation } from '@/lib/features/chat/conversations';
import { SkeletonBubbles } from './SkeletonBubbles';
import { Thread } from './Thread';

export function ChatPane({ id, renderHeader, onGone }: ChatPaneProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { nameOf } = useChatWords();
  const [threadTop, setThreadTop] = useState(0);
  const [menuOpen, setMenuOpen] = useState(false);
  const query = useConversation(id);
  const { data: conversation } = query;

  return (
    <View className="flex-1">
      {renderHeader({
        title: conversation ? nameOf(conversation) : t('common:tab.chats'),
        subtitle: conversation?.jobTitle,
        leading: conversation && <CounterpartAvatar counterpart={conversation.counterpart} size={40} />,
        actions: conversation && (
          <IconButton icon="ellipsis-vertical" label={t('menu.open')} onPress={() => setMenuOpen(true)} />
        ),
      })}
      {conversation && <NextStep conversation={conversation} />}
      <View className="flex-1" onLayout={({ nativeEvent }) => setThreadTop(nativeEvent.layout.y)}>
        <QueryState query={query} skeleton={<SkeletonBubbles />}>
          {(loaded) => <Thread conversation={loaded} top={threadTop} />}
        </QueryState>
      </View>
      {menuOpen && conversation && (
        <ChatMenuSheet conversation={conversation} onClose={() => setMenuOpen(false)} onGone={onGone} />
      )}
    </View>
  );
}
