import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryState } from '@/components/shared/states/QueryState';
import type { JobPosting } from '@/domain/types/job';
import { usePosting } from '@/lib/features/jobs/postings';

interface WithPostingProps {
  id: string;
  children: (job: JobPosting) => ReactElement;
}

/** Loads a job to edit or to copy. One that was taken down allows neither. */
export function WithPosting({ id, children }: WithPostingProps): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const takenDown = (
    <ScrollBody>
      <EmptyState
        icon="ban-outline"
        title={t('takenDown')}
        text={t('takenDownText')}
        action={{ label: t('common:tab.jobs'), href: '/employer/jobs' }}
      />
    </ScrollBody>
  );
  return (
    <QueryState query={usePosting(id)}>{(job) => (job.takenDown ? takenDown : children(job))}</QueryState>
  );
}
