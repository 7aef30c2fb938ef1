import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { BranchInput } from '@/domain/schemas/branch';
import type { Company } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { patchAccount } from '@/lib/features/account/account';

function useBranchChange<Input>(
  mutationFn: (input: Input) => Promise<Company>,
): UseMutationResult<Company, Error, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (company) => patchAccount(client, { company }) });
}

/** Without an id it adds a branch. */
export function useSaveBranch(id?: string): UseMutationResult<Company, Error, BranchInput> {
  return useBranchChange((body) =>
    id ? api('PUT /me/company/branches/:id', { id, body }) : api('POST /me/company/branches', { body }),
  );
}

export function useRemoveBranch(): UseMutationResult<Company, Error, string> {
  return useBranchChange((id) => api('DELETE /me/company/branches/:id', { id }));
}
