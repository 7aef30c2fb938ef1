import { router } from 'expo-router';

/** Closes the pages over the deck, where a link would open a second one. */
export function backToDiscover(): void {
  router.dismissTo('/seeker/discover');
}
