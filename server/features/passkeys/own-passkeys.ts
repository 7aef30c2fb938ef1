import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type RegistrationResponseJSON,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL, isoUint8Array } from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';
import type { NewPasskey } from '@/domain/schemas/passkey';
import type { Passkey, PasskeyChallenge } from '@/domain/types/account';
import { orForbidden } from '@/server/access/policy';
import type { SessionUser } from '@/server/access/sessions';
import { enqueue } from '@/server/background/queue';
import type { Config } from '@/server/config';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/client';
import { passkeyChallenges, passkeys } from '@/server/db/schema/accounts';
import { readAccount } from '@/server/features/account/account';
import { lockCaller } from '@/server/features/account/lock-users';
import { requireRecentSignIn } from '@/server/features/auth/recent-sign-in';
import { invalidInput } from '@/server/validate';
import { transact, type Transaction } from '@/server/transaction';
import { CHALLENGE_LIFE_MS, issueChallenge, refusePasskey, takeChallenge } from './challenges';
import { expectations, relyingPartyId } from './relying-party';

const MAX_PASSKEYS = 20;

const passkeyFields = {
  id: passkeys.id,
  name: passkeys.name,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

/** Gives the credentials that the user has so far. */
async function requireRoomForPasskey(db: Db, userId: string): Promise<{ id: string }[]> {
  const held = await db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, userId));
  if (held.length >= MAX_PASSKEYS) throw invalidInput({ passkeys: `too_many:${MAX_PASSKEYS}` });
  return held;
}

export async function offerNewPasskey(
  tx: Transaction,
  user: SessionUser,
): Promise<PasskeyChallenge<PublicKeyCredentialCreationOptionsJSON>> {
  await requireRecentSignIn(tx, user);
  const { email, authId } = await readAccount(tx.db, user.id);
  const options = await generateRegistrationOptions({
    rpName: 'Kannwas',
    rpID: relyingPartyId(tx.ctx.config),
    userID: isoUint8Array.fromUTF8String(authId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFE_MS,
    excludeCredentials: await requireRoomForPasskey(tx.db, user.id),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return issueChallenge(tx, user.id, options);
}

/** We ask for no certificates, and the library would fetch a revocation list from any address that one names. */
function bringsCertificates({ response }: RegistrationResponseJSON): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  return (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c') !== undefined
  );
}

async function verifyNewCredential(
  config: Config,
  response: RegistrationResponseJSON,
  expectedChallenge: string,
): Promise<WebAuthnCredential> {
  if (bringsCertificates(response)) refusePasskey();
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge,
    ...expectations(config),
  });
  return registrationInfo?.credential.id === response.id ? registrationInfo.credential : refusePasskey();
}

export async function addPasskey(ctx: Context, user: SessionUser, input: NewPasskey): Promise<Passkey> {
  const userId = user.id;
  const challenge = await takeChallenge(ctx, userId, input.challengeId);
  const { id, publicKey, counter } = await verifyNewCredential(ctx.config, input.credential, challenge).catch(
    refusePasskey,
  );
  return transact(ctx, async (tx) => {
    await lockCaller(tx, userId);
    await requireRecentSignIn(tx, user);
    await requireRoomForPasskey(tx.db, userId);
    const [added] = await tx.db
      .insert(passkeys)
      .values({
        userId,
        credentialId: id,
        publicKey: Buffer.from(publicKey),
        counter,
        name: input.name,
        createdAt: tx.now,
      })
      .onConflictDoNothing()
      .returning(passkeyFields);
    if (!added) refusePasskey();
    await enqueue(tx, 'mail_new_passkey', [{ payload: { userId }, key: `${userId}:${added.id}` }]);
    return added;
  });
}

export function listPasskeys(db: Db, userId: string): Promise<Passkey[]> {
  return db
    .select(passkeyFields)
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
}

export async function removePasskey(db: Db, userId: string, id: string): Promise<void> {
  orForbidden(
    await db
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
      .returning({ id: passkeys.id }),
  );
}

export async function removeAllPasskeys(db: Db, userId: string): Promise<void> {
  await db.delete(passkeys).where(eq(passkeys.userId, userId));
  await db.delete(passkeyChallenges).where(eq(passkeyChallenges.userId, userId));
}
