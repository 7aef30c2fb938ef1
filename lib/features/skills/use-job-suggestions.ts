import { useMemo } from 'react';
import type { JobSuggestions } from '@/domain/recogniser/ads/suggest-for-job';
import { useDebounced } from '@/lib/core/use-debounced';
import { useRecogniser } from './recogniser';

/** Follows a job's texts while they are typed. There are none until the recogniser has come. */
export function useJobSuggestions(typedTitle: string, typedDescription: string): JobSuggestions | undefined {
  const recogniser = useRecogniser();
  const title = useDebounced(typedTitle);
  const description = useDebounced(typedDescription);
  return useMemo(() => recogniser?.suggestForJob(title, description), [recogniser, title, description]);
}
