import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Notice } from '@/components/shared/states/Notice';
import { showFailure, showToast } from '@/lib/device/toast';
import { useCloseAsFilled } from '@/lib/features/applications/overview';
import { usePosting } from '@/lib/features/jobs/postings';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { StepBar } from './StepBar';

interface OfferProps {
  title: string;
  text: string;
  action: { label: string; busy?: boolean; onPress: () => void };
  children?: ReactNode;
}

function Offer({ title, text, action, children }: OfferProps): ReactElement {
  return (
    <StepBar icon="sparkles" tone="success" title={title} text={text}>
      <Button compact className="grow" variant="tinted" {...action} />
      {children}
    </StepBar>
  );
}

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
    <Offer
      title={t('pause.title')}
      text={t('pause.text')}
      action={{ label: t('pause.action'), busy: change.isPending, onPress: pause }}
    />
  );
}

export function CloseJobOffer({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation(['interview', 'applications']);
  const { data: job, isError } = usePosting(jobId);
  const closing = useCloseAsFilled(jobId);
  const [asking, setAsking] = useState(false);
  if (!job || isError || job.status === 'closed' || closing.isSuccess) return null;

  return (
    <Offer
      title={t('filled.title')}
      text={t('filled.offer')}
      action={{ label: t('filled.action'), onPress: () => setAsking(true) }}
    >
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
    </Offer>
  );
}
