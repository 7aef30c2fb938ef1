import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { ProfileChange, ProfileInput } from '@/domain/schemas/profile';
import type { SeekerProfile } from '@/domain/types/account';
import { ApiError } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { refresh } from '@/lib/core/query-client';
import { cachedAccount, patchAccount, useAccount } from '@/lib/features/account/account';
import { DECK_KEY, DISCOVER_KEY } from '@/lib/features/discover/keys';

/** For screens after onboarding. */
export function useProfile(): SeekerProfile {
  const { profile } = useAccount();
  if (!profile) throw new Error('This account has no profile.');
  return profile;
}

function showProfile(client: QueryClient, profile: SeekerProfile, keepsDeck = false): SeekerProfile {
  patchAccount(client, { profile });
  // The old cards, and above all an old empty deck, would be wrong for the new profile.
  if (!keepsDeck) void client.resetQueries({ queryKey: DECK_KEY });
  refresh(client, DISCOVER_KEY);
  return profile;
}

export function useSaveProfile(): UseMutationResult<SeekerProfile, Error, ProfileInput> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (body) => showProfile(client, await api('PUT /me/profile', { body })),
  });
}

interface ChangeOptions {
  /** For a change that takes no card away: the deck stays in view while it loads again. */
  keepsDeck?: boolean;
}

/** Changes run one after the other, each on the result of the last, so that quick taps lose nothing. */
export function useChangeProfile({ keepsDeck }: ChangeOptions = {}): UseMutationResult<
  SeekerProfile,
  Error,
  (current: SeekerProfile) => ProfileChange
> {
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: async (change) => {
      const profile = cachedAccount(client)?.profile;
      if (!profile) throw new ApiError('profile_required');
      return showProfile(client, await api('PATCH /me/profile', { body: change(profile) }), keepsDeck);
    },
  });
}
