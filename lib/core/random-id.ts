import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `randomUUID`, which a browser lacks without a secure context. */
export function randomId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
