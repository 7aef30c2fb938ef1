import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { JobPosting } from '@/domain/types/job';
import { showFailure, showToast } from '@/lib/device/toast';
import { useChangeJob, useDeleteJob } from '@/lib/features/jobs/postings';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';
import { type Ending, EndJobDialog } from './EndJobDialog';

export function PostingActions({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const { id, title, status, takenDown } = job;
  const [ending, setEnding] = useState<Ending>();
  const changing = useChangeJob();
  const deleting = useDeleteJob(() => showToast('success', t('deleted')));
  const { isPending, error, reset } = ending === 'delete' ? deleting : changing;

  const dismiss = (): void => {
    reset();
    setEnding(undefined);
  };

  const open = (): void =>
    changing.mutate(
      { id, body: { status: 'open' } },
      {
        onSuccess: () => {
          showToast('success', t('nowIs.open'));
          askForNotificationsOnce();
        },
        onError: showFailure,
      },
    );

  const close = (): void =>
    changing.mutate(
      { id, body: { status: 'closed' } },
      {
        onSuccess: () => {
          setEnding(undefined);
          showToast('success', t('nowIs.closed'));
        },
      },
    );

  const named = (label: string): ButtonProps => ({
    label,
    'aria-label': `${label}: ${title}`,
    compact: true,
    variant: 'tinted',
  });

  return (
    <>
      <ButtonRow>
        {!takenDown && <Button {...named(t('common:edit'))} href={`/employer/job/${id}/edit`} />}
        {!takenDown && (
          <Button
            {...named(t(`statusAction.${status}`))}
            tone={status === 'open' ? 'neutral' : 'success'}
            busy={changing.isPending && !ending}
            onPress={status === 'open' ? () => setEnding('close') : open}
          />
        )}
        <Button {...named(t('common:delete'))} tone="danger" onPress={() => setEnding('delete')} />
      </ButtonRow>
      {ending && (
        <EndJobDialog
          job={job}
          ending={ending}
          busy={isPending}
          error={error}
          onConfirm={ending === 'close' ? close : () => deleting.mutate(id)}
          onClose={dismiss}
        />
      )}
    </>
  );
}
