import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/controls/Button';
import { FloatingButton } from '@/components/shared/controls/FloatingButton';
import { Screen } from '@/components/shared/layout/Screen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { PagedList } from '@/components/shared/states/PagedList';
import { useUnfinishedJobs } from '@/lib/features/jobs/drafts';
import { usePostings } from '@/lib/features/jobs/postings';
import { NoJobs } from './NoJobs';
import { OwnJobCard } from './OwnJobCard';
import { UnfinishedJobs } from './UnfinishedJobs';

export function MyJobsScreen(): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const wide = useIsWide();
  const postings = usePostings();
  const drafts = useUnfinishedJobs(postings.data?.pages[0]?.items);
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
        query={postings}
        header={drafts.length > 0 ? <UnfinishedJobs drafts={drafts} /> : undefined}
        keyOf={({ id }) => id}
        renderItem={(job) => <OwnJobCard job={job} />}
        empty={drafts.length > 0 ? <View /> : <NoJobs />}
      />
      {!wide && <FloatingButton {...add} />}
    </Screen>
  );
}
