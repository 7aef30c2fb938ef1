import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Footer } from '@/components/shared/layout/Footer';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { Tone } from '@/components/shared/theme/tones';
import { type JobState, jobState } from '@/domain/job-state';
import { keysOf } from '@/domain/objects';
import type { JobPosting } from '@/domain/types/job';
import type { JobStatus } from '@/domain/vocabulary';
import { showToast } from '@/lib/device/toast';
import { useChangeJobs } from '@/lib/features/jobs/postings';
import { EndJobDialog } from './EndJobDialog';

type Action = 'pause' | 'reopen' | 'close';

// None takes a draft, so that nothing is published unseen.
const ACTIONS: Record<Action, { from: JobState[]; status: JobStatus; tone: Tone }> = {
  pause: { from: ['open'], status: 'draft', tone: 'neutral' },
  reopen: { from: ['paused', 'closed'], status: 'open', tone: 'success' },
  close: { from: ['open', 'paused'], status: 'closed', tone: 'warning' },
};

export function BulkBar({ jobs, onClear }: { jobs: JobPosting[]; onClear: () => void }): ReactElement {
  const { t } = useTranslation('myJobs');
  const { mutateAsync, isPending, error, variables, reset } = useChangeJobs();
  const [askingToClose, setAskingToClose] = useState(false);

  const jobsFor = (action: Action): JobPosting[] =>
    jobs.filter((job) => !job.takenDown && ACTIONS[action].from.includes(jobState(job)));

  const run = (action: Action): void => {
    const jobIds = jobsFor(action).map(({ id }) => id);
    const finish = (): void => {
      showToast('success', t(`bulk.done.${action}`, { count: jobIds.length }));
      onClear();
    };
    // A failure shows through `error`.
    mutateAsync({ jobIds, status: ACTIONS[action].status }).then(finish, () => undefined);
  };

  const start = (action: Action): void => {
    if (isPending) return;
    reset();
    if (action === 'close') setAskingToClose(true);
    else run(action);
  };

  return (
    <Footer>
      {!askingToClose && <ErrorNotice error={error} />}
      <View className="-ml-2 flex-row flex-wrap items-center gap-2">
        <IconButton icon="close" label={t('bulk.clear')} onPress={onClear} />
        <Text weight="semibold" className="grow">
          {t('bulk.count', { count: jobs.length })}
        </Text>
        {keysOf(ACTIONS)
          .filter((action) => jobsFor(action).length > 0)
          .map((action) => (
            <Button
              key={action}
              variant="tinted"
              tone={ACTIONS[action].tone}
              label={t(`bulk.${action}`, { count: jobsFor(action).length })}
              busy={isPending && variables.status === ACTIONS[action].status}
              onPress={() => start(action)}
            />
          ))}
      </View>
      {askingToClose && (
        <EndJobDialog
          ending="close"
          jobs={jobsFor('close')}
          onConfirm={() => run('close')}
          onPause={() => run('pause')}
          onClose={() => setAskingToClose(false)}
          busy={isPending}
          error={error}
        />
      )}
    </Footer>
  );
}
