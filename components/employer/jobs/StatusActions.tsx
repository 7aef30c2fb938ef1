import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { JobPosting } from '@/domain/types/job';
import type { JobStatus } from '@/domain/vocabulary';
import { showFailure, showToast } from '@/lib/device/toast';
import { jobState } from '@/domain/job-state';
import { useChangeJob } from '@/lib/features/jobs/postings';
import { useJustPublished } from '@/lib/features/jobs/sharing';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';
import { cardAction } from './card-action';
import { EndJobDialog } from './EndJobDialog';

/** Its child is a button that leads the row. */
export function StatusActions({ job, children }: { job: JobPosting; children?: ReactElement }): ReactElement {
  const { t } = useTranslation('myJobs');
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
          if (state === 'draft') useJustPublished.setState({ jobId: id });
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
        {children}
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
          jobs={[job]}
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
