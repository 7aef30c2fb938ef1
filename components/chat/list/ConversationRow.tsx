import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CounterpartAvatar } from '@/components/chat/CounterpartAvatar';
import { InterviewFact, useInterviewWords } from '@/components/chat/interview/InterviewFact';
import { Tick } from '@/components/chat/Tick';
import { useChatWords } from '@/components/chat/use-chat-words';
import { CountBadge } from '@/components/shared/content/CountBadge';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { stageOfChat } from '@/domain/application-stage';
import { chatPath } from '@/domain/screen-paths';
import type { Conversation } from '@/domain/types/chat';
import { useUnsentMessages } from '@/lib/features/chat/sending';
import { timeline } from '@/lib/features/chat/timeline';
import { useFormat } from '@/lib/translations/format';

interface ConversationRowProps {
  conversation: Conversation;
  /** Given only beside an open chat. A press then swaps that chat, and the list stays where it is. */
  selected?: boolean;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  selected,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'interview']);
  const { nameOf, textOf } = useChatWords();
  const format = useFormat();
  const { id, active, counterpart, jobTitle, lastMessage, lastMessageAt, unreadCount } = conversation;
  const stage = stageOfChat(conversation);
  const interviewAt = active ? conversation.interviewAt : null;
  const interviewWords = useInterviewWords();
  const entries = timeline(conversation, lastMessage ? [lastMessage] : [], useUnsentMessages(id));
  const cancelled = stage === 'interview_cancelled';
  const latest = cancelled ? undefined : entries[0];

  const name = nameOf(conversation);
  const emptyText = t(active ? 'list.newMatch' : 'list.noMessages');
  const note = cancelled ? t('interview:cancelled') : emptyText;
  const preview = latest ? textOf(latest) : note;
  const time = format.timestamp(latest?.time ?? lastMessageAt);
  const unread = unreadCount > 0;
  const calmColor = active && !latest ? 'action-ink' : 'muted';
  const label = [
    name,
    unread && t('list.unread', { count: unreadCount }),
    !active && t('list.ended'),
    stage === 'hired' && t('interview:hired'),
    jobTitle,
    interviewAt && interviewWords(interviewAt),
    latest?.delivery ? t('list.own', { text: preview }) : preview,
    latest?.delivery && t(`delivery.${latest.delivery}`),
    time,
  ];

  return (
    <Touchable
      {...(selected === undefined ? { href: chatPath(id) } : { onPress: () => router.setParams({ id }) })}
      aria-label={label.filter(Boolean).join(', ')}
      aria-current={selected}
      className={`flex-row items-center gap-3 border-b border-hairline px-4 py-3 web:-outline-offset-4 ${selected ? 'bg-fill' : 'bg-surface'}`}
    >
      {selected && <View className="absolute inset-y-0 start-0 w-[3px] bg-action" />}
      <CounterpartAvatar counterpart={counterpart} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text weight={unread ? 'bold' : 'semibold'} color={active ? 'ink' : 'muted'} numberOfLines={1}>
            {name}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <View className="flex-row items-center gap-1.5">
          {!active && <Pill label={t('list.ended')} />}
          {stage === 'hired' && <Pill tone="success" label={t('interview:hired')} />}
          <Text variant="small" color="muted" numberOfLines={1}>
            {jobTitle}
          </Text>
        </View>
        {interviewAt && <InterviewFact time={interviewAt} />}
        <View className="flex-row items-center gap-1">
          {latest?.delivery && <Tick delivery={latest.delivery} color="muted" />}
          <Text
            variant="small"
            weight={unread ? 'semibold' : 'regular'}
            color={unread ? 'ink' : calmColor}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <View className="ps-1">
            <Text variant="caption" color="muted">
              {time}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
});
