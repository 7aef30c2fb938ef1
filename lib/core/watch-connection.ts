import { AppState } from 'react-native';
import { api } from '@/lib/api/client';
import { onNetworkChange } from '@/lib/device/network';
import { useConnection } from '@/stores/connection';
import type { AppSocket } from './socket';

// A reconnect that takes less than this shows no banner.
const GRACE_MS = 1000;
const PROBE_MS = 3000;

/** Keeps the connection store true, and calls `onReachable` whenever the server can be reached (again). */
export function watchConnection(socket: AppSocket, onReachable: () => void): () => void {
  let graceTimer: ReturnType<typeof setTimeout> | undefined;
  const markSocket = (socketDown: boolean): void => {
    clearTimeout(graceTimer);
    useConnection.setState({ socketDown });
  };
  socket.on('connect', () => {
    markSocket(false);
    onReachable();
  });
  socket.on('connect_error', () => markSocket(true));
  socket.on('disconnect', () => {
    graceTimer = setTimeout(() => markSocket(true), GRACE_MS);
  });

  // Asks only while requests and socket disagree. The client itself records how a call ends.
  const probeTimer = setInterval(() => {
    const { apiDown, socketDown } = useConnection.getState();
    if (apiDown !== socketDown) api('GET /health').catch(() => {});
  }, PROBE_MS);
  const stopWatchingApi = useConnection.subscribe(({ apiDown }, previous) => {
    if (previous.apiDown && !apiDown) onReachable();
  });

  const reconnect = (): void => void socket.disconnect().connect();
  const stopWatchingNetwork = onNetworkChange(reconnect);
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && !socket.connected) reconnect();
  });

  return () => {
    clearInterval(probeTimer);
    stopWatchingApi();
    stopWatchingNetwork();
    foreground.remove();
    markSocket(false);
  };
}
