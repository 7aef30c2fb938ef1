import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type FileProblem, type JobTable, UPLOAD_LIMITS } from '@/domain/uploads/job-table';
import { review, type ReviewedRow } from '@/domain/uploads/plan';
import type { PickedFile } from '@/lib/device/pick-file';
import { loadAdReader } from '@/lib/features/jobs/ad-reader';
import { loadRecogniser } from '@/lib/features/skills/recogniser';

export interface JobFile {
  name: string;
  table: JobTable;
  rows: ReviewedRow[];
}

export interface Progress {
  done: number;
  total: number;
}

const BUSY_MS = 50;

/** It pauses now and then, so that the screen can show how far it is. */
async function reviewRows(table: JobTable, onProgress: (progress: Progress) => void): Promise<ReviewedRow[]> {
  const [{ readRows }, recogniser] = await Promise.all([loadAdReader(), loadRecogniser()]);
  const rows: ReviewedRow[] = [];
  let pausedAt = 0;
  for (const row of readRows(table, recogniser)) {
    rows.push(review(row));
    if (performance.now() - pausedAt < BUSY_MS) continue;
    onProgress({ done: rows.length, total: table.rows.length });
    await new Promise((resume) => setTimeout(resume));
    pausedAt = performance.now();
  }
  return rows;
}

async function readTable({ size, read }: PickedFile): Promise<JobTable | FileProblem> {
  if (size > UPLOAD_LIMITS.megabytes * 1024 * 1024) return 'tooLarge';
  return (await loadAdReader()).readJobFile(await read());
}

/** Rows are read afresh under other columns, but what the employer corrected or unticked stays. */
function keepingChoices(fresh: ReviewedRow, before: ReviewedRow | undefined): ReviewedRow {
  const { reference, clientId } = fresh.job;
  const row = before?.corrected
    ? review({ ...before, earlier: fresh.earlier, job: { ...before.job, reference, clientId } })
    : fresh;
  return { ...row, ticked: before?.ticked };
}

type Reading = UseMutationResult<JobFile | FileProblem, Error, PickedFile | JobFile>;

/** Reads a picked file, or reads a file again once its columns have changed. */
export function useReadJobFile(): [Reading, Progress | undefined] {
  const [progress, setProgress] = useState<Progress>();
  const reading: Reading = useMutation({
    mutationFn: async (source) => {
      setProgress(undefined);
      const [table, before] = 'table' in source ? [source.table, source.rows] : [await readTable(source), []];
      if (typeof table === 'string') return table;
      const rows = await reviewRows(table, setProgress);
      return { name: source.name, table, rows: rows.map((row, at) => keepingChoices(row, before[at])) };
    },
    gcTime: 0,
  });
  return [reading, progress];
}
