import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { clientId, line, record, set } from './fields';
import { JOB_FIELDS, jobSchema } from './job';
import { problem } from './problems';

/** How much one request takes. A batch is one short transaction, so a big upload makes nobody wait. */
export const UPLOAD_BATCH = { jobs: 20, addresses: 100 } as const;

const reference = JOB_FIELDS.reference.rule.required(problem('required'));

/** `status` and `isPublic` apply to a new job. A known one keeps them, except that a closed one opens again. */
const uploadedJob = jobSchema.shape({
  reference,
  clientId: clientId(),
});
export type UploadedJob = InferType<typeof uploadedJob>;

export const uploadSchema = record({ jobs: set(uploadedJob, { min: 1, max: UPLOAD_BATCH.jobs }) });
export type Upload = InferType<typeof uploadSchema>;

export const uploadAddressesSchema = record({
  addresses: set(line(LIMITS.address), { min: 1, max: UPLOAD_BATCH.addresses }),
});
export type UploadAddresses = InferType<typeof uploadAddressesSchema>;

export const goneJobsSchema = record({ references: set(reference, { min: 1, max: UPLOAD_BATCH.jobs }) });
export type GoneJobs = InferType<typeof goneJobsSchema>;
