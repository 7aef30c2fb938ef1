import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { DISCOVER_KEY } from './keys';

export function useJobsHiddenByHours(): number | undefined {
  const queryKey = [...DISCOVER_KEY, 'hidden-by-hours'];
  return useQuery({ queryKey, queryFn: () => api('GET /me/hidden-by-hours') }).data?.jobs;
}
