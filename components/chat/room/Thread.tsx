import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, type RefObject, useId, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { useChatWords } from '@/components/chat/use-chat-words';
import { useBottomInset } from '@/components/shared/layout/use-bottom-inset';
import { stageOfChat } from '@/domain/application-stage';
import type { Conversation, Message } from '@/domain/types/chat';
import { useInView } from '@/lib/features/chat/in-view';
import { useHistory, useLoadOlderMessages } from '@/lib/features/chat/messages';
import { useReading, useUnreadLoaded } from '@/lib/features/chat/reading';
import { useUnsentMessages } from '@/lib/features/chat/sending';
import { type ChatEntry, timeline } from '@/lib/features/chat/timeline';
import { Composer } from './Composer';
import { LIST_PROPS } from './list-props';
import { MessageRow } from './MessageRow';
import { OpeningLines } from './OpeningLines';
import { ScrollAids } from './ScrollAids';
import { ThreadStart } from './ThreadStart';
import { useAnnounceIncoming } from './use-announce-incoming';
import { useThreadView } from './use-thread-view';

disableMaintenanceNotice();

interface Line extends IMessage {
  entry: ChatEntry;
}

const ME = { _id: 'me' };
const THEM = { _id: 'them' };
const NO_MESSAGES: Message[] = [];

function toLine(entry: ChatEntry): Line {
  const user = entry.delivery ? ME : THEM;
  // An own message keeps its row when the server's copy takes the place of the queued one.
  const _id = entry.delivery ? `own:${entry.clientId}` : `${entry.seq}`;
  return { _id, user, text: entry.body, createdAt: entry.time, entry };
}

interface ThreadProps {
  conversation: Conversation;
  /** Its distance from the top of the screen, which the keyboard's offset depends on. */
  top: number;
}

export function Thread({ conversation, top }: ThreadProps): ReactElement {
  const { t } = useTranslation('chat');
  const { id, active, seekerId, employerUserId, counterpart, counterpartReadUpTo } = conversation;
  const stage = stageOfChat(conversation);
  const name = useChatWords().nameOf(conversation);
  const bottom = useBottomInset();
  // A query reports only the fields that have been read, and GiftedChat draws its children late.
  const { data, error, fetchStatus, refetch } = useHistory(id);
  const history = { data, error, fetchStatus, refetch };
  const older = useLoadOlderMessages(id);
  const unsent = useUnsentMessages(id);
  const messages = data?.items ?? NO_MESSAGES;
  const lines = useMemo(
    () =>
      timeline({ seekerId, employerUserId, counterpart, counterpartReadUpTo }, messages, unsent).map(toLine),
    [seekerId, employerUserId, counterpart, counterpartReadUpTo, messages, unsent],
  );
  const inView = useInView(id);
  const list = useRef<FlatList<Line>>(null);
  const unreadLoaded = useUnreadLoaded(conversation, data, older);
  const view = useThreadView(list, {
    conversation,
    messages: unreadLoaded ? messages : undefined,
    rows: lines,
    inView,
  });
  useReading(conversation, messages, view.seenUpTo, inView);
  useAnnounceIncoming(conversation, data?.items, inView);

  const threadId = useId();
  const rowId = ({ _id }: Line): string => `${threadId}${_id}`;

  // Not `renderMessage`: GiftedChat would wrap each row in views that all render again with every message.
  const renderItem = ({ item, index }: { item: Line; index: number }): ReactElement => {
    const above = lines[index + 1];
    return (
      <MessageRow
        {...item.entry}
        rowId={rowId(item)}
        conversationId={id}
        counterpartName={name}
        stage={stage}
        rowKey={item._id}
        onHeight={view.onRowHeight}
        startsNew={view.newFrom !== undefined && item.entry.seq === view.newFrom}
        startsDay={!above || !isSameDay(item.createdAt, above.createdAt)}
        continues={item.user === above?.user}
      />
    );
  };

  // GiftedChat brings its own GestureHandlerRootView. On phones, the root layout has the KeyboardProvider.
  return (
    <GiftedChat<Line>
      messages={lines}
      user={ME}
      messagesContainerRef={list as RefObject<FlatList<Line>>}
      isDayAnimationEnabled={false}
      disableKeyboardProvider={Platform.OS !== 'web'}
      keyboardAvoidingViewProps={{ keyboardVerticalOffset: top - bottom }}
      loadEarlierMessagesProps={{
        isAvailable: data?.hasMore ?? false,
        isInfiniteScrollEnabled: !older.isError,
        isLoading: older.isPending,
        onPress: older.mutate,
      }}
      listProps={{
        ...LIST_PROPS,
        ...view.listProps,
        renderItem,
        role: 'region',
        'aria-label': t('messages'),
        // The flipped list holds the newest row first, which is how a browser would read it out.
        ...(Platform.OS === 'web' && { 'aria-owns': lines.map(rowId).reverse().join(' ') }),
        ListFooterComponent: <ThreadStart conversation={conversation} history={history} older={older} />,
      }}
      renderFooter={() => active && data && lines.length === 0 && <OpeningLines conversationId={id} />}
      renderChatFooter={() => <ScrollAids {...view} />}
      renderInputToolbar={() => (
        <Composer conversationId={id} jobId={conversation.jobId} stage={stage} onSend={view.showLatest} />
      )}
    />
  );
}
