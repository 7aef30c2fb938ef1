import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { ApiError } from '@/lib/api/api-error';
import { type Client, createClient } from '@/lib/api/create-client';
import { serverUrl } from '@/lib/core/config';
import { inTurns } from '@/lib/core/in-turns';
import { onNetworkChange } from '@/lib/device/network';
import { storedAccountIds, wipeAccount } from '@/stores/account-storage';
import { useAuth } from '@/stores/auth';

const SIGN_OUT_PREFIX = 'sign-out:';
const RETRY_MS = 30_000;

/** Keeps the session's id and not its token, so that what stays on the device can end the session and do nothing else. */
export function queueSignOut(sessionId: string): Promise<void> {
  return AsyncStorage.setItem(SIGN_OUT_PREFIX + sessionId, 'queued');
}

async function sendSignOuts(client: Client): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(SIGN_OUT_PREFIX));
  for (const key of keys) {
    const answer = await client('POST /auth/revoke', {
      body: { sessionId: key.slice(SIGN_OUT_PREFIX.length) },
    });
    // Some Wi-Fi portals answer everything with a success of their own.
    if (answer !== undefined) throw new ApiError('offline');
    await AsyncStorage.removeItem(key);
  }
}

async function wipeDeletedAccounts(client: Client): Promise<void> {
  for (const userId of await storedAccountIds()) {
    if (userId === useAuth.getState().credentials?.userId) continue;
    const { deleted } = await client('POST /auth/account-status', { body: { userId } });
    if (deleted) await wipeAccount(userId);
  }
}

interface PastSessions {
  /** Tells the server of queued sign-outs, and wipes what deleted accounts have left on this device. */
  clearUp: () => void;
  /** Clears up again whenever the server may have come within reach. Returns a function that stops. */
  watch: () => () => void;
}

export function createPastSessions(): PastSessions {
  const inTurn = inTurns();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let watching = false;

  async function attempt(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      const client = createClient(serverUrl());
      await sendSignOuts(client);
      await wipeDeletedAccounts(client);
    } catch {
      if (watching) retryTimer = setTimeout(clearUp, RETRY_MS);
    }
  }
  const clearUp = (): void => void inTurn(attempt);

  function watch(): () => void {
    watching = true;
    const stopWatchingNetwork = onNetworkChange(clearUp);
    const foreground = AppState.addEventListener('change', (appState) => appState === 'active' && clearUp());
    return () => {
      watching = false;
      clearTimeout(retryTimer);
      stopWatchingNetwork();
      foreground.remove();
    };
  }

  return { clearUp, watch };
}
