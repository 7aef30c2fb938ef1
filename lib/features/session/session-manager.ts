import { getLinkingURL } from 'expo-linking';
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
import { clearToken, storeToken } from '@/lib/device/token-storage';
import { restoreLanguage } from '@/lib/features/account/language';
import { type Credentials, useAuth } from '@/stores/auth';
import { credentialsOf, loadCredentials } from './credentials';
import { openSession } from './open-session';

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
  /** Leaves the account's outbox and drafts on the device, for when the same user signs in again. */
  endSession: (sessionId: string) => Promise<void>;
}

const RENEW_TOKEN_AFTER_S = 7 * 24 * 3600;
const SIGNED_IN_PATH = /\/(seeker|employer|chat|account)\/.+/;

export function createSessionManager(): SessionManager {
  const state = createStore<SessionState>(() => ({ restored: false, session: null }));
  const currentId = (): string | undefined => state.getState().session?.id;
  // One session has ended completely before the next begins.
  const inTurn = inTurns();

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
    useAuth.setState({ credentials: null, offersPasskey: false });
  }

  async function switchTo(credentials: Credentials | null, account?: Account): Promise<void> {
    const { session } = state.getState();
    if (credentials?.id === session?.id) return;
    if (session) {
      close();
      await eraseOfflineCache(session.userId);
      await eraseSavedFiles().catch(reportCrash);
    }
    if (!credentials) return;
    useAuth.setState({ credentials });
    state.setState({ session: await openSession(credentials, account) });
    // The next start tries again, and a token lasts for months.
    renewOldToken(credentials).catch(() => {});
  }

  const resumeStoredSession = (): Promise<void> => inTurn(async () => switchTo(await loadCredentials()));

  const beginSession: SessionManager['beginSession'] = ({ token, user }) =>
    inTurn(async () => {
      await storeToken(token);
      await switchTo(credentialsOf(token), user);
    });

  const endSession: SessionManager['endSession'] = (sessionId) =>
    inTurn(async () => {
      if (currentId() !== sessionId) return;
      await clearToken().catch(reportCrash);
      await switchTo(null);
    });

  function start(): () => void {
    const wantedPath = getLinkingURL()?.match(SIGNED_IN_PATH)?.[0] ?? null;
    void restoreLanguage()
      .then(resumeStoredSession)
      .finally(() => {
        if (!currentId()) useAuth.setState({ wantedPath });
        state.setState({ restored: true });
      });
    const stopWatchingTabs = onChangeByOtherTab('token', () => void resumeStoredSession());
    const stopWatchingServer = useAuth.subscribe(({ deadSessionId }, previous) => {
      if (deadSessionId && deadSessionId !== previous.deadSessionId) void endSession(deadSessionId);
    });
    return () => {
      stopWatchingTabs();
      stopWatchingServer();
      close();
    };
  }

  return { state, start, beginSession, endSession };
}

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) throw new Error('There is no SessionProvider above this component.');
  return manager;
}
