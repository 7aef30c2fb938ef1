import type { ErrorDetails } from '@/domain/errors';
import type { FoundPlaces } from '@/domain/geo';
import type { JobPosting } from './job';

/** A job that an upload can update. */
export type ReferencedJob = Pick<
  JobPosting,
  | 'id'
  | 'reference'
  | 'clientId'
  | 'title'
  | 'description'
  | 'hoursText'
  | 'payText'
  | 'placeLabel'
  | 'status'
  | 'takenDown'
  | 'waitingApplicants'
>;

export interface LocatedAddress extends FoundPlaces {
  address: string;
}

/** A job that is refused does not hold up the rest of its batch. */
export interface RefusedJob {
  reference: string;
  error: ErrorDetails;
}
