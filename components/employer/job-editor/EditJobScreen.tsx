import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pick } from '@/domain/objects';
import type { JobInput } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { useResumedChanges } from '@/lib/features/drafts/use-form-draft';
import { changedFields } from '@/lib/features/jobs/job-changes';
import { jobInput } from '@/lib/features/jobs/job-input';
import { useChangeJob } from '@/lib/features/jobs/postings';
import type { JobDraft } from '@/stores/job-drafts';
import { EditorScreen } from './EditorScreen';
import { useJobForm } from './job-form';
import { JobEditor } from './JobEditor';
import { useEditing } from './use-editing';
import { WithDraft } from './WithDraft';
import { WithPosting } from './WithPosting';

function SavedJob({ job, resumed }: { job: JobPosting; resumed?: JobDraft }): ReactElement {
  const changing = useChangeJob();
  const stored = jobInput(job);
  // What another device changes meanwhile flows into the fields that were not touched here.
  const form = useJobForm({ values: stored, resetOptions: { keepDirtyValues: true } });
  useResumedChanges(form, resumed);
  const editing = useEditing({ form, origin: { kind: 'edit', jobId: job.id }, base: stored, resumed });

  const save = (input: JobInput): Promise<JobPosting> =>
    changing.mutateAsync({ id: job.id, body: pick(input, changedFields(stored, input)) });

  return <JobEditor editing={editing} saved={job} onSave={save} />;
}

export function EditJobScreen(): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorScreen title={t('title.edit')}>
      <WithPosting id={id}>
        {(job) => (
          <WithDraft kind="edit" jobId={job.id}>
            {(draft) => <SavedJob job={job} resumed={draft} />}
          </WithDraft>
        )}
      </WithPosting>
    </EditorScreen>
  );
}
