import { type Href, router } from 'expo-router';

/** After a reload or a deep link there is no history, so the fallback opens instead. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
