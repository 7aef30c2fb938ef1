import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { chatPath, jobPath } from '@/domain/screen-paths';
import type { OwnApplication } from '@/domain/types/application';
import { useFormat } from '@/lib/translations/format';
import { ApplicationFrame } from './ApplicationFrame';

function Progress({
  application: { status, seenAt, declineReason },
}: {
  application: OwnApplication;
}): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { ago } = useFormat();
  if (status === 'matched') return <Fact icon="sparkles-outline" color="success" text={t('matched')} />;
  if (declineReason) return <Fact icon="chatbox-outline" text={t(`common:declineReason.${declineReason}`)} />;
  if (status !== 'pending') return <Fact icon="information-circle-outline" text={t(status)} />;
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
  const { jobId, jobTitle: title, jobViewable, status, conversationId } = application;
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
      status={status}
      appliedAt={application.createdAt}
      isNews={isNews}
    >
      <Progress application={application} />
      {(jobViewable || pending || conversationId !== null) && (
        <View className="mt-auto border-t border-hairline pt-3">
          <ButtonRow>
            {jobViewable && <Button {...named(t('viewJob'))} variant="tinted" href={jobPath(jobId)} />}
            {pending && (
              <Button {...named(t('withdraw.action'))} variant="tinted" tone="neutral" onPress={onWithdraw} />
            )}
            {conversationId && (
              <Button {...named(t('openChat'))} icon="chatbubble" href={chatPath(conversationId)} />
            )}
          </ButtonRow>
        </View>
      )}
    </ApplicationFrame>
  );
}
