import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { WiderSearches } from '@/domain/types/wider-searches';
import { api } from '@/lib/api/client';
import { DISCOVER_KEY } from './keys';

export function useWiderSearches(): UseQueryResult<WiderSearches> {
  return useQuery({
    queryKey: [...DISCOVER_KEY, 'wider-searches'],
    queryFn: () => api('GET /me/wider-searches'),
  });
}
