import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DOUBLE_TAP_MS } from '@/components/seeker/job/use-decide';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { announce } from '@/lib/device/announce';
import type { SteadyCards } from '@/lib/features/discover/steady-cards';
import { useFormat } from '@/lib/translations/format';
import { DeckButtons } from './DeckButtons';
import { DeckLayout, useIsRoomy } from './DeckLayout';
import { DetailsPane } from './DetailsPane';
import { STACK_SIZE, StackLayer } from './StackLayer';
import { SwipeCard, type SwipeCardHandle } from './SwipeCard';
import { useArrowKeys } from './use-arrow-keys';

function useAnnouncedCard({ id, title, companyName: company, distanceKm, score }: JobCard): void {
  const { t } = useTranslation('discover');
  const { km } = useFormat();
  const focused = useIsFocused();
  const text = t('newCard', { title, company, distance: km(distanceKm), score });
  useEffect(() => {
    if (focused) announce(text);
  }, [id, text, focused]);
}

export function Deck({ top, cards, hold }: SteadyCards & { top: JobCard }): ReactElement {
  const roomy = useIsRoomy();
  const topCard = useRef<SwipeCardHandle>(null);
  const lastPress = useRef(-Infinity);
  // The next card does not wait for its details to be drawn.
  const detailedId = useDeferredValue(top.id);

  const choose = useCallback((direction: SwipeDirection) => {
    if (performance.now() - lastPress.current < DOUBLE_TAP_MS) return;
    lastPress.current = performance.now();
    topCard.current?.fling(direction);
  }, []);
  const open = useCallback(() => topCard.current?.open(), []);
  useArrowKeys(choose);
  useAnnouncedCard(top);

  return (
    <DeckLayout
      stack={cards.slice(0, STACK_SIZE).map((card, depth) => (
        <StackLayer key={card.id} depth={depth} label={card.title}>
          <SwipeCard ref={depth === 0 ? topCard : undefined} card={card} roomy={roomy} hold={hold} />
        </StackLayer>
      ))}
      buttons={<DeckButtons roomy={roomy} onChoose={choose} onOpen={open} />}
      details={<DetailsPane jobId={detailedId} />}
    />
  );
}
