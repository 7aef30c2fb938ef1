import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenWantedJob } from '@/components/seeker/apply/use-open-wanted-job';
import { ListLinks } from '@/components/seeker/job-lists/ListLinks';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Screen } from '@/components/shared/layout/Screen';
import { ErrorState } from '@/components/shared/states/ErrorState';
import { ApiError } from '@/lib/api/api-error';
import { reloadDeckIfDue, useDeck } from '@/lib/features/discover/deck';
import { useSteadyCards } from '@/lib/features/discover/steady-cards';
import { useUndo } from '@/lib/features/discover/swipes';
import { useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';
import { useIsOffline } from '@/stores/connection';
import { ActiveWishes } from './ActiveWishes';
import { Deck } from './Deck';
import { DeckSkeleton } from './DeckSkeleton';
import { NoJobs } from './NoJobs';
import { Paused } from './Paused';

/** "No new jobs" only on the server's word, never for a failure, an old cache or a refill that is still to come. */
function WithoutCards({
  deck,
  fromCache,
}: {
  deck: ReturnType<typeof useDeck>;
  fromCache: boolean;
}): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const offline = useIsOffline();
  const failure = deck.error ?? (offline ? new ApiError('offline') : null);

  if (failure && !deck.isFetching) return <ErrorState error={failure} onRetry={() => void deck.refetch()} />;
  if (!deck.data || failure || (fromCache && deck.isFetching))
    return <DeckSkeleton label={t('common:loading')} />;
  return deck.data.complete ? <NoJobs /> : <DeckSkeleton label={t('refilling')} />;
}

function UndoLastCard(): ReactElement | null {
  const { t } = useTranslation('discover');
  const undo = useUndo();
  if (!undo) return null;
  return (
    <Button
      compact
      variant="link"
      icon="arrow-undo-outline"
      className="my-1 self-center"
      label={t('undo')}
      onPress={undo}
    />
  );
}

function Suggestions(): ReactElement {
  const deck = useDeck(useIsFocused());
  const [openedAt] = useState(Date.now);
  const fromCache = deck.dataUpdatedAt < openedAt;
  const { cards, hold } = useSteadyCards(deck.data?.cards, fromCache);
  const client = useQueryClient();
  useFocusEffect(useCallback(() => reloadDeckIfDue(client), [client]));

  const [top, second, third] = cards;
  if (top) return <Deck top={top} second={second} third={third} hold={hold} />;
  return (
    <>
      <WithoutCards deck={deck} fromCache={fromCache} />
      <UndoLastCard />
    </>
  );
}

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const { km } = useFormat();
  const { paused, radiusKm, placeLabel } = useProfile();
  useOpenWantedJob();
  return (
    <Screen
      title={t('common:tab.discover')}
      subtitle={t('searchArea', { radius: km(radiusKm), place: placeLabel })}
      actions={
        <>
          <ListLinks />
          <IconButton icon="options-outline" label={t('editSearch')} href="/seeker/profile" />
        </>
      }
      width="wide"
    >
      {!paused && <ActiveWishes />}
      {paused ? <Paused /> : <Suggestions />}
    </Screen>
  );
}
