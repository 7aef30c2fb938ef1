import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UploadButton } from '@/components/employer/upload/UploadButton';
import { Button } from '@/components/shared/controls/Button';
import { FloatingButton } from '@/components/shared/controls/FloatingButton';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { useDebounced } from '@/lib/core/use-debounced';
import { useWaitingJobs } from '@/lib/features/applications/overview';
import { useUnfinishedJobs } from '@/lib/features/jobs/drafts';
import { type JobFilter, usePostings } from '@/lib/features/jobs/postings';
import { useJustPublished } from '@/lib/features/jobs/sharing';
import { JobCards, JobRows } from './JobList';
import { JobsToolbar } from './JobsToolbar';
import { JustPublished } from './JustPublished';
import { NoJobs } from './NoJobs';
import { UnfinishedJobs } from './UnfinishedJobs';

/** Up to here, the jobs are plain cards without a search. */
const FEW_JOBS = 4;

export function MyJobsScreen(): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const wide = useIsWide();
  const [filter, setFilter] = useState<JobFilter>({});
  const latest = usePostings().data?.pages[0]?.items;
  const query = usePostings({ ...filter, search: useDebounced(filter.search ?? '') });
  const drafts = useUnfinishedJobs(latest);
  // The Applicants tab needs them to know whose applicants to ask for.
  useWaitingJobs();
  const { jobId } = useJustPublished();
  const published = latest?.find(({ id, status }) => id === jobId && status === 'open');
  const filtered = Boolean(filter.search || filter.state);
  const many = filtered || (latest?.length ?? 0) > FEW_JOBS;
  const List = wide && many ? JobRows : JobCards;
  const add = { icon: 'add', label: t('add'), href: '/employer/job/new' } as const;

  const header = (
    <View className="gap-3">
      {published && <JustPublished job={published} />}
      {drafts.length > 0 && <UnfinishedJobs drafts={drafts} />}
    </View>
  );
  const noneFound = (
    <EmptyState
      icon="search"
      title={t('noneFound')}
      action={{ label: t('showAll'), onPress: () => setFilter({}) }}
    />
  );
  const noJobs = drafts.length > 0 ? <View /> : <NoJobs />;

  return (
    <Screen
      title={t('common:tab.jobs')}
      width={wide ? 'wide' : 'narrow'}
      actions={
        <View className="flex-row items-center gap-2">
          <UploadButton />
          {wide && <Button compact className="mr-2" {...add} />}
        </View>
      }
    >
      {many && <JobsToolbar filter={filter} onChange={(change) => setFilter({ ...filter, ...change })} />}
      <List
        query={query}
        header={published || drafts.length > 0 ? header : undefined}
        empty={many ? noneFound : noJobs}
      />
      {!wide && <FloatingButton {...add} />}
    </Screen>
  );
}
