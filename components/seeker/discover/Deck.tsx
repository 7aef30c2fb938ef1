import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsPane } from '@/components/navigation/lazy-parts';
import { DOUBLE_TAP_MS } from '@/components/seeker/job/use-decide';
import type { JobCard } from '@/domain/types/job';
import type { SwipeDirection } from '@/domain/vocabulary';
import { useSession } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import type { SteadyCards } from '@/lib/features/discover/steady-cards';
import { isTooSoonToApply } from '@/lib/features/discover/swipes';
import { useFormat } from '@/lib/translations/format';
import { DeckButtons } from './DeckButtons';
import { DeckLayout, useIsRoomy } from './DeckLayout';
import { StackLayer } from './StackLayer';
import { SwipeCard, type SwipeCardHandle } from './SwipeCard';
import { useArrowKeys } from './use-arrow-keys';

const Announcement = memo(function Announcement({ card }: { card: JobCard }): null {
  const { id, title, companyName: company, distanceKm, score } = card;
  const { t } = useTranslation('discover');
  const { distance } = useFormat();
  const focused = useIsFocused();
  const text = t('newCard', { title, company, distance: distance(distanceKm), score });
  useEffect(() => {
    if (focused) announce(text);
  }, [id, text, focused]);
  return null;
});

interface Props extends Pick<SteadyCards, 'hold'> {
  top: JobCard;
  second?: JobCard;
  third?: JobCard;
}

/** It takes only the cards in sight, so that changes in the outbox or further down do not render it. */
export const Deck = memo(function Deck({ top, second, third, hold }: Props): ReactElement {
  const session = useSession();
  const roomy = useIsRoomy();
  const topCard = useRef<SwipeCardHandle>(null);
  const lastPress = useRef(-Infinity);
  // The next card does not wait for its details to be drawn or its announcement to be worded.
  const deferredTop = useDeferredValue(top);

  const choose = useCallback(
    (choice: SwipeDirection | 'save') => {
      if (performance.now() - lastPress.current < DOUBLE_TAP_MS) return;
      if (choice === 'right' && isTooSoonToApply(session)) return;
      lastPress.current = performance.now();
      if (choice === 'save') topCard.current?.save();
      else topCard.current?.fling(choice);
    },
    [session],
  );
  const save = useCallback(() => choose('save'), [choose]);
  const open = useCallback(() => topCard.current?.open(), []);
  useArrowKeys(choose);

  return (
    <>
      <Announcement card={deferredTop} />
      <DeckLayout
        stack={[top, second, third].map(
          (card, depth) =>
            card && (
              <StackLayer key={card.id} depth={depth} label={card.title}>
                <SwipeCard ref={depth === 0 ? topCard : undefined} card={card} roomy={roomy} hold={hold} />
              </StackLayer>
            ),
        )}
        buttons={<DeckButtons roomy={roomy} onChoose={choose} onSave={save} onOpen={open} />}
        details={<DetailsPane jobId={deferredTop.id} />}
      />
    </>
  );
});
