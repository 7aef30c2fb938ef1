import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Fact } from '@/components/shared/content/Fact';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PagedList } from '@/components/shared/states/PagedList';
import { itemsOf } from '@/lib/core/pages';
import { useSavedJobs } from '@/lib/features/discover/saved-jobs';
import { backToDiscover } from './back-to-discover';
import { ClosedJobItem } from './ClosedJobItem';
import { JobListItem } from './JobListItem';

export function SavedJobsScreen(): ReactElement {
  const { t } = useTranslation('jobLists');
  const saved = useSavedJobs();
  return (
    <PushedScreen over="discover" title={t('saved.title')} width="wide">
      <PagedList
        query={saved}
        layout="grid"
        keyOf={({ id }) => id}
        renderItem={(card) =>
          card.closed ? <ClosedJobItem card={card} /> : <JobListItem card={card} saved />
        }
        header={
          itemsOf(saved.data).length > 0 ? <Fact icon="eye-off-outline" text={t('saved.note')} /> : undefined
        }
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('saved.empty')}
            text={t('saved.emptyText')}
            action={{ label: t('toDiscover'), onPress: backToDiscover }}
          />
        }
      />
    </PushedScreen>
  );
}
