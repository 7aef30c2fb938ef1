import { addNetworkStateListener } from 'expo-network';

/** A hint and no more: it fires when the device joins, leaves or changes its network. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected }) => {
    // Android also reports every change of signal strength.
    const current = `${type} ${isConnected}`;
    if (current !== last) listener();
    last = current;
  });
  return () => subscription.remove();
}
