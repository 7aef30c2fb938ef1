import { Tally } from '@/domain/catalogue/tally';
import type { ReferencedJob } from '@/domain/types/upload';
import { spellingOf } from './identify-rows';
import type { UploadRow } from './read-rows';

type JobTexts = Partial<Pick<ReferencedJob, 'description' | 'hoursText' | 'payText'>>;

/** How many words only one of the two has. */
function difference(...jobs: [JobTexts, JobTexts]): number {
  const words = jobs.map(({ description, hoursText, payText }) => [
    ...new Set([description, hoursText, payText].join(' ').split(/\s+/)),
  ]);
  return 2 * new Set(words.flat()).size - words.flat().length;
}

/** Texts are compared only where a row or a job has a choice. */
function closestFirst<Pair extends { row: UploadRow; job: ReferencedJob }>(pairs: Pair[]): Pair[] {
  const choices = new Tally<object>();
  for (const side of pairs.flatMap(({ row, job }) => [row, job])) choices.add(side, 1);
  const distanceOf = ({ row, job }: Pair): number =>
    choices.of(row) > 1 || choices.of(job) > 1 ? difference(row.job, job) : 0;
  return pairs
    .map((pair) => ({ ...pair, distance: distanceOf(pair) }))
    .sort((a, b) => a.distance - b.distance);
}

/**
 * Maps each row's reference to the one that it is saved under: that of its stored job, or else a free one. No row
 * takes over another row's job, since the applicants would stay with it.
 */
export function matchJobs<Row extends UploadRow>(
  rows: Row[],
  stored: ReferencedJob[],
  isAtPlaceOf: (row: Row, job: ReferencedJob) => boolean,
): Map<string, string> {
  const byFingerprint = new Map(stored.map((job) => [job.clientId, job]));
  const byReference = new Map(stored.map((job) => [job.reference, job]));
  const bySpelling = new Map(stored.map((job) => [spellingOf(job.reference ?? ''), job]));
  const named = (row: Row): ReferencedJob[] => [byReference.get(row.job.reference) ?? []].flat();
  const namedAlike = (row: Row): ReferencedJob[] =>
    row.earlier.spellings
      .flatMap((spelling) => bySpelling.get(spelling) ?? [])
      .filter((job) => isAtPlaceOf(row, job));
  const isLive = ({ status }: ReferencedJob): boolean => status !== 'closed';
  const surestFirst: ((row: Row) => ReferencedJob[])[] = [
    (row) => [byFingerprint.get(row.job.clientId) ?? []].flat(),
    (row) => (row.earlier.isNumbered ? [...named(row), ...namedAlike(row)] : named(row)).filter(isLive),
    (row) => namedAlike(row).filter(isLive),
    named,
    namedAlike,
  ];

  const savedUnder = new Map<string, string>();
  const taken = new Set<string | null>();
  function takeFirstFree({ job }: Row, references: (string | null)[]): void {
    const free = references.find((reference) => !taken.has(reference));
    if (!free || savedUnder.has(job.reference)) return;
    savedUnder.set(job.reference, free);
    taken.add(free);
  }
  const unmatched = (): Row[] => rows.filter(({ job }) => !savedUnder.has(job.reference));

  for (const jobsFor of surestFirst) {
    const pairs = unmatched().flatMap((row) => [...new Set(jobsFor(row))].map((job) => ({ row, job })));
    for (const { row, job } of closestFirst(pairs)) takeFirstFree(row, [job.reference]);
  }
  for (const row of unmatched()) takeFirstFree(row, [row.job.reference]);
  for (const row of unmatched())
    takeFirstFree(
      row,
      [...row.earlier.references, row.job.clientId].filter((reference) => !byReference.has(reference)),
    );
  return savedUnder;
}
