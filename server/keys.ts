import { createHmac, hkdfSync, webcrypto } from 'node:crypto';

type HashPurpose = 'address' | 'sign-in code' | 'network address' | 'unsubscribe';

export interface Keys {
  session: webcrypto.CryptoKey;
  /** A keyed hash: without the secret, a stored one cannot be tested against guesses. */
  hash: (purpose: HashPurpose, value: string) => string;
}

export async function deriveKeys(secret: string): Promise<Keys> {
  const derive = (use: string): Buffer<ArrayBuffer> =>
    Buffer.from(hkdfSync('sha256', secret, 'kannwas', use, 32));
  const hashKey = derive('hash');
  return {
    session: await webcrypto.subtle.importKey(
      'raw',
      derive('session'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    hash: (purpose, value) =>
      createHmac('sha256', hashKey).update(`${purpose}\n${value}`).digest('base64url'),
  };
}
