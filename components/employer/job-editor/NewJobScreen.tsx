import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyOf, NEW_JOB } from '@/lib/features/jobs/job-input';
import { EditorScreen } from './EditorScreen';
import { UnsavedJob } from './UnsavedJob';
import { WithDraft } from './WithDraft';
import { WithPosting } from './WithPosting';

export function NewJobScreen(): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { copyOf: jobId } = useLocalSearchParams<{ copyOf?: string }>();
  const origin = { kind: jobId ? 'copy' : 'new', jobId } as const;

  return (
    <EditorScreen title={t(`title.${origin.kind}`)}>
      <WithDraft {...origin}>
        {(draft) =>
          jobId && !draft ? (
            <WithPosting id={jobId}>
              {(job) => <UnsavedJob origin={origin} start={copyOf(job)} />}
            </WithPosting>
          ) : (
            <UnsavedJob origin={origin} start={NEW_JOB} resumed={draft} />
          )
        }
      </WithDraft>
    </EditorScreen>
  );
}
