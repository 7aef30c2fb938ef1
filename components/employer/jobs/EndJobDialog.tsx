import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Notice } from '@/components/shared/states/Notice';
import type { JobPosting } from '@/domain/types/job';

const LOOKS = {
  close: { icon: 'lock-closed-outline', tone: 'warning' },
  delete: { icon: 'trash-outline', tone: 'danger' },
} as const;

export type Ending = keyof typeof LOOKS;

interface EndJobDialogProps {
  jobs: JobPosting[];
  ending: Ending;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  /** Offered for an open job whose applications would end. */
  onPause?: () => void;
  onClose: () => void;
}

export function EndJobDialog({
  jobs,
  ending,
  onConfirm,
  onPause,
  ...dialog
}: EndJobDialogProps): ReactElement {
  const { t } = useTranslation('myJobs');
  const about = { count: jobs.length, title: jobs[0]?.title ?? '' };
  const waiting = jobs.reduce((sum, job) => sum + job.waitingApplicants, 0);
  return (
    <Dialog
      visible
      title={t(`${ending}.title`, about)}
      text={t(`${ending}.text`, about)}
      confirm={{ label: t(`${ending}.confirm`, about), onPress: onConfirm }}
      {...LOOKS[ending]}
      {...dialog}
    >
      {waiting > 0 && (
        <Notice kind="warning" icon="people" text={t('willBeTold', { count: waiting })}>
          {onPause && jobs.some(({ status }) => status === 'open') && (
            <Button
              compact
              variant="secondary"
              icon="pause"
              label={t('pauseInstead')}
              disabled={dialog.busy}
              onPress={onPause}
            />
          )}
        </Notice>
      )}
    </Dialog>
  );
}
