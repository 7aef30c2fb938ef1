import { getLinkingURL } from 'expo-linking';
import { jwtDecode } from 'jwt-decode';
import type { Account, SignedIn, TokenClaims } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { reportCrash } from '@/lib/core/crash-reports';
import { inTurns } from '@/lib/core/in-turns';
import { openLink } from '@/lib/core/link';
import { openOfflineCache } from '@/lib/core/offline-cache';
import { queryClient } from '@/lib/core/query-client';
import { onChangeByOtherTab } from '@/lib/device/other-tabs';
import { eraseSavedFiles } from '@/lib/device/save-file';
import { clearToken, loadToken, storeToken } from '@/lib/device/token-storage';
import { ACCOUNT_KEY } from '@/lib/features/account/account';
import { restoreLanguage, shareLanguageWithServer } from '@/lib/features/account/language';
import { followOutbox } from '@/lib/features/sync/follow-outbox';
import { catchUpWithServer, followServer } from '@/lib/features/sync/follow-server';
import { loadLateModules } from '@/lib/late/modules';
import { type Session, useSession } from '@/stores/session';

const RENEW_TOKEN_AFTER_S = 7 * 24 * 3600;
const SIGNED_IN_PATH = /\/(seeker|employer|chat|account)\/.+/;

// One session has ended completely before the next begins.
const inTurn = inTurns();
let closeCurrent: (() => Promise<void>) | undefined;

async function renewOldToken(token: string): Promise<void> {
  const { iat, sid } = jwtDecode<TokenClaims>(token);
  if (Date.now() / 1000 - iat < RENEW_TOKEN_AFTER_S) return;
  const renewed = await api('POST /auth/refresh');
  await inTurn(async () => {
    if (useSession.getState().session?.id === sid) await storeToken(renewed.token);
  });
}

async function open(session: Session, account?: Account): Promise<void> {
  await loadLateModules();
  const eraseCache = await openOfflineCache(session.userId);
  if (account) queryClient.setQueryData(ACCOUNT_KEY, account);
  const link = openLink(session, {
    onOutcome: followOutbox,
    onReachable: () => {
      catchUpWithServer();
      shareLanguageWithServer();
    },
  });
  followServer(link.socket, session.userId);
  closeCurrent = async () => {
    link.close();
    useSession.setState({ session: null, offersPasskey: false });
    await eraseCache();
    await eraseSavedFiles().catch(reportCrash);
  };
  // If the queue cannot be read just now, flushing tries again.
  await link.outbox.load().catch(reportCrash);
  useSession.setState({ session });
  link.outbox.flush();
  // The next start tries again, and a token lasts for months.
  renewOldToken(session.token).catch(() => {});
}

async function switchTo(token: string | null, account?: Account): Promise<void> {
  const claims = token ? jwtDecode<TokenClaims>(token) : undefined;
  if (claims?.sid === useSession.getState().session?.id) return;
  await closeCurrent?.();
  closeCurrent = undefined;
  if (token && claims) await open({ id: claims.sid, userId: claims.sub, role: claims.role, token }, account);
}

export function beginSession({ token, user }: SignedIn): Promise<void> {
  return inTurn(async () => {
    await storeToken(token);
    await switchTo(token, user);
  });
}

/** Leaves the account's outbox and drafts on the device, for when the same user signs in again. */
export function closeSession(sessionId: string): Promise<void> {
  return inTurn(async () => {
    if (useSession.getState().session?.id !== sessionId) return;
    await clearToken().catch(reportCrash);
    await switchTo(null);
  });
}

function resumeStoredSession(): Promise<void> {
  // A token that cannot be read leaves the user signed out.
  return inTurn(() =>
    loadToken()
      .then(switchTo)
      .catch(() => switchTo(null)),
  );
}

/** Resumes the stored session, then follows the server's 401s and what other tabs do. Returns a function that stops. */
export function watchSession(): () => void {
  const wantedPath = getLinkingURL()?.match(SIGNED_IN_PATH)?.[0] ?? null;
  void restoreLanguage()
    .then(resumeStoredSession)
    .finally(() =>
      useSession.setState(({ session }) => ({ restored: true, wantedPath: session ? null : wantedPath })),
    );
  const stopWatchingTabs = onChangeByOtherTab('token', () => void resumeStoredSession());
  const stopWatchingServer = useSession.subscribe(({ deadSessionId }, previous) => {
    if (deadSessionId && deadSessionId !== previous.deadSessionId) void closeSession(deadSessionId);
  });
  return () => {
    stopWatchingTabs();
    stopWatchingServer();
  };
}
