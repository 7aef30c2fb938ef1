import { getRandomValues } from 'expo-crypto';

/** 128 random bits in hex. Not `randomUUID`, which a browser lacks without a secure context. */
export function randomId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
