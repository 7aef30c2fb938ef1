import {
  generateAuthenticationOptions,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';
import type { PasskeyAnswer } from '@/domain/schemas/passkey';
import type { PasskeyChallenge, SignedIn } from '@/domain/types/account';
import type { Context } from '@/server/context';
import { passkeys, users } from '@/server/db/schema/accounts';
import { Refusal } from '@/server/errors';
import { signIn } from '@/server/features/auth/sign-in';
import { transact, type Transaction } from '@/server/transaction';
import { CHALLENGE_LIFE_MS, issueChallenge, refusePasskey, takeChallenge } from './challenges';
import { expectations, relyingPartyId } from './relying-party';

/** Names no credentials, so it tells nobody who has an account. */
export async function offerPasskeySignIn(
  tx: Transaction,
): Promise<PasskeyChallenge<PublicKeyCredentialRequestOptionsJSON>> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(tx.ctx.config),
    userVerification: 'required',
    timeout: CHALLENGE_LIFE_MS,
  });
  return issueChallenge(tx, null, options);
}

export async function signInWithPasskey(
  ctx: Context,
  { challengeId, credential }: PasskeyAnswer,
): Promise<SignedIn> {
  const expectedChallenge = await takeChallenge(ctx, null, challengeId);
  return transact(ctx, async (tx) => {
    const [found] = await tx.db
      .select({ passkey: passkeys, user: users })
      .from(passkeys)
      .innerJoin(users, eq(users.id, passkeys.userId))
      .where(eq(passkeys.credentialId, credential.id))
      .for('share', { of: users });
    if (!found || found.user.deletedAt) throw new Refusal('passkey_unknown');

    const { id, credentialId, publicKey, counter } = found.passkey;
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: credential,
      expectedChallenge,
      credential: { id: credentialId, publicKey: new Uint8Array(publicKey), counter },
      ...expectations(ctx.config),
    }).catch(refusePasskey);
    if (!verified) refusePasskey();

    const { rowCount } = await tx.db
      .update(passkeys)
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: tx.now })
      .where(eq(passkeys.id, id));
    // It may have been removed while the user's row was waited for.
    if (!rowCount) throw new Refusal('passkey_unknown');
    return signIn(tx, found.user);
  });
}
