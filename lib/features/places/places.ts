import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FoundPlaces, Place } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import { api } from '@/lib/api/client';
import { useDebounced } from '@/lib/core/use-debounced';
import { devicePosition, type NoPosition } from '@/lib/device/location';

function findPlaces(typed: string): Promise<FoundPlaces> {
  const query = [...typed].slice(0, LIMITS.address.max).join('');
  return api('POST /places/geocode', { body: { query } });
}

/** Several places are namesakes to choose from. None is the error `place_not_found`. */
export function useFindPlaces(): UseMutationResult<Place[], Error, string> {
  return useMutation({ mutationFn: async (typed) => (await findPlaces(typed)).items });
}

/** The same for a text that is still being typed. It stays pending until the typing pauses. */
export function usePlacesWhileTyping(typed: string): UseQueryResult<FoundPlaces> {
  const query = typed.trim();
  const debounced = useDebounced(query);

  return useQuery({
    queryKey: ['places', query],
    queryFn: () => findPlaces(query),
    enabled: query !== '' && query === debounced,
    gcTime: 0,
  });
}

/** The device's position under the name of the nearest place. */
export function useLocateDevice(): UseMutationResult<Place | NoPosition, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const position = await devicePosition();
      if (typeof position === 'string') return position;
      const { label } = await api('POST /places/nearest', { body: position });
      return { ...position, label };
    },
  });
}
