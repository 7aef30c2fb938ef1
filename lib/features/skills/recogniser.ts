import { useQuery } from '@tanstack/react-query';
import { packOf } from '@/domain/languages/locales';
import type { Recogniser } from '@/domain/recogniser/recogniser';
import type { Locale } from '@/domain/vocabulary';
import { i18n, useLocale } from '@/lib/translations/i18n';

/** The only way to it: it is the app's heaviest part, and what two routes import joins the first web load. */
export async function loadRecogniser(): Promise<Recogniser> {
  const [{ recogniser, recogniserWith }, words] = await Promise.all([
    import('@/domain/recogniser/recogniser'),
    packOf(i18n.language as Locale)?.loadWords(),
  ]);
  return words ? recogniserWith(words) : recogniser;
}

/** Starts the download, and keeps trying until it is there. */
export function useRecogniser(): Recogniser | undefined {
  return useQuery({
    queryKey: ['recogniser', useLocale()],
    queryFn: loadRecogniser,
    staleTime: 'static',
    retry: true,
    structuralSharing: false,
  }).data;
}
