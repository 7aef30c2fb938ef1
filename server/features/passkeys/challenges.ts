import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { PasskeyChallenge } from '@/domain/types/account';
import type { Context } from '@/server/context';
import { passkeyChallenges } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';

export const CHALLENGE_LIFE_MS = 5 * 60_000;

export function refusePasskey(): never {
  throw new Refusal('passkey_refused');
}

export async function issueChallenge<Options extends { challenge: string }>(
  { db, now }: Transaction,
  userId: string | null,
  options: Options,
): Promise<PasskeyChallenge<Options>> {
  const expiresAt = addMilliseconds(now, CHALLENGE_LIFE_MS).toISOString();
  const { id } = only(
    await db
      .insert(passkeyChallenges)
      .values({ challenge: options.challenge, userId, expiresAt })
      .returning(),
  );
  return { challengeId: id, options };
}

/** Runs outside any transaction, so that a refused answer uses its challenge up too. */
export async function takeChallenge(
  { db, clock }: Context,
  userId: string | null,
  id: string,
): Promise<string> {
  const [taken] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.id, id),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, clock().toISOString()),
      ),
    )
    .returning();
  return taken?.challenge ?? refusePasskey();
}
