export const DISCOVER_KEY = ['discover'];
export const DECK_KEY = [...DISCOVER_KEY, 'deck'];
export const OPPORTUNITIES_KEY = [...DISCOVER_KEY, 'opportunities'];

export function jobDetailKey(jobId: string): string[] {
  return [...DISCOVER_KEY, 'job', jobId];
}
