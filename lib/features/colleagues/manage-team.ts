import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SentInvitation } from '@/domain/types/invitation';
import type { List } from '@/domain/types/list';
import { api } from '@/lib/api/client';
import { ACCOUNT_KEY } from '@/lib/features/account/account';

export type TeamChange = UseMutationResult<unknown, Error, string>;

export function useSentInvitations(): UseQueryResult<List<SentInvitation>> {
  return useQuery({
    queryKey: [...ACCOUNT_KEY, 'sent-invitations'],
    queryFn: () => api('GET /me/company/invitations'),
  });
}

function useTeamChange(mutationFn: (subject: string) => Promise<unknown>): TeamChange {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void client.invalidateQueries({ queryKey: ACCOUNT_KEY }),
  });
}

export function useInvite(): TeamChange {
  return useTeamChange((email) => api('POST /me/company/invitations', { body: { email } }));
}

export function useTakeInvitationBack(): TeamChange {
  return useTeamChange((id) => api('DELETE /me/company/invitations/:id', { id }));
}

export function useRemoveMember(): TeamChange {
  return useTeamChange((id) => api('DELETE /me/company/members/:id', { id }));
}

export function useHandCompanyOver(): TeamChange {
  return useTeamChange((userId) => api('PUT /me/company/owner', { body: { userId } }));
}
