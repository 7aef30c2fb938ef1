import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { JobPosting } from '@/domain/types/job';
import type { JobStatus } from '@/domain/vocabulary';
import { showFailure, showToast } from '@/lib/device/toast';
import { jobState } from '@/domain/job-state';
import { useChangeJob } from '@/lib/features/jobs/postings';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';
import { cardAction } from './card-action';
import { EndJobDialog } from './EndJobDialog';

export function PostingActions({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const { id, title } = job;
  const state = jobState(job);
  const [askingToClose, setAskingToClose] = useState(false);
  const { mutate, isPending, error, reset } = useChangeJob();

  const setStatus = (status: JobStatus): void =>
    mutate(
      { id, body: { status } },
      {
        onSuccess: (changed) => {
          setAskingToClose(false);
          showToast('success', t(`nowIs.${jobState(changed)}`));
          if (status === 'open') askForNotificationsOnce();
        },
        onError: askingToClose ? undefined : showFailure,
      },
    );

  const askToClose = (): void => {
    reset();
    setAskingToClose(true);
  };

  return (
    <>
      <ButtonRow>
        <Button {...cardAction(t('common:edit'), title)} href={`/employer/job/${id}/edit`} />
        <Button
          {...cardAction(t(`stateAction.${state}`), title)}
          tone={state === 'open' ? 'neutral' : 'success'}
          busy={isPending && !askingToClose}
          onPress={() => setStatus(state === 'open' ? 'draft' : 'open')}
        />
        {(state === 'open' || state === 'paused') && (
          <Button {...cardAction(t('closeAction'), title)} tone="warning" onPress={askToClose} />
        )}
      </ButtonRow>
      {askingToClose && (
        <EndJobDialog
          job={job}
          ending="close"
          busy={isPending}
          error={error}
          onConfirm={() => setStatus('closed')}
          onPause={() => setStatus('draft')}
          onClose={() => setAskingToClose(false)}
        />
      )}
    </>
  );
}
