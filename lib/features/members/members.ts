import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { List } from '@/domain/types/list';
import type { Member } from '@/domain/types/member';
import { api } from '@/lib/api/client';
import { useSession } from '@/lib/core/session';
import { ACCOUNT_KEY } from '@/lib/features/account/account';

const MEMBERS_KEY = [...ACCOUNT_KEY, 'members'];

/** The company's owner and members, the user among them. */
export function useMembers(): UseQueryResult<List<Member>> {
  const enabled = useSession().role === 'employer';
  return useQuery({ queryKey: MEMBERS_KEY, queryFn: () => api('GET /me/company/members'), enabled });
}

export function useHasColleagues(): boolean {
  return (useMembers().data?.items.length ?? 0) > 1;
}

/** Colleagues know each other by their addresses. */
export function useColleagueName(): (userId: string) => string {
  const { t } = useTranslation('chat');
  const ownId = useSession().userId;
  const members = useMembers().data?.items;
  return (id) => (id === ownId ? t('you') : (members?.find(({ userId }) => userId === id)?.email ?? '…'));
}
