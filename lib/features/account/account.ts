import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SettingsChange } from '@/domain/schemas/account';
import type { Account, Badges } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { queryClient } from '@/lib/core/query-client';

export const ACCOUNT_KEY = ['account'];
export const BADGES_KEY = ['badges'];

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => api('GET /me') });
}

/** For what renders below a guard, which waits for the account. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  if (!data) throw new Error('The account has not been loaded.');
  return data;
}

export function cachedAccount(): Account | undefined {
  return queryClient.getQueryData(ACCOUNT_KEY);
}

export function patchAccount(patch: Partial<Account>): void {
  queryClient.setQueryData<Account>(ACCOUNT_KEY, (account) => account && { ...account, ...patch });
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export function useChangeSettings(): UseMutationResult<Account, Error, SettingsChange, Account | undefined> {
  return useMutation({
    mutationFn: (body) => api('PATCH /me', { body }),
    onMutate: (change) => {
      const before = cachedAccount();
      patchAccount(change);
      return before;
    },
    onError: (_error, change, before) => {
      // Another switch may have been saved meanwhile, or someone else may have signed in.
      if (!before || before.id !== cachedAccount()?.id) return;
      patchAccount(Object.fromEntries(Object.entries(before).filter(([setting]) => setting in change)));
    },
  });
}

export function useBadges(): Badges | undefined {
  return useQuery({ queryKey: BADGES_KEY, queryFn: () => api('GET /me/badges') }).data;
}
