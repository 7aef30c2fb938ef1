import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import type { JobPosting } from '@/domain/types/job';
import { showToast } from '@/lib/device/toast';
import { useDeleteJob } from '@/lib/features/jobs/postings';
import { EndJobDialog } from './EndJobDialog';

export function DeleteJobButton({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useDeleteJob(() => showToast('success', t('deleted')));

  const ask = (): void => {
    reset();
    setAsking(true);
  };

  return (
    <>
      <IconButton icon="trash-outline" label={`${t('common:delete')}: ${job.title}`} onPress={ask} />
      {asking && (
        <EndJobDialog
          job={job}
          ending="delete"
          busy={isPending}
          error={error}
          onConfirm={() => mutate(job.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
