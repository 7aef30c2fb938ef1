import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UnsubscribeLink } from '@/domain/schemas/account';
import type { Operator } from '@/domain/types/account';
import { api } from '@/lib/api/client';

export const LEGAL_PAGES = ['privacy', 'terms', 'imprint', 'delete-account'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export function useOperator(): UseQueryResult<Operator> {
  return useQuery({ queryKey: ['operator'], queryFn: () => api('GET /operator') });
}

export function useUnsubscribe(): UseMutationResult<void, Error, UnsubscribeLink> {
  return useMutation({ mutationFn: (query) => api('POST /mail/unsubscribe', { query }) });
}
