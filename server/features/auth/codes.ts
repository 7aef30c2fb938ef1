import { randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isBefore } from 'date-fns/isBefore';
import { and, eq } from 'drizzle-orm';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { signInCodes } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { layOut } from '@/server/mail/layout';
import { transact, type Transaction } from '@/server/transaction';
import { codeLetter } from './code-mail';

type CodeRow = typeof signInCodes.$inferSelect;

const SHORT_LOCK = { tries: 5, minutes: 15 };
export const DAY_LOCK = { tries: 20, minutes: 24 * 60 };

function refuseUntil(end: Date | string | null, now: string, code: 'code_locked' | 'resend_too_soon'): void {
  const retryAfterSeconds = end ? differenceInSeconds(end, now, { roundingMethod: 'ceil' }) : 0;
  if (retryAfterSeconds > 0) throw new Refusal(code, { retryAfterSeconds });
}

function hashCode(ctx: Context, email: string, code: string): string {
  return ctx.keys.hash('sign-in code', `${email}\n${code}`);
}

export async function sendCode(ctx: Context, email: string, locale: Locale): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const addressHash = ctx.keys.hash('address', email);
  const codeHash = hashCode(ctx, email, code);
  const ofAddress = eq(signInCodes.addressHash, addressHash);

  await transact(ctx, async ({ db, now }) => {
    const earlier = only(
      await db
        .insert(signInCodes)
        .values({ addressHash, locale, sentAt: now })
        .onConflictDoUpdate({ target: signInCodes.addressHash, set: { locale } })
        .returning(),
    );
    refuseUntil(earlier.lockedUntil, now, 'code_locked');
    if (earlier.codeHash)
      refuseUntil(addSeconds(earlier.sentAt, SIGN_IN_CODE.resendSeconds), now, 'resend_too_soon');
    await db.update(signInCodes).set({ codeHash, sentAt: now }).where(ofAddress);
  });

  // Sent here and not as a background job, whose payload would store the code in the clear.
  try {
    await ctx.mailer.send({ to: email, ...layOut(codeLetter(code, locale), ctx.config.operator) });
  } catch (err) {
    ctx.log.error({ err }, 'sign-in code not sent');
    await ctx.db
      .update(signInCodes)
      .set({ codeHash: null })
      .where(and(ofAddress, eq(signInCodes.codeHash, codeHash)));
    throw new Refusal('mail_unavailable');
  }
}

async function countWrongTry({ db, now }: Transaction, row: CodeRow): Promise<void> {
  const sameDay = row.lastWrongAt !== null && isBefore(now, addMinutes(row.lastWrongAt, DAY_LOCK.minutes));
  const wrongTries = (sameDay ? row.wrongTries : 0) + 1;
  const lock = [DAY_LOCK, SHORT_LOCK].find(({ tries }) => wrongTries % tries === 0);
  await db
    .update(signInCodes)
    .set({ wrongTries, lastWrongAt: now, lockedUntil: lock && addMinutes(now, lock.minutes).toISOString() })
    .where(eq(signInCodes.addressHash, row.addressHash));
}

/**
 * Uses the code up and gives the language that it was asked for in. A wrong code gives undefined and does not
 * throw, since its count must be committed. A rollback leaves a right code valid.
 */
export async function redeemCode(tx: Transaction, email: string, code: string): Promise<Locale | undefined> {
  const { ctx, db, now } = tx;
  const ofAddress = eq(signInCodes.addressHash, ctx.keys.hash('address', email));
  const [row] = await db.select().from(signInCodes).where(ofAddress).for('update');
  if (!row) return undefined;
  refuseUntil(row.lockedUntil, now, 'code_locked');

  const isRight =
    row.codeHash !== null &&
    isBefore(now, addMinutes(row.sentAt, SIGN_IN_CODE.validMinutes)) &&
    timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(hashCode(ctx, email, code)));
  if (!isRight) {
    await countWrongTry(tx, row);
    return undefined;
  }
  await db.delete(signInCodes).where(ofAddress);
  return row.locale;
}
