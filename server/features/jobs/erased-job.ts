import type { JobRow } from './postings';

/** They say nothing of a person or a company. */
type Impersonal =
  | 'id'
  | 'area'
  | 'jobType'
  | `${'required' | 'nice'}${'Skills' | 'Codes'}`
  | 'requiredCount'
  | 'wasPublished'
  | 'suspended'
  | 'takenDown'
  | 'createdAt'
  | 'deletedAt';

/** The title goes with the last application, `companyId` with the company, and the rest is generated. */
type ErasedElsewhere = 'title' | 'companyId' | 'latBand' | 'hoursMask';

/** What a job is overwritten with when its employer is deleted. A new column must be named here, or excused above. */
export const ERASED_JOB: Omit<JobRow, Impersonal | ErasedElsewhere> = {
  status: 'closed',
  isPublic: false,
  clientId: null,
  reference: null,
  description: '',
  payText: null,
  hoursText: null,
  workloads: [],
  times: [],
  branch: null,
  address: null,
  placeLabel: '',
  lat: 0,
  lng: 0,
  changedAt: null,
  askedIfOpenAt: null,
};
