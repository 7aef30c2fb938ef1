import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isBefore } from 'date-fns/isBefore';
import { and, eq, sql } from 'drizzle-orm';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { signInCodes } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { layOut } from '@/server/mail/layout';
import { type Mail, MailRefused } from '@/server/mail/mailer';
import { transact, type Transaction } from '@/server/transaction';
import { canonicalAddress, hashAddress } from './addresses';
import { codeLetter } from './code-mail';
import { hashCode, refuseUntil } from './codes';

// The app gives up after 15 s.
const ANSWER_WITHIN_MS = 12_000;
const POLL_MS = 250;
const UNCONFIRMED_CODES_KEPT = 3;

type Failure = 'address_refused' | 'mail_delayed' | 'mail_unavailable';

interface Attempt {
  addressHash: string;
  codeHash: string;
  locale: Locale;
  deadline: string;
}

/** Makes the code valid before its mail leaves. Gives false while another request is sending one. */
async function claimSending(
  { db, now }: Transaction,
  { addressHash, codeHash, locale, deadline }: Attempt,
): Promise<boolean> {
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
  if (earlier.sendingUntil && isBefore(now, earlier.sendingUntil)) return false;

  const unconfirmedCodes = [{ codeHash, sentAt: now }, ...earlier.unconfirmedCodes];
  await db
    .update(signInCodes)
    .set({ unconfirmedCodes: unconfirmedCodes.slice(0, UNCONFIRMED_CODES_KEPT), sendingUntil: deadline })
    .where(eq(signInCodes.addressHash, addressHash));
  return true;
}

/** Only a mail that is out replaces the earlier code and starts the wait for the next. */
async function endSending(
  { db, clock }: Context,
  { addressHash, codeHash, deadline }: Attempt,
  isOut: boolean,
): Promise<void> {
  const now = clock().toISOString();
  const withoutNewest = sql`${signInCodes.unconfirmedCodes} - 0`;
  await db
    .update(signInCodes)
    .set({ sendingUntil: now, ...(isOut && { codeHash, sentAt: now, unconfirmedCodes: withoutNewest }) })
    .where(and(eq(signInCodes.addressHash, addressHash), eq(signInCodes.sendingUntil, deadline)));
}

/** A mail that misses the deadline stays on its way. */
function sendBy({ mailer, log, clock }: Context, mail: Mail, deadline: string): Promise<Failure | void> {
  const sending = mailer.send(mail).catch((err: unknown): Failure => {
    log.error({ err }, 'sign-in code not sent');
    return err instanceof MailRefused ? 'address_refused' : 'mail_unavailable';
  });
  const timeLeft = Math.max(0, differenceInMilliseconds(deadline, clock()));
  return Promise.race([sending, sleep<Failure>(timeLeft, 'mail_delayed', { ref: false })]);
}

/** Not a background job, whose payload would store the code in the clear. */
export async function sendCode(ctx: Context, email: string, locale: Locale): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const deadline = addMilliseconds(ctx.clock(), ANSWER_WITHIN_MS).toISOString();
  const attempt = {
    addressHash: hashAddress(ctx, email),
    codeHash: hashCode(ctx, email, code),
    locale,
    deadline,
  };

  while (!(await transact(ctx, (tx) => claimSending(tx, attempt)))) {
    if (!isBefore(ctx.clock(), deadline)) throw new Refusal('mail_delayed');
    await sleep(POLL_MS);
  }
  const mail = { to: canonicalAddress(email), ...layOut(codeLetter(code, locale), ctx.config.operator) };
  const failure = await sendBy(ctx, mail, deadline);
  await endSending(ctx, attempt, !failure);
  if (failure) throw new Refusal(failure);
}
