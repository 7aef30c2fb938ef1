import type { JobInput } from '@/domain/schemas/job';
import type { UploadedJob } from '@/domain/schemas/upload';
import type { RefusedJob } from '@/domain/types/upload';
import { lacksPlace, type PlannedRow, review, type ReviewedRow } from '@/domain/uploads/plan';

function corrected(row: ReviewedRow, change: Partial<JobInput>): ReviewedRow {
  const { reference, clientId } = row.job;
  const job = { ...row.job, ...change, reference, clientId };
  return { ...review({ ...row, job }), corrected: true, refusal: undefined };
}

/** An address that could not be placed, such as "Zentrale", is mended in every row that has it. */
export function withCorrection(
  rows: ReviewedRow[],
  planned: PlannedRow[],
  edited: PlannedRow,
  input: JobInput,
): ReviewedRow[] {
  const { address, lat, lng } = input;
  const alike = planned.filter((row) => lacksPlace(row) && row.job.address === edited.job.address);
  return rows.map((row) => {
    if (row.number === edited.number) return corrected(row, { ...input, address, lat, lng });
    return alike.some(({ number }) => number === row.number) ? corrected(row, { address, lat, lng }) : row;
  });
}

export function withAnswers(rows: ReviewedRow[], sent: UploadedJob[], refused: RefusedJob[]): ReviewedRow[] {
  return rows.map((row) => {
    const job = sent.find(({ clientId }) => clientId === row.job.clientId);
    if (!job) return row;
    const refusal = refused.find(({ reference }) => reference === job.reference)?.error;
    return refusal ? { ...row, refusal } : { ...row, corrected: false };
  });
}
