import { timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isBefore } from 'date-fns/isBefore';
import { eq } from 'drizzle-orm';
import type { ErrorCode } from '@/domain/errors';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { CodeAnswer } from '@/domain/schemas/auth';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { signInCodes } from '@/server/db/schema/accounts';
import { Refusal } from '@/server/errors';
import { transact, type Transaction } from '@/server/transaction';
import { canonicalAddress, hashAddress } from './addresses';

type CodeRow = typeof signInCodes.$inferSelect;

const SHORT_LOCK = { tries: 5, minutes: 15 };
export const DAY_LOCK = { tries: 20, minutes: 24 * 60 };

export function refuseUntil(end: Date | string | null, now: string, code: ErrorCode): void {
  const retryAfterSeconds = end ? differenceInSeconds(end, now, { roundingMethod: 'ceil' }) : 0;
  if (retryAfterSeconds > 0) throw new Refusal(code, { retryAfterSeconds });
}

export function hashCode(ctx: Context, email: string, code: string): string {
  return ctx.keys.hash('sign-in code', `${canonicalAddress(email)}\n${code}`);
}

function holdsCode(row: CodeRow, typedHash: string, now: string): boolean {
  return [row, ...row.unconfirmedCodes].some(
    ({ codeHash, sentAt }) =>
      codeHash !== null &&
      isBefore(now, addMinutes(sentAt, SIGN_IN_CODE.validMinutes)) &&
      timingSafeEqual(Buffer.from(codeHash), Buffer.from(typedHash)),
  );
}

/** The try that starts a lock says how long it lasts. */
async function countWrongTry({ db, now }: Transaction, row: CodeRow): Promise<Refusal> {
  const sameDay = row.lastWrongAt !== null && isBefore(now, addMinutes(row.lastWrongAt, DAY_LOCK.minutes));
  const wrongTries = (sameDay ? row.wrongTries : 0) + 1;
  const lock = [DAY_LOCK, SHORT_LOCK].find(({ tries }) => wrongTries % tries === 0);
  await db
    .update(signInCodes)
    .set({ wrongTries, lastWrongAt: now, lockedUntil: lock && addMinutes(now, lock.minutes).toISOString() })
    .where(eq(signInCodes.addressHash, row.addressHash));
  return new Refusal('wrong_code', lock && { retryAfterSeconds: lock.minutes * 60 });
}

/** Uses the code up and runs `task`, with the language that it was asked for in. If the task fails, the code stays valid. */
export async function redeemCode<Result>(
  ctx: Context,
  { email, code }: Pick<CodeAnswer, 'email' | 'code'>,
  task: (tx: Transaction, locale: Locale) => Promise<Result>,
): Promise<Result> {
  const ofAddress = eq(signInCodes.addressHash, hashAddress(ctx, email));
  const outcome = await transact(ctx, async (tx) => {
    const [row] = await tx.db.select().from(signInCodes).where(ofAddress).for('update');
    if (!row) throw new Refusal('wrong_code');
    refuseUntil(row.lockedUntil, tx.now, 'code_locked');
    // Not thrown, since the count must be committed.
    if (!holdsCode(row, hashCode(ctx, email, code), tx.now)) return countWrongTry(tx, row);
    await tx.db.delete(signInCodes).where(ofAddress);
    return task(tx, row.locale);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
