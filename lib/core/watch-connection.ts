import { AppState } from 'react-native';
import type { ApiError } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { onNetworkChange } from '@/lib/device/network';
import { useConnection } from '@/stores/connection';
import type { AppSocket } from './socket';

// A reconnect that takes less than this shows no banner.
const GRACE_MS = 1000;
const PROBE_MS = 3000;

/** One call without an answer proves nothing about the others, so the health check decides. */
function watchApi(onBack: () => void): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function probe(): Promise<void> {
    const apiDown = await api('GET /health').then(
      () => false,
      ({ status }: ApiError) => status === undefined,
    );
    if (stopped) return;
    const wasDown = useConnection.getState().apiDown;
    useConnection.setState({ apiDown, apiInDoubt: apiDown });
    if (apiDown) probeTimer = setTimeout(() => void probe(), PROBE_MS);
    else if (wasDown) onBack();
  }

  useConnection.setState({ apiInDoubt: false });
  const unsubscribe = useConnection.subscribe(({ apiInDoubt }, previous) => {
    if (apiInDoubt && !previous.apiInDoubt) void probe();
  });
  return () => {
    stopped = true;
    clearTimeout(probeTimer);
    unsubscribe();
  };
}

/** Keeps the connection store true, and calls `onReachable` whenever the server can be reached (again). */
export function watchConnection(socket: AppSocket, onReachable: () => void): () => void {
  let graceTimer: ReturnType<typeof setTimeout> | undefined;
  const markSocket = (socketDown: boolean): void => {
    clearTimeout(graceTimer);
    useConnection.setState(socketDown ? { socketDown, apiInDoubt: true } : { socketDown });
  };
  socket.on('connect', () => {
    markSocket(false);
    onReachable();
  });
  socket.on('connect_error', () => markSocket(true));
  socket.on('disconnect', () => {
    graceTimer = setTimeout(() => markSocket(true), GRACE_MS);
  });

  const stopWatchingApi = watchApi(onReachable);

  const reconnect = (): void => void socket.disconnect().connect();
  const stopWatchingNetwork = onNetworkChange(reconnect);
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && !socket.connected) reconnect();
  });

  return () => {
    stopWatchingApi();
    stopWatchingNetwork();
    foreground.remove();
    clearTimeout(graceTimer);
    useConnection.setState(useConnection.getInitialState());
  };
}
