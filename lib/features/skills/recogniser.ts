import { useQuery } from '@tanstack/react-query';
import type { Recogniser } from '@/domain/recogniser/recogniser';

/** The only way to it: it is the app's heaviest part, and what two routes import joins the first web load. */
export async function loadRecogniser(): Promise<Recogniser> {
  return (await import('@/domain/recogniser/recogniser')).recogniser;
}

/** Starts the download, and keeps trying until it is there. */
export function useRecogniser(): Recogniser | undefined {
  return useQuery({
    queryKey: ['recogniser'],
    queryFn: loadRecogniser,
    staleTime: 'static',
    retry: true,
    structuralSharing: false,
  }).data;
}
