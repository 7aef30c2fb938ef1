import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobPosting } from '@/domain/types/job';
import { jobInput } from '@/lib/features/jobs/job-input';
import { useChangeJob } from '@/lib/features/jobs/postings';
import { EditorScreen } from './EditorScreen';
import { useJobForm } from './job-form';
import { JobEditor } from './JobEditor';
import { WithPosting } from './WithPosting';

function SavedJob({ job }: { job: JobPosting }): ReactElement {
  const changing = useChangeJob();
  // What another device changes meanwhile flows into the fields that were not touched here.
  const form = useJobForm({ values: jobInput(job), resetOptions: { keepDirtyValues: true } });
  return (
    <JobEditor
      mode="edit"
      form={form}
      saved={job}
      onSave={(body) => changing.mutateAsync({ id: job.id, body })}
    />
  );
}

export function EditJobScreen(): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorScreen title={t('title.edit')}>
      <WithPosting id={id}>{(job) => <SavedJob key={job.id} job={job} />}</WithPosting>
    </EditorScreen>
  );
}
