import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { and, eq, min, not, sql } from 'drizzle-orm';
import type { Locale } from '@/domain/vocabulary';
import { enqueue, isQueued } from '@/server/background/queue';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { conversations } from '@/server/db/schema/chat';
import { notices } from '@/server/db/schema/notifications';
import { isAnyOf } from '@/server/db/sql';
import { layOut } from '@/server/mail/layout';
import { sendQueuedMail } from '@/server/mail/send-queued-mail';
import { transact, type Transaction } from '@/server/transaction';
import { digestLetter } from './digest-mail';
import { MINUTES_UNTIL_MAIL, wantsNotice } from './notify';
import { findUnseen, type Unseen } from './unseen';
import { unsubscribeUrls } from './unsubscribe';

const MINUTES_BETWEEN_MAILS = 15;
// Ends the retries for an address that keeps putting mail off.
const DAYS_WORTH_MAILING = 7;

type NoticeKey = Pick<Unseen, 'kind' | 'subjectId'>;

interface Digest {
  to: string;
  locale: Locale;
  unseen: Unseen[];
  previousMailAt: string | null;
}

const keyOf = ({ kind, subjectId }: NoticeKey): string => `${kind} ${subjectId}`;

function isAmong(some: NoticeKey[]): (notice: NoticeKey) => boolean {
  const keys = new Set(some.map(keyOf));
  return (notice) => keys.has(keyOf(notice));
}

function queueDigests(tx: Transaction, due: { userId: string; runAt: Date }[]): Promise<void> {
  const jobs = due.map(({ userId, runAt }) => ({ payload: { userId }, key: userId, runAt }));
  return enqueue(tx, 'mail_digest', jobs);
}

async function forget(db: Db, userId: string, done: NoticeKey[]): Promise<void> {
  const key = sql`${notices.kind} || ' ' || ${notices.subjectId}`;
  await db.delete(notices).where(and(eq(notices.userId, userId), isAnyOf(key, done.map(keyOf))));
}

/** Forgets what was seen or is no longer wanted, and gives the rest. */
async function siftNotices({ db, now }: Transaction, user: typeof users.$inferSelect): Promise<Unseen[]> {
  const noted = await db
    .select({
      kind: notices.kind,
      subjectId: notices.subjectId,
      wanted: sql<boolean>`${users.notifyByEmail} and ${wantsNotice(notices.kind)}`,
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(eq(notices.userId, user.id));
  // A message under way counts on its chat's notice, so that must not be forgotten before the message shows.
  const subjectIds = noted.map(({ subjectId }) => subjectId);
  await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(isAnyOf(conversations.id, subjectIds))
    .for('share');

  const unseen = (await findUnseen(db, user, now))
    .filter(isAmong(noted.filter(({ wanted }) => wanted)))
    .filter(({ since }) => isAfter(since, subDays(now, DAYS_WORTH_MAILING)));
  const isUnseen = isAmong(unseen);
  const done = noted.filter((notice) => !isUnseen(notice));
  await forget(db, user.id, done);
  return unseen;
}

/** Books the user's one mail of these minutes. If it is too early for one, the task comes again in time. */
async function claimDigest(tx: Transaction, userId: string): Promise<Digest | undefined> {
  const { db, now } = tx;
  // The user before the chats, as in every request, and so that two runs cannot both book a mail.
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  const unseen = user ? await siftNotices(tx, user) : [];
  const [oldest] = unseen;
  if (!oldest || !user?.email) return undefined;

  const dueAt = max([
    addMinutes(oldest.since, MINUTES_UNTIL_MAIL),
    addMinutes(user.lastDigestAt ?? 0, MINUTES_BETWEEN_MAILS),
  ]);
  if (isAfter(dueAt, now)) {
    await queueDigests(tx, [{ userId, runAt: dueAt }]);
    return undefined;
  }
  await db.update(users).set({ lastDigestAt: now }).where(eq(users.id, userId));
  return { to: user.email, locale: user.locale, unseen, previousMailAt: user.lastDigestAt };
}

/** Notices are forgotten only once their mail is out, so a failure or a crash drops none. */
export async function mailDigest(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const digest = await transact(ctx, (tx) => claimDigest(tx, userId));
  if (!digest) return;

  const { config, db } = ctx;
  const { page, oneClick } = unsubscribeUrls(ctx, userId);
  const letter = digestLetter(digest.unseen, digest.locale, { app: config.publicUrl, unsubscribe: page });
  try {
    await sendQueuedMail(ctx, {
      to: digest.to,
      oneClickUnsubscribeUrl: oneClick,
      ...layOut(letter, config.operator),
    });
  } catch (error) {
    await db.update(users).set({ lastDigestAt: digest.previousMailAt }).where(eq(users.id, userId));
    throw error;
  }
  await forget(db, userId, digest.unseen);
}

/** Queues a mail for each user who has notices and none queued yet. */
export async function queueMissingDigests(ctx: Context): Promise<void> {
  await transact(ctx, async (tx) => {
    const waiting = await tx.db
      .select({ userId: notices.userId, since: min(notices.createdAt) })
      .from(notices)
      .where(not(isQueued('mail_digest', notices.userId)))
      .groupBy(notices.userId)
      // In one order, since each key is a row lock.
      .orderBy(notices.userId);
    await queueDigests(
      tx,
      waiting.map(({ userId, since }) => ({
        userId,
        runAt: addMinutes(since ?? tx.now, MINUTES_UNTIL_MAIL),
      })),
    );
  });
}
