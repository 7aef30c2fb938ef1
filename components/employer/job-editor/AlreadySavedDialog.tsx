import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { isSameTitle } from '@/domain/open-jobs';
import type { JobPosting } from '@/domain/types/job';

export type SecondSave = 'asAnother' | 'asChange';

export interface SecondSaveQuestion {
  first: JobPosting;
  /** The title that the form holds now. */
  title: string;
  onAnswer: (answer?: SecondSave) => void;
}

/** Only under its own title can the first job be changed, so that its applicants never end up with another job. */
export function AlreadySavedDialog({ first, title, onAnswer }: SecondSaveQuestion): ReactElement {
  const { t } = useTranslation('jobEditor');
  const same = isSameTitle(first.title, title);
  const asAnother = { label: t('alreadySaved.asAnother'), onPress: () => onAnswer('asAnother') };
  const asChange = { label: t('alreadySaved.asChange'), onPress: () => onAnswer('asChange') };
  return (
    <Dialog
      visible
      icon="copy-outline"
      title={t('alreadySaved.title', { title: first.title })}
      text={same ? t('alreadySaved.sameTitle') : t('alreadySaved.otherTitle', { title })}
      confirm={same ? asChange : asAnother}
      cancel={same ? asAnother : undefined}
      onClose={() => onAnswer()}
    />
  );
}
