export const DISCOVER_KEY = ['discover'];
export const DECK_KEY = [...DISCOVER_KEY, 'deck'];
export const SAVED_JOBS_KEY = [...DISCOVER_KEY, 'saved'];
export const OPPORTUNITIES_KEY = [...DISCOVER_KEY, 'opportunities'];
export const JOB_DETAILS_KEY = [...DISCOVER_KEY, 'job'];

export function jobDetailKey(jobId: string): string[] {
  return [...JOB_DETAILS_KEY, jobId];
}
