import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import type { ReferencedJob } from '@/domain/types/upload';
import { useCloseJobs } from '@/lib/features/uploads/requests';

/** Closing is only offered: a company may upload one file for each branch. */
export function GoneJobs({ jobs }: { jobs: ReferencedJob[] }): ReactElement {
  const { t } = useTranslation('upload');
  const closing = useCloseJobs();
  const [reviewing, setReviewing] = useState(false);
  const [kept, setKept] = useState<string[]>([]);
  const chosen = jobs.flatMap(({ id, reference }) => (reference && !kept.includes(id) ? reference : []));

  const labelOf = ({ title, placeLabel, waitingApplicants: count }: ReferencedJob): string =>
    [title, placeLabel, count > 0 && t('gone.waiting', { count })].filter(Boolean).join(' · ');

  const footer = (
    <>
      <ErrorNotice error={closing.error} />
      <Button
        variant="danger"
        label={t('gone.close', { count: chosen.length })}
        disabled={chosen.length === 0}
        busy={closing.isPending}
        onPress={() => closing.mutate(chosen, { onSuccess: () => setReviewing(false) })}
      />
    </>
  );

  return (
    <Notice kind="warning" text={t('gone.notice', { count: jobs.length })}>
      <Button compact variant="secondary" label={t('gone.review')} onPress={() => setReviewing(true)} />
      <Sheet visible={reviewing} title={t('gone.title')} onClose={() => setReviewing(false)} footer={footer}>
        <Text color="muted">{t('gone.effect')}</Text>
        {jobs.map((job) => (
          <Checkbox
            key={job.id}
            label={labelOf(job)}
            checked={!kept.includes(job.id)}
            onChange={(close) => setKept(close ? kept.filter((id) => id !== job.id) : [...kept, job.id])}
          />
        ))}
      </Sheet>
    </Notice>
  );
}
