import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { useDraftActions, useDraftsAtOpening } from '@/lib/features/jobs/drafts';
import type { DraftOrigin, JobDraft } from '@/stores/job-drafts';

interface WithDraftProps extends DraftOrigin {
  children: (draft: JobDraft | undefined) => ReactElement;
}

function ResumedOrFresh({
  kind,
  jobId,
  drafts,
  children,
}: WithDraftProps & { drafts: JobDraft[] }): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { draft: chosenId } = useLocalSearchParams<{ draft?: string }>();
  const { discard } = useDraftActions();
  const [draft, setDraft] = useState(() => {
    const fitting = drafts.filter((each) => each.kind === kind && each.jobId === jobId);
    return fitting.find(({ id }) => id === chosenId) ?? fitting[0];
  });
  const [asking, setAsking] = useState(draft !== undefined && draft.id !== chosenId);
  const [title] = useState(draft?.values.title?.trim() || t('untitled'));
  const what = kind === 'edit' ? 'changes' : 'job';

  const resume = (): void => setAsking(false);
  const startAfresh = (): void => {
    if (draft?.kind === 'edit') void discard(draft.id);
    setDraft(undefined);
    setAsking(false);
  };

  return (
    <>
      <Fragment key={draft?.id}>{children(draft)}</Fragment>
      <Dialog
        visible={asking}
        icon="create-outline"
        title={t(`resume.${what}.title`)}
        text={t(`resume.${what}.text`, { title })}
        confirm={{ label: t('resume.confirm'), onPress: resume }}
        cancel={{ label: t(`resume.${what}.afresh`), onPress: startAfresh }}
        onClose={resume}
      />
    </>
  );
}

/** Resumes the draft that the link names, or offers the latest one of this origin. */
export function WithDraft(props: WithDraftProps): ReactElement | null {
  const drafts = useDraftsAtOpening();
  return drafts ? <ResumedOrFresh key={props.jobId} drafts={drafts} {...props} /> : null;
}
