import { useEffect } from 'react';
import { createDraftStore } from '@/stores/account-storage';
import { useAuth } from '@/stores/auth';

const useOffer = createDraftStore('passkey-offer', { due: false });

/** From the visit after a sign-in with a code, so that it never lies on a new user's first screens. */
export function usePasskeyOfferIsDue(): boolean {
  const signedInWithCode = useAuth((state) => state.signedInWithCode);
  const { due, loaded } = useOffer();
  useEffect(() => {
    if (loaded && signedInWithCode) useOffer.setState({ due: true });
  }, [loaded, signedInWithCode]);
  return due && !signedInWithCode;
}

export function closePasskeyOffer(): void {
  useOffer.setState({ due: false });
}
