import type { JobInput } from '@/domain/schemas/job';
import { createDraftStore } from './account-storage';

/** A new job that has not reached the server yet, with the `clientId` that it will be sent under. */
export const useJobDraft = createDraftStore<{ job: Partial<JobInput> | null }>('job-draft', { job: null });
