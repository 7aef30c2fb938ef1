import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { FloatingButton } from '@/components/shared/controls/FloatingButton';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { PagedList } from '@/components/shared/states/PagedList';
import { usePostings } from '@/lib/features/jobs/postings';
import { NoJobs } from './NoJobs';
import { OwnJobCard } from './OwnJobCard';

export function MyJobsScreen(): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const wide = useIsWide();
  const add = { icon: 'add', label: t('add'), href: '/employer/job/new' } as const;
  return (
    <Screen
      title={t('common:tab.jobs')}
      width={wide ? 'wide' : 'narrow'}
      actions={wide && <Button compact className="mr-2" {...add} />}
    >
      <PagedList
        layout="grid"
        underFloatingButton={!wide}
        query={usePostings()}
        keyOf={({ id }) => id}
        renderItem={(job) => <OwnJobCard job={job} />}
        empty={<NoJobs />}
      />
      {!wide && <FloatingButton {...add} />}
    </Screen>
  );
}
