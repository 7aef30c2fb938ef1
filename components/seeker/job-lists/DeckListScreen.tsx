import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PagedList } from '@/components/shared/states/PagedList';
import { useDeck } from '@/lib/features/discover/deck';
import { backToDiscover } from './back-to-discover';
import { JobListItem } from './JobListItem';

const ONE_PAGE = {
  hasNextPage: false,
  isFetchingNextPage: false,
  isFetchNextPageError: false,
  fetchNextPage: async () => {},
};

export function DeckListScreen(): ReactElement {
  const { t } = useTranslation('jobLists');
  const { data, error, fetchStatus, refetch } = useDeck();
  const awaitsRefill = !data || (data.cards.length === 0 && !data.complete);
  const list = awaitsRefill ? undefined : { pages: [{ items: data.cards, nextCursor: null }] };
  return (
    <PushedScreen over="discover" title={t('suggested.title')} width="wide">
      <PagedList
        query={{ ...ONE_PAGE, data: list, error, fetchStatus, refetch }}
        layout="grid"
        keyOf={({ id }) => id}
        renderItem={(card) => <JobListItem card={card} saved={false} />}
        empty={
          <EmptyState
            icon="map-outline"
            title={t('suggested.empty')}
            action={{ label: t('toDiscover'), onPress: backToDiscover }}
          />
        }
      />
    </PushedScreen>
  );
}
