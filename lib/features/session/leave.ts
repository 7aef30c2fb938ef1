import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createClient } from '@/lib/api/create-client';
import { serverUrl } from '@/lib/core/config';
import { type Session, useSession } from '@/lib/core/session';
import { showToast } from '@/lib/device/toast';
import { i18n } from '@/lib/translations/i18n';
import { wipeAccount } from '@/stores/account-storage';
import { useSessionManager } from './session-manager';

type SessionEndpoint = 'POST /auth/sign-out' | 'POST /auth/sign-out-everywhere' | 'DELETE /me';
export type Leaving = UseMutationResult<void, Error, void>;

// Not through `api`: these calls end the session, and the socket may learn of that before their answer is here.
function tellServer(session: Session, endpoint: SessionEndpoint): Promise<void> {
  return createClient(serverUrl(), session.token)(endpoint);
}

function useLeave(endOnServer: (session: Session) => Promise<void> | void): Leaving {
  const session = useSession();
  const { endSession } = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      await endOnServer(session);
      await endSession(session.id);
      await wipeAccount(session.userId);
    },
  });
}

/** Works offline too: the token is then gone from the device, and its session runs out. */
export function useSignOut(): Leaving {
  return useLeave((session) => void tellServer(session, 'POST /auth/sign-out').catch(() => {}));
}

export function useSignOutEverywhere(): Leaving {
  return useLeave((session) => tellServer(session, 'POST /auth/sign-out-everywhere'));
}

export function useDeleteAccount(): Leaving {
  return useLeave(async (session) => {
    await tellServer(session, 'DELETE /me');
    showToast('success', i18n.t('settings:deleted'));
  });
}
