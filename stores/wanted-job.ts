import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { JobDetail, JobSummary } from '@/domain/types/job';
import { deviceStorage } from './device-storage';

export type WantedJob = JobSummary & Pick<JobDetail, 'companyName' | 'logoUrl' | 'location'>;

const KEEP_MS = 7 * 24 * 3600_000;

const useStored = create(
  persist<{ job?: WantedJob; since: number }>(() => ({ since: 0 }), {
    name: 'wanted-job',
    version: 1,
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

/** The job on whose public page the user pressed Apply, from then until they have a profile and it has opened. */
export function useWantedJob(): WantedJob | undefined {
  return useStored(({ job }) => job);
}

export function rememberWantedJob(job: WantedJob): void {
  useStored.setState({ job, since: Date.now() });
}

export function forgetWantedJob(): void {
  useStored.setState({ job: undefined });
}

export async function restoreWantedJob(): Promise<void> {
  await useStored.persist.rehydrate();
  const { job, since } = useStored.getState();
  if (job && Date.now() - since > KEEP_MS) forgetWantedJob();
}
