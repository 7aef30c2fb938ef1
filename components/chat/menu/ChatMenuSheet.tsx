import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatWords } from '@/components/chat/use-chat-words';
import { ColleagueSheet } from '@/components/employer/applicants/ColleagueSheet';
import { BlockDialog } from '@/components/safety/BlockDialog';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { jobPath } from '@/domain/screen-paths';
import type { Conversation } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { useHandOver, useRemoveChat } from '@/lib/features/chat/conversations';
import { useHasColleagues } from '@/lib/features/members/members';
import { EndMatchDialog, HireDialog } from './MatchDialogs';
import { SkillsSheet } from './SkillsSheet';

type Question = 'skills' | 'hire' | 'handOver' | 'report' | 'block' | 'end' | 'remove';

interface ChatMenuSheetProps {
  conversation: Conversation;
  onClose: () => void;
  /** The chat was removed or handed over. */
  onGone: () => void;
}

export function ChatMenuSheet({ conversation, onClose, onGone }: ChatMenuSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { role, userId } = useSession();
  const { id, active, hired, removed, counterpart, jobId } = conversation;
  const name = useChatWords().nameOf(conversation);
  const removeChat = useRemoveChat(id);
  const handOver = useHandOver(id);
  const hasColleagues = useHasColleagues();
  const [asking, setAsking] = useState<Question>();
  const ask = (question: Question) => (): void => setAsking(question);
  const about = { subject: { conversationId: id }, name, onClose };
  const hiring = active && role === 'employer';

  const showJob = (): void => {
    onClose();
    router.push(jobPath(jobId));
  };

  const leave = (): void => {
    onClose();
    onGone();
  };

  const handTo = async (colleagueId: string): Promise<void> => {
    await handOver.mutateAsync(colleagueId);
    showToast('success', t('handOver.done'));
    leave();
  };

  // iOS shows a second overlay only from inside the first.
  return (
    <Sheet visible title={t('menu.open')} onClose={onClose}>
      <SettingsCard>
        {active && role === 'seeker' && (
          <SettingsRow icon="briefcase-outline" label={t('menu.job')} onPress={showJob} />
        )}
        {hiring && <SettingsRow icon="person-outline" label={t('menu.skills')} onPress={ask('skills')} />}
        {hiring && !hired && (
          <SettingsRow icon="sparkles-outline" label={t('menu.hire')} onPress={ask('hire')} />
        )}
        {hiring && hasColleagues && (
          <SettingsRow icon="people-outline" label={t('handOver.action')} onPress={ask('handOver')} />
        )}
        <SettingsRow icon="flag-outline" label={t('menu.report')} onPress={ask('report')} />
        {!counterpart.deleted && (
          <SettingsRow icon="ban-outline" label={t('menu.block')} onPress={ask('block')} />
        )}
        {active && (
          <SettingsRow danger icon="close-circle-outline" label={t('end.action')} onPress={ask('end')} />
        )}
        {!active && !removed && (
          <SettingsRow danger icon="trash-outline" label={t('remove.action')} onPress={ask('remove')} />
        )}
      </SettingsCard>
      {asking === 'skills' && <SkillsSheet conversation={conversation} onClose={onClose} />}
      {asking === 'handOver' && (
        <ColleagueSheet
          title={t('handOver.action')}
          text={t('handOver.text', { name })}
          action={t('handOver.confirm')}
          exceptId={userId}
          onChoose={handTo}
          onClose={onClose}
        />
      )}
      <HireDialog visible={asking === 'hire'} conversation={conversation} onClose={onClose} />
      <ReportSheet visible={asking === 'report'} {...about} />
      <BlockDialog visible={asking === 'block'} {...about} />
      <EndMatchDialog visible={asking === 'end'} conversation={conversation} onClose={onClose} />
      <Dialog
        visible={asking === 'remove'}
        icon="trash-outline"
        tone="danger"
        title={t('remove.title')}
        text={t('remove.text')}
        confirm={{
          label: t('remove.confirm'),
          onPress: () => removeChat.mutate(undefined, { onSuccess: leave }),
        }}
        busy={removeChat.isPending}
        error={removeChat.error}
        onClose={onClose}
      />
    </Sheet>
  );
}
