import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data) => createHash('sha256').update(data).digest();
const base64url = (bytes) => Buffer.from(bytes).toString('base64url');
const FLAGS = { present: 0x01, verified: 0x04, hasKey: 0x40 };

/** A device that holds one P-256 passkey. `bent` makes one of its answers differ from an honest one. */
export function createAuthenticator(id = randomBytes(32)) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const coordinate = (value) => new Uint8Array(Buffer.from(value, 'base64url'));
  const coseKey = isoCBOR.encode(
    new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, coordinate(x)).set(-3, coordinate(y)),
  );

  function ceremony(
    type,
    challenge,
    { rpId, origin = 'http://localhost', verified = true, counter = 0 },
    key = [],
  ) {
    const header = Buffer.alloc(5);
    header.writeUInt8(FLAGS.present | (verified && FLAGS.verified) | (key.length && FLAGS.hasKey));
    header.writeUInt32BE(counter, 1);
    return {
      clientData: Buffer.from(JSON.stringify({ type, challenge, origin })),
      authData: Buffer.concat([sha256(rpId), header, ...key]),
    };
  }

  const credential = (clientData, response) => ({
    id: base64url(id),
    rawId: base64url(id),
    type: 'public-key',
    clientExtensionResults: {},
    response: { clientDataJSON: base64url(clientData), ...response },
  });

  return {
    id,
    create: ({ challengeId, options }, bent = {}) => {
      const key = [Buffer.alloc(16), Buffer.from([0, id.length]), id, coseKey];
      const { clientData, authData } = ceremony(
        'webauthn.create',
        options.challenge,
        { rpId: options.rp.id, ...bent },
        key,
      );
      const attestation = new Map()
        .set('fmt', bent.format ?? 'none')
        .set('attStmt', new Map(bent.statement))
        .set('authData', new Uint8Array(authData));
      return {
        challengeId,
        credential: credential(clientData, { attestationObject: base64url(isoCBOR.encode(attestation)) }),
      };
    },
    get: ({ challengeId, options }, bent = {}) => {
      const { clientData, authData } = ceremony('webauthn.get', options.challenge, {
        rpId: options.rpId,
        ...bent,
      });
      const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey);
      return {
        challengeId,
        credential: credential(clientData, {
          authenticatorData: base64url(authData),
          signature: base64url(signature),
        }),
      };
    },
  };
}

export async function addPasskey(user, device = createAuthenticator(), bent = {}) {
  const answer = device.create(await user.ok('POST /me/passkeys/options'), bent);
  return { device, ...(await user.call('POST /me/passkeys', { ...answer, name: 'My phone' })) };
}

export async function signInWithPasskey({ nobody }, device, bent = {}) {
  return nobody.call(
    'POST /auth/passkey/verify',
    device.get(await nobody.ok('POST /auth/passkey/options'), bent),
  );
}
