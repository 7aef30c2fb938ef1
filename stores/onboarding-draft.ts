import type { Place } from '@/domain/geo';
import type { Hours } from '@/domain/recogniser/answers/hours';
import type { ProfileInput } from '@/domain/schemas/profile';
import type { Area } from '@/domain/vocabulary';
import { createDraftStore } from './account-storage';

export interface Answers
  extends
    Pick<ProfileInput, 'skills' | 'areas'>,
    Partial<Pick<ProfileInput, 'firstName' | 'jobType' | 'radiusKm'>>,
    Partial<Hours> {
  place?: Place;
}

export type Step = Exclude<keyof Answers, keyof Hours>;

export type Reply =
  | `${'name' | 'skills' | 'areas' | 'jobType' | 'radius'}Unclear`
  | `skills${'Stated' | 'OfJob' | 'Denied' | 'Typical' | 'Close' | 'TooMany'}`
  | 'nameChoice'
  | 'onlyHours'
  | 'radiusOutOfRange'
  | `ask${'AboutHome' | 'AboutBasics' | 'ToBrowse'}`
  | `place${'NotFound' | 'Namesakes' | 'Elsewhere'}`
  | `position${'Found' | 'Denied' | 'Unavailable'}`;

/** A turn that left its question open. */
export interface Exchange {
  step: Step;
  said?: string;
  reply: Reply;
  placeLabel?: string;
  /** What the first name may be. */
  names?: string[];
}

export interface Dialogue {
  answers: Answers;
  /** The questions that are done, in that order, with the words that answered them unless it was a tap. */
  settled: { step: Step; said?: string }[];
  /** The questions that were taken up again, the latest first. */
  corrected: Step[];
  exchanges: Exchange[];
  offeredSkills: string[];
  offeredPlaces: Place[];
  /** The areas of the jobs that were named or wished for. */
  namedAreas: Area[];
  preselectedAreas: Area[];
  /** The words that last named a wish for hours. */
  saidOfHours?: string;
  /** The job from whose public page they came. */
  job?: { id: string; title: string; skills: string[]; place: Place };
}

export const useOnboardingDraft = createDraftStore<{ dialogue: Dialogue | null; unsent: string }>(
  'onboarding',
  {
    dialogue: null,
    unsent: '',
  },
);
