import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { CodeAnswer } from '@/domain/schemas/auth';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { presentPasskey } from '@/lib/device/passkeys';
import { showToast } from '@/lib/device/toast';
import { loadLateModules } from '@/lib/late/modules';
import { i18n, useLocale } from '@/lib/translations/i18n';
import { useAuth } from '@/stores/auth';
import { useSessionManager } from './session-manager';

export interface SentCode {
  email: string;
  /** When another code may be asked for, in milliseconds. */
  resendAt: number;
}

/** A code that is still on its way counts as sent. */
export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const locale = useLocale();
  return useMutation({
    mutationFn: async (email) => {
      const waitSeconds = await api('POST /auth/code', { body: { email, locale } }).catch(
        (error: unknown) => {
          if (!hasCode(error, 'resend_too_soon')) throw error;
          return error.retryAfterSeconds;
        },
      );
      // Fetched while the user reads the mail. If it fails, the session asks again.
      loadLateModules().catch(() => {});
      return { email, resendAt: Date.now() + (waitSeconds ?? SIGN_IN_CODE.resendSeconds) * 1000 };
    },
  });
}

export function useSignInWithCode(): UseMutationResult<void, Error, CodeAnswer> {
  const { beginSession } = useSessionManager();
  return useMutation({
    mutationFn: async (body) => {
      const signedIn = await api('POST /auth/verify', { body });
      await beginSession(signedIn);
      useAuth.setState({ offersPasskey: true });
      const { role } = signedIn.user;
      if (body.role && body.role !== role) showToast('info', i18n.t(`signIn:hasOtherRole.${role}`));
    },
  });
}

export function useSignInWithPasskey(): UseMutationResult<void, Error, void> {
  const { beginSession } = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api('POST /auth/passkey/options');
      const credential = await presentPasskey(options);
      if (credential)
        await beginSession(await api('POST /auth/passkey/verify', { body: { challengeId, credential } }));
    },
  });
}
