import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InterviewFact } from '@/components/chat/interview/InterviewFact';
import { Fact } from '@/components/shared/content/Fact';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { stageOf } from '@/domain/application-stage';
import { jobPath } from '@/domain/screen-paths';
import type { OwnApplication } from '@/domain/types/application';
import { useFormat } from '@/lib/translations/format';
import { ApplicationFrame } from './ApplicationFrame';
import { useChatButton } from './use-chat-button';

const LOOKS = {
  paused: { icon: 'pause-circle-outline' },
  matched: { icon: 'sparkles-outline', color: 'success' },
  hired: { icon: 'sparkles-outline', color: 'success' },
  ended: { icon: 'information-circle-outline' },
  interview_cancelled: { icon: 'alert-circle', color: 'danger-ink' },
  declined: { icon: 'information-circle-outline' },
  closed: { icon: 'information-circle-outline' },
  withdrawn: { icon: 'information-circle-outline' },
} as const;

function Progress({ application }: { application: OwnApplication }): ReactElement | null {
  const { t } = useTranslation(['applications', 'common']);
  const { ago } = useFormat();
  const { seenAt, declineReason } = application;
  const stage = stageOf(application);
  if (stage === 'interview') return null;
  if (stage === 'closed' && declineReason) return <Fact icon="chatbox-outline" text={t('filled')} />;
  if (declineReason) return <Fact icon="chatbox-outline" text={t(`common:declineReason.${declineReason}`)} />;
  if (stage !== 'pending') return <Fact {...LOOKS[stage]} text={t(`stage.${stage}`)} />;
  if (!seenAt) return <Fact icon="eye-off-outline" text={t('notSeen')} />;
  return <Fact icon="eye-outline" color="action-ink" text={t('seen', { ago: ago(seenAt) })} />;
}

interface Props {
  application: OwnApplication;
  isNews: boolean;
  onWithdraw: () => void;
}

export function ApplicationCard({ application, isNews, onWithdraw }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { jobId, jobTitle: title, jobViewable, status } = application;
  const chat = useChatButton(application);
  const named = (action: string): ButtonProps => ({
    compact: true,
    label: action,
    'aria-label': t('actionFor', { action, title }),
  });
  const pending = status === 'pending';

  return (
    <ApplicationFrame
      title={title}
      companyName={application.companyId ? application.companyName : t('common:deletedUser')}
      logoUrl={application.logoUrl}
      status={stageOf(application)}
      appliedAt={application.createdAt}
      isNews={isNews}
    >
      <Progress application={application} />
      {application.interviewAt && <InterviewFact time={application.interviewAt} />}
      {(jobViewable || pending || chat) && (
        <View className="mt-auto border-t border-hairline pt-3">
          <ButtonRow>
            {jobViewable && <Button {...named(t('viewJob'))} variant="tinted" href={jobPath(jobId)} />}
            {pending && (
              <Button {...named(t('withdraw.action'))} variant="tinted" tone="neutral" onPress={onWithdraw} />
            )}
            {chat && <Button {...chat} {...named(chat.label)} />}
          </ButtonRow>
        </View>
      )}
    </ApplicationFrame>
  );
}
