import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CounterpartAvatar } from '@/components/chat/CounterpartAvatar';
import { Headline } from '@/components/shared/content/Headline';
import { Button } from '@/components/shared/controls/Button';
import { Notice } from '@/components/shared/states/Notice';
import { type Loadable, QueryState } from '@/components/shared/states/QueryState';
import type { Conversation, MessagePage } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import type { useLoadOlderMessages } from '@/lib/features/chat/messages';
import { SkeletonBubbles } from './SkeletonBubbles';

interface ThreadStartProps {
  conversation: Conversation;
  history: Loadable<MessagePage>;
  older: ReturnType<typeof useLoadOlderMessages>;
}

function Earlier({ older }: ThreadStartProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="items-center gap-2 p-4">
      {older.isError && <Notice kind="error" text={t('start.notLoaded')} />}
      <Button
        compact
        variant="link"
        label={t('start.earlier')}
        busy={older.isPending}
        onPress={older.mutate}
      />
    </View>
  );
}

function Beginning({ conversation }: ThreadStartProps): ReactElement {
  const { t } = useTranslation('chat');
  const { role } = useSession();
  return (
    <View className="w-full max-w-md gap-4 self-center px-4 pt-6">
      <View className="items-center gap-3">
        <CounterpartAvatar counterpart={conversation.counterpart} size={64} />
        <Headline
          title={t(conversation.active ? 'start.title' : 'start.past')}
          text={conversation.jobTitle}
        />
      </View>
      {role === 'seeker' && <Notice kind="warning" icon="shield-checkmark" text={t('start.caution')} />}
    </View>
  );
}

/** What lies above the oldest message on the device. Writing works whatever it shows. */
export function ThreadStart(props: ThreadStartProps): ReactElement {
  return (
    <QueryState query={props.history} skeleton={<SkeletonBubbles />}>
      {({ hasMore }) => (hasMore ? <Earlier {...props} /> : <Beginning {...props} />)}
    </QueryState>
  );
}
