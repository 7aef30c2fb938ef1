import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Account } from '@/domain/types/account';
import type { Invitation } from '@/domain/types/invitation';
import type { List } from '@/domain/types/list';
import { api } from '@/lib/api/client';
import { patchAccount } from '@/lib/features/account/account';

export function useInvitations(): UseQueryResult<List<Invitation>> {
  return useQuery({ queryKey: ['invitations'], queryFn: () => api('GET /me/invitations'), staleTime: 0 });
}

export function useAcceptInvitation(): UseMutationResult<Account, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('POST /invitations/:id/accept', { id }),
    onSuccess: (account) => patchAccount(client, account),
  });
}
