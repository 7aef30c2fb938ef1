import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Notice } from '@/components/shared/states/Notice';
import { showFailure, showToast } from '@/lib/device/toast';
import { useCloseAsFilled } from '@/lib/features/applications/overview';
import { usePosting } from '@/lib/features/jobs/postings';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { StepBar } from './StepBar';

export function PauseProfileOffer(): ReactElement | null {
  const { t } = useTranslation('interview');
  const change = useChangeProfile();
  if (useProfile().paused) return null;

  const pause = (): void =>
    change.mutate(() => ({ paused: true }), {
      onSuccess: () => showToast('success', t('pause.done')),
      onError: showFailure,
    });
  return (
    <StepBar icon="sparkles" tone="success" title={t('pause.title')} text={t('pause.text')}>
      <Button
        compact
        className="grow"
        variant="tinted"
        label={t('pause.action')}
        busy={change.isPending}
        onPress={pause}
      />
    </StepBar>
  );
}

export function CloseJobOffer({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation(['interview', 'applications']);
  const { data: job, isError } = usePosting(jobId);
  const closing = useCloseAsFilled(jobId);
  const [asking, setAsking] = useState(false);
  if (!job || isError || job.status === 'closed' || closing.isSuccess) return null;

  return (
    <StepBar icon="sparkles" tone="success" title={t('filled.title')} text={t('filled.offer')}>
      <Button
        compact
        className="grow"
        variant="tinted"
        label={t('filled.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="lock-closed-outline"
        title={t('filled.title')}
        text={t('filled.text', { title: job.title })}
        confirm={{
          label: t('filled.action'),
          onPress: () =>
            closing.mutate(undefined, { onSuccess: () => showToast('success', t('filled.done')) }),
        }}
        busy={closing.isPending}
        error={closing.error}
        onClose={() => setAsking(false)}
      >
        {job.waitingApplicants > 0 && (
          <Notice
            icon="people"
            text={t('filled.told', { count: job.waitingApplicants, words: t('applications:filled') })}
          />
        )}
      </Dialog>
    </StepBar>
  );
}
