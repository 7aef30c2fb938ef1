import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignOutEverywhere } from '@/domain/schemas/auth';
import { api } from '@/lib/api/client';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';
import { useSessionManager } from './session-manager';

type Leaving = UseMutationResult<void, Error, void>;

/** Works offline too: the server is told once it can be reached. */
export function useSignOut(): Leaving {
  const { signOut } = useSessionManager();
  return useMutation({ mutationFn: () => signOut() });
}

export function useSignOutEverywhere(): UseMutationResult<void, Error, SignOutEverywhere> {
  const { signOut } = useSessionManager();
  return useMutation({
    mutationFn: (body) => signOut(() => api('POST /auth/sign-out-everywhere', { body })),
  });
}

export function useDeleteAccount(): Leaving {
  const { signOut } = useSessionManager();
  return useMutation({
    mutationFn: () => signOut(() => api('DELETE /me')),
    onSuccess: () => showToast('success', i18n.t('settings:deleted')),
  });
}
