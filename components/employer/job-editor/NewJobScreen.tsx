import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { EMPTY_JOB, jobInput } from '@/lib/features/jobs/job-input';
import { useJobDraft } from '@/stores/job-draft';
import { EditorScreen } from './EditorScreen';
import { UnsavedJob } from './UnsavedJob';
import { WithPosting } from './WithPosting';

function ResumedOrEmpty(): ReactElement {
  const { t } = useTranslation(['jobEditor', 'common']);
  const [unfinished, setUnfinished] = useState(() => useJobDraft.getState().job);
  const [asking, setAsking] = useState(unfinished !== null);
  const title = unfinished?.title?.trim() || t('untitled');

  const resume = (): void => setAsking(false);
  const discard = (): void => {
    useJobDraft.setState({ job: null });
    setUnfinished(null);
    setAsking(false);
  };

  return (
    <>
      <UnsavedJob key={unfinished ? 'resumed' : 'empty'} mode="new" start={unfinished ?? EMPTY_JOB} />
      <Dialog
        visible={asking}
        icon="create-outline"
        title={t('resume.title')}
        text={t('resume.text', { title })}
        confirm={{ label: t('resume.confirm'), onPress: resume }}
        cancel={{ label: t('common:discard'), onPress: discard }}
        onClose={resume}
      />
    </>
  );
}

export function NewJobScreen(): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const draftLoaded = useJobDraft(({ loaded }) => loaded);

  if (!copyOf) return <EditorScreen title={t('title.new')}>{draftLoaded && <ResumedOrEmpty />}</EditorScreen>;
  return (
    <EditorScreen title={t('title.copy')}>
      <WithPosting id={copyOf}>
        {(job) => <UnsavedJob key={job.id} mode="copy" start={{ ...jobInput(job), status: 'open' }} />}
      </WithPosting>
    </EditorScreen>
  );
}
