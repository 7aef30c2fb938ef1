import { ValidationError } from 'yup';
import type { ErrorCode, ErrorDetails } from '@/domain/errors';
import type { FoundPlaces } from '@/domain/geo';
import { lettersOf, OPEN_JOBS } from '@/domain/open-jobs';
import { jobSchema } from '@/domain/schemas/job';
import type { UploadedJob } from '@/domain/schemas/upload';
import type { ReferencedJob } from '@/domain/types/upload';
import { matchJobs } from './match-jobs';
import type { UploadRow } from './read-rows';

export type RowProblem =
  { field: string; problem: string } | { code: ErrorCode } | { sameAsRow: number } | { isBroken: true };

/** A row, and what has happened to it in the preview. */
export interface ReviewedRow extends UploadRow {
  checked: { valid: UploadedJob } | { problem: RowProblem };
  corrected?: boolean;
  /** Undefined until the employer chooses. */
  ticked?: boolean;
  refusal?: ErrorDetails;
}

export interface PlannedRow extends ReviewedRow {
  step: 'create' | 'update' | 'reopen' | 'unchanged' | 'problem';
  problem?: RowProblem;
  placeLabel?: string;
  /** Set if the row is to be sent. */
  send?: UploadedJob;
}

export interface UploadPlan {
  rows: PlannedRow[];
  /** Open jobs of earlier uploads that this file lacks. */
  gone: ReferencedJob[];
}

export function review(row: UploadRow): ReviewedRow {
  const { reference, clientId } = row.job;
  try {
    return {
      ...row,
      checked: { valid: { ...jobSchema.validateSync(row.job, { abortEarly: false }), reference, clientId } },
    };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { path = '', message } = error.inner[0] ?? error;
    return { ...row, checked: { problem: { field: path, problem: message } } };
  }
}

export function lacksPlace({ problem }: PlannedRow): boolean {
  return problem !== undefined && 'field' in problem && problem.field === 'address';
}

function refusalProblem({ code, fields = {} }: ErrorDetails): RowProblem {
  const [first] = Object.entries(fields);
  return first ? { field: first[0], problem: first[1] } : { code };
}

function placeProblem({ items, mismatch }: FoundPlaces): RowProblem {
  const unclear = mismatch ? 'place_mismatch' : 'place_ambiguous';
  return { field: 'address', problem: items.length === 0 ? 'place_not_found' : unclear };
}

/** What publishing would do. `places` holds what each address means. */
export function planUpload(
  reviewed: ReviewedRow[],
  stored: ReferencedJob[],
  places: Map<string, FoundPlaces>,
): UploadPlan {
  const storedByReference = new Map(stored.map((job) => [job.reference, job]));
  const foundFor = ({ checked }: ReviewedRow): FoundPlaces | undefined =>
    'valid' in checked ? places.get(checked.valid.address ?? '') : undefined;
  const placeLabelOf = (row: ReviewedRow): string | undefined =>
    foundFor(row)?.items.find(({ lat }, _, all) => all.length === 1 || lat === row.job.lat)?.label;
  const savedUnder = matchJobs(
    reviewed,
    [...storedByReference.values()],
    (row, { placeLabel }) => !row.job.address || placeLabelOf(row) === placeLabel,
  );
  const firstRows = new Map<string | null, number>();
  const listings = new Map<string, number>();

  const rows = reviewed.map((row): PlannedRow => {
    const { job, checked, refusal } = row;
    const reference = savedUnder.get(job.reference) ?? job.reference;
    const known = storedByReference.get(reference);
    const [found, placeLabel] = [foundFor(row), placeLabelOf(row)];
    const refuse = (problem: RowProblem): PlannedRow => ({ ...row, placeLabel, step: 'problem', problem });

    const sameAsRow = firstRows.get(reference);
    if (sameAsRow) return refuse({ sameAsRow });
    firstRows.set(reference, row.number);
    // It stays as it is, with whatever was changed in the app since.
    if (known?.clientId === row.job.clientId && known.status !== 'closed' && !row.corrected)
      return { ...row, placeLabel: known.placeLabel, step: 'unchanged' };
    if (known?.takenDown) return refuse({ code: 'job_taken_down' });
    if (row.isBroken && !row.corrected) return refuse({ isBroken: true });
    if ('problem' in checked) return refuse(checked.problem);
    if (found && !placeLabel) return refuse(placeProblem(found));
    if (refusal) return refuse(refusalProblem(refusal));

    const knownStep = known?.status === 'closed' ? 'reopen' : 'update';
    const step = known ? knownStep : 'create';
    // A job may have been closed because it is filled, so it opens again only on request.
    if (!(row.ticked ?? step !== 'reopen')) return { ...row, placeLabel, step };

    const listing = `${lettersOf(checked.valid.title)}\n${placeLabel}`;
    const alike = listings.get(listing) ?? 0;
    if (alike >= OPEN_JOBS.perTitleAndPlace) return refuse({ code: 'too_many_same_jobs' });
    listings.set(listing, alike + 1);
    return { ...row, placeLabel, step, send: { ...checked.valid, reference } };
  });

  const mayLackRows = rows.some(({ problem }) => problem && 'isBroken' in problem);
  const gone = stored.filter(({ reference, status }) => status === 'open' && !firstRows.has(reference));
  return { rows, gone: mayLackRows ? [] : gone };
}
