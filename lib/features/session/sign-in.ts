import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { CodeAnswer, Confirmation } from '@/domain/schemas/auth';
import type { Locale } from '@/domain/vocabulary';
import { hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { type PasskeyObstacle, presentPasskey } from '@/lib/device/passkeys';
import { showToast } from '@/lib/device/toast';
import { i18n, useLocale } from '@/lib/translations/i18n';
import { useAuth } from '@/stores/auth';
import { forgetPendingSignIn, type SentCode, usePendingSignIn } from '@/stores/pending-sign-in';
import { useSessionManager } from './session-manager';

function sentCode(email: string, resendInSeconds: number = SIGN_IN_CODE.resendSeconds): SentCode {
  const now = Date.now();
  return {
    email,
    resendAt: now + resendInSeconds * 1000,
    expiresAt: now + SIGN_IN_CODE.validMinutes * 60_000,
    delayed: false,
  };
}

async function requestCode(email: string, locale: Locale): Promise<SentCode> {
  try {
    await api('POST /auth/code', { body: { email, locale } });
    return sentCode(email);
  } catch (error) {
    if (hasCode(error, 'resend_too_soon')) return sentCode(email, error.retryAfterSeconds);
    if (hasCode(error, 'mail_delayed')) return { ...sentCode(email, 0), delayed: true };
    throw error;
  }
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const locale = useLocale();
  return useMutation({ mutationFn: (email) => requestCode(email, locale) });
}

/** The server counts each wrong try and takes a right code once, so a code that it has judged gets that answer again. */
function useOncePerCode<Body extends Confirmation, Reply>(
  send: (body: Body) => Promise<Reply>,
): (body: Body) => Promise<Reply> {
  const [answers] = useState(() => new Map<string, Promise<Reply>>());
  return (body) => {
    const answer =
      answers.get(body.code) ??
      send(body).catch((error: unknown) => {
        if (!hasCode(error, 'wrong_code')) answers.delete(body.code);
        throw error;
      });
    answers.set(body.code, answer);
    return answer;
  };
}

export function useConfirmSession(): UseMutationResult<void, Error, Confirmation> {
  return useMutation({ mutationFn: useOncePerCode((body) => api('POST /auth/confirm', { body })) });
}

export function useSignInWithCode(): UseMutationResult<void, Error, CodeAnswer> {
  const { beginSession } = useSessionManager();
  const verify = useOncePerCode((body: CodeAnswer) => api('POST /auth/verify', { body }));
  return useMutation({
    mutationFn: async (body) => {
      const signedIn = await verify(body);
      await beginSession(signedIn);
      forgetPendingSignIn();
      useAuth.setState({ signedInWithCode: true });
      const { role } = signedIn.user;
      if (body.role && body.role !== role) showToast('info', i18n.t(`signIn:hasOtherRole.${role}`));
    },
    onError: (error) => {
      // The step stays on screen to say so, but the device keeps no deleted address.
      if (hasCode(error, 'account_deleted')) usePendingSignIn.persist.clearStorage();
    },
  });
}

export function useSignInWithPasskey(): UseMutationResult<PasskeyObstacle | undefined, Error, void> {
  const { beginSession } = useSessionManager();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api('POST /auth/passkey/options');
      const credential = await presentPasskey(options);
      if (typeof credential === 'string') return credential;
      await beginSession(await api('POST /auth/passkey/verify', { body: { challengeId, credential } }));
      forgetPendingSignIn();
    },
  });
}
