import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { JobCardView } from '@/components/jobs/JobCardView';
import { useDecide } from '@/components/seeker/job/use-decide';
import { useSave } from '@/components/seeker/job-lists/use-save';
import { AfterPaint } from '@/components/shared/layout/AfterPaint';
import { useReducedMotion } from '@/components/shared/theme/use-reduced-motion';
import { jobPath } from '@/domain/screen-paths';
import type { JobCard } from '@/domain/types/job';
import { SWIPE_DIRECTIONS, type SwipeDirection } from '@/domain/vocabulary';
import { pulse } from '@/lib/device/haptics';
import { preloadJobDetail } from '@/lib/features/discover/job-detail';
import type { SteadyCards } from '@/lib/features/discover/steady-cards';
import { CHOICES, SWIPE_DISTANCE } from './choices';
import { Stamp } from './Stamp';
import { TapArea } from './TapArea';
import { Teaser } from './Teaser';

export interface SwipeCardHandle {
  fling: (direction: SwipeDirection) => void;
  save: () => void;
  open: () => void;
}

interface Props extends Pick<SteadyCards, 'hold'> {
  card: JobCard;
  roomy: boolean;
  ref?: Ref<SwipeCardHandle>;
}

const FLING_MS = 260;
// The swiper throws a card seven times the swipe distance, which on a laptop is still in view.
const FLUNG = 7 * SWIPE_DISTANCE;
const FADE = { inputRange: [-FLUNG, -0.6 * FLUNG, 0.6 * FLUNG, FLUNG], outputRange: [0, 1, 1, 0] };
const FILL = { top: 0, left: 0, width: '100%', height: '100%' };

/** Each job has a swiper of its own, since one whose list of cards changes loses its place in it. */
export const SwipeCard = memo(function SwipeCard({ card, roomy, hold, ref }: Props): ReactElement {
  const decide = useDecide();
  const save = useSave();
  const still = useReducedMotion();
  const swiper = useRef<Swiper<{ card: JobCard; roomy: boolean }>>(null);
  const phase = useRef<'resting' | 'dragged' | 'pastThreshold' | 'flung' | 'decided'>('resting');
  const [pull] = useState(() => new Animated.Value(0));
  const [attempt, setAttempt] = useState(0);
  const duration = still ? 0 : FLING_MS;
  const client = useQueryClient();
  useEffect(() => preloadJobDetail(client, card.id), [client, card.id]);

  const open = (): void => router.navigate(jobPath(card.id));

  const follow = (x: number): void => {
    const next = Math.abs(x) > SWIPE_DISTANCE ? 'pastThreshold' : 'dragged';
    if (phase.current === 'resting') hold(card);
    if (next === 'pastThreshold' && phase.current !== next) pulse('light');
    phase.current = next;
    pull.setValue(Math.max(-SWIPE_DISTANCE, Math.min(x, SWIPE_DISTANCE)));
  };

  const putBack = (): void => {
    phase.current = 'resting';
    pull.setValue(0);
    hold(undefined);
  };

  const finish = async (direction: SwipeDirection): Promise<void> => {
    if (phase.current === 'decided') return;
    phase.current = 'decided';
    if (await decide(card, direction)) return hold(undefined);
    putBack();
    setAttempt(attempt + 1);
  };

  useImperativeHandle(ref, () => ({
    open,
    save: () => {
      if (phase.current === 'resting') void save(card, 'save');
    },
    fling: (direction) => {
      if (phase.current !== 'resting') return;
      phase.current = 'flung';
      hold(card);
      const toValue = CHOICES[direction].sign * FLUNG;
      Animated.timing(pull, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
      if (direction === 'right') swiper.current?.swipeRight();
      else swiper.current?.swipeLeft();
    },
  }));

  return (
    <Swiper
      key={attempt}
      ref={swiper}
      // It renders again only when these differ.
      cards={[{ card, roomy }]}
      renderCard={(face) => (
        <TapArea onTap={open}>
          <Animated.View style={{ flex: 1, opacity: pull.interpolate(FADE) }}>
            <JobCardView {...face} fixedHeight>
              {face.roomy && <Teaser jobId={card.id} />}
            </JobCardView>
            <AfterPaint>
              {SWIPE_DIRECTIONS.map((direction) => (
                <Stamp key={direction} direction={direction} pull={pull} />
              ))}
            </AfterPaint>
          </Animated.View>
        </TapArea>
      )}
      backgroundColor="transparent"
      cardStyle={FILL}
      verticalSwipe={false}
      horizontalThreshold={SWIPE_DISTANCE}
      // Its own stamps would render the whole card again in mid-drag.
      overlayOpacityHorizontalThreshold={Infinity}
      swipeAnimationDuration={duration}
      inputRotationRange={[-FLUNG, 0, FLUNG]}
      outputRotationRange={still ? ['0deg', '0deg', '0deg'] : ['-20deg', '0deg', '20deg']}
      onSwiping={follow}
      onSwipedAborted={putBack}
      onSwipedLeft={() => void finish('left')}
      onSwipedRight={() => void finish('right')}
    />
  );
});
