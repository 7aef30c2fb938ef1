import { subHours } from 'date-fns/subHours';
import { and, eq, gt, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { enqueue } from '@/server/background/queue';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { given } from '@/server/db/sql';
import { unsubscribeUrls } from '@/server/features/notifications/unsubscribe';
import { layOut } from '@/server/mail/layout';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';
import { transact } from '@/server/transaction';
import { alertLetter } from './alert-mail';
import { newCards } from './new-cards';

// Short of a day, so that a run that is a little faster than the last one skips nobody.
const HOURS_BETWEEN_ALERTS = 22;
const SEEKERS_PER_JOB = 200;

interface Subscriber {
  id: string;
  lastJobAlertAt: string | null;
  since: string;
}

function isDue(lastBefore: string | SQL): SQL | undefined {
  return and(
    eq(users.role, 'seeker'),
    isNotNull(users.jobAlertsSince),
    isNull(users.suspendedAt),
    or(isNull(users.lastJobAlertAt), lt(users.lastJobAlertAt, lastBefore)),
  );
}

const dueLimit = (now: Date | string): string => subHours(now, HOURS_BETWEEN_ALERTS).toISOString();

function findDue({ db, clock }: Context, which: SQL | undefined): Promise<Subscriber[]> {
  return db
    .select({
      id: users.id,
      lastJobAlertAt: users.lastJobAlertAt,
      since: sql<string>`greatest(${users.jobAlertsSince}, ${users.lastJobAlertAt})`,
    })
    .from(users)
    .where(and(isDue(dueLimit(clock())), which))
    .orderBy(users.id)
    .limit(SEEKERS_PER_JOB);
}

/** Of two runs that meet, one gets the row. */
const bookAlert = prepared((db) =>
  db
    .update(users)
    .set({ lastJobAlertAt: given('now') })
    .where(and(eq(users.id, given('id')), isDue(given('lastBefore'))))
    .returning({ email: users.email, locale: users.locale })
    .prepare('book_alert'),
);

async function alert(ctx: Context, { id, lastJobAlertAt, since }: Subscriber): Promise<void> {
  const { db, config } = ctx;
  const now = ctx.clock().toISOString();
  const cards = await newCards(db).execute({ seekerId: id, since, now });
  if (cards.length === 0) return;
  const [seeker] = await bookAlert(db).execute({ id, now, lastBefore: dueLimit(now) });
  if (!seeker?.email) return;

  const { page, oneClick } = unsubscribeUrls(ctx, id, 'jobs');
  const letter = alertLetter(cards, seeker.locale, { app: config.publicUrl, unsubscribe: page });
  try {
    await sendQueuedMail(ctx, {
      to: seeker.email,
      bulk: true,
      oneClickUnsubscribeUrl: oneClick,
      ...layOut(letter, config.operator),
    });
  } catch (error) {
    await db
      .update(users)
      .set({ lastJobAlertAt })
      .where(and(eq(users.id, id), eq(users.lastJobAlertAt, now)));
    throw error;
  }
}

/** One seeker's alert that failed in the daily run. */
export async function retryJobAlert(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const [subscriber] = await findDue(ctx, eq(users.id, userId));
  if (subscriber) await alert(ctx, subscriber);
}

/** The daily run is a chain of short jobs, so that other mails get their turn and a restart loses no place. */
export async function mailJobAlerts(ctx: Context, { after }: { after?: string } = {}): Promise<void> {
  const subscribers = await findDue(ctx, after ? gt(users.id, after) : undefined);
  const failed: string[] = [];
  await pLimit(ctx.config.alertConnections).map(subscribers, (subscriber) =>
    alert(ctx, subscriber).catch((err: unknown) => {
      ctx.log.warn({ err }, 'job alert not sent');
      failed.push(subscriber.id);
    }),
  );
  const last = subscribers[SEEKERS_PER_JOB - 1];
  await transact(ctx, async (tx) => {
    await enqueue(
      tx,
      'retry_job_alert',
      failed.map((userId) => ({ payload: { userId }, key: userId })),
    );
    if (last) await enqueue(tx, 'mail_job_alerts', [{ payload: { after: last.id } }]);
  });
}
