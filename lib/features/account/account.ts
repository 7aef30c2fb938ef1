import {
  type QueryClient,
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SettingsChange } from '@/domain/schemas/account';
import type { Account, Badges } from '@/domain/types/account';
import { api } from '@/lib/api/client';

export const ACCOUNT_KEY = ['account'];
export const BADGES_KEY = ['badges'];

export const accountOptions = queryOptions({ queryKey: ACCOUNT_KEY, queryFn: () => api('GET /me') });

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery(accountOptions);
}

/** For what renders below a guard, which waits for the account. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  if (!data) throw new Error('The account has not been loaded.');
  return data;
}

export function useOwnsCompany(): boolean {
  const { id, company } = useAccount();
  return company?.ownerUserId === id;
}

export function cachedAccount(client: QueryClient): Account | undefined {
  return client.getQueryData(ACCOUNT_KEY);
}

export function patchAccount(client: QueryClient, patch: Partial<Account>): void {
  client.setQueryData<Account>(ACCOUNT_KEY, (account) => account && { ...account, ...patch });
}

/** Shows the change at once, and takes it back if it cannot be saved. */
export function useChangeSettings(): UseMutationResult<Account, Error, SettingsChange, Account | undefined> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api('PATCH /me', { body }),
    onMutate: (change) => {
      const before = cachedAccount(client);
      patchAccount(client, change);
      return before;
    },
    onError: (_error, change, before) => {
      // Another switch may have been saved meanwhile.
      if (!before) return;
      patchAccount(
        client,
        Object.fromEntries(Object.entries(before).filter(([setting]) => setting in change)),
      );
    },
  });
}

export function useBadges(): Badges | undefined {
  return useQuery({ queryKey: BADGES_KEY, queryFn: () => api('GET /me/badges') }).data;
}
