import { jwtDecode } from 'jwt-decode';
import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Account, SignedIn, TokenClaims } from '@/domain/types/account';
import { api } from '@/lib/api/client';
import { reportCrash } from '@/lib/core/crash-reports';
import { inTurns } from '@/lib/core/in-turns';
import { eraseOfflineCache } from '@/lib/core/offline-cache';
import type { Session } from '@/lib/core/session';
import { onChangeByOtherTab } from '@/lib/device/other-tabs';
import { eraseSavedFiles } from '@/lib/device/save-file';
import { useToasts } from '@/lib/device/toast';
import { clearToken, storeToken } from '@/lib/device/token-storage';
import { restoreLanguage } from '@/lib/features/account/language';
import { removeAccountKeys, wipeAccount } from '@/stores/account-storage';
import { type Credentials, type SessionEnd, useAuth } from '@/stores/auth';
import { restorePendingSignIn } from '@/stores/pending-sign-in';
import { restoreWantedJob } from '@/stores/wanted-job';
import { useWantedScreen } from '@/stores/wanted-screen';
import { credentialsOf, loadCredentials } from './credentials';
import { openSession } from './open-session';
import { createPastSessions, queueSignOut } from './past-sessions';

interface SessionState {
  /** False until the stored token has been looked at. */
  restored: boolean;
  session: Session | null;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Resumes the stored session, then follows the server's 401s and what other tabs do. Returns a function that stops. */
  start: () => () => void;
  beginSession: (signedIn: SignedIn) => Promise<void>;
  /** Wipes the account from this device. Without a call that ends the session on the server, a sign-out is queued. */
  signOut: (endOnServer?: () => Promise<void>) => Promise<void>;
}

const RENEW_TOKEN_AFTER_S = 7 * 24 * 3600;

export function createSessionManager(): SessionManager {
  const state = createStore<SessionState>(() => ({ restored: false, session: null }));
  const currentId = (): string | undefined => state.getState().session?.id;
  // One session has ended completely before the next begins.
  const inTurn = inTurns();
  const pastSessions = createPastSessions();

  async function renewOldToken({ id, token }: Credentials): Promise<void> {
    if (Date.now() / 1000 - jwtDecode<TokenClaims>(token).iat < RENEW_TOKEN_AFTER_S) return;
    const renewed = await api('POST /auth/refresh');
    await inTurn(async () => {
      if (currentId() === id) await storeToken(renewed.token);
    });
  }

  function close(): void {
    state.getState().session?.close();
    state.setState({ session: null });
    useAuth.setState({ credentials: null, signedInWithCode: false });
  }

  /** A user who did not sign out here finds their outbox and drafts again at the next sign-in. */
  async function closeForGood(how: SessionEnd): Promise<void> {
    const { session } = state.getState();
    if (!session) return;
    useAuth.setState({ lastSessionEnded: how });
    close();
    useToasts.setState({ toasts: [] });
    await (how === 'here' ? wipeAccount : eraseOfflineCache)(session.userId).catch(reportCrash);
    await eraseSavedFiles().catch(reportCrash);
    pastSessions.clearUp();
  }

  async function switchTo(credentials: Credentials | null, account?: Account): Promise<void> {
    if (credentials?.id === currentId()) return;
    await closeForGood('elsewhere');
    if (!credentials) return;
    useAuth.setState({ credentials, lastSessionEnded: null });
    state.setState({ session: await openSession(credentials, account) });
    // The next start tries again, and a token lasts for months.
    renewOldToken(credentials).catch(() => {});
  }

  const resumeStoredSession = (): Promise<void> => inTurn(async () => switchTo(await loadCredentials()));

  const beginSession: SessionManager['beginSession'] = ({ token, user }) =>
    inTurn(async () => {
      // A removed member's drafts and queue must not follow them into another company.
      if (user.role === 'employer' && !user.company) await removeAccountKeys(user.id).catch(reportCrash);
      await storeToken(token);
      await switchTo(credentialsOf(token), user);
    });

  async function endSession(how: SessionEnd): Promise<void> {
    await clearToken().catch(reportCrash);
    await closeForGood(how);
  }

  // In one turn, since the socket may learn of the session's end before the call's answer is here.
  const signOut: SessionManager['signOut'] = (endOnServer) =>
    inTurn(async () => {
      const { session } = state.getState();
      if (!session) return;
      await (endOnServer ? endOnServer() : queueSignOut(session.id).catch(reportCrash));
      await endSession('here');
    });

  const endDeadSession = (sessionId: string): Promise<void> =>
    inTurn(async () => {
      if (currentId() === sessionId) await endSession('elsewhere');
    });

  function start(): () => void {
    void Promise.all([
      restoreLanguage(),
      restorePendingSignIn(),
      restoreWantedJob(),
      useWantedScreen.persist.rehydrate(),
    ])
      .then(resumeStoredSession)
      .finally(() => {
        state.setState({ restored: true });
        pastSessions.clearUp();
      });
    const stopWatchingPast = pastSessions.watch();
    const stopWatchingTabs = onChangeByOtherTab('token', () => void resumeStoredSession());
    const stopWatchingServer = useAuth.subscribe(({ deadSessionId }, previous) => {
      if (deadSessionId && deadSessionId !== previous.deadSessionId) void endDeadSession(deadSessionId);
    });
    return () => {
      stopWatchingPast();
      stopWatchingTabs();
      stopWatchingServer();
      close();
    };
  }

  return { state, start, beginSession, signOut };
}

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('There is no SessionProvider above this component.');
  return manager;
}
