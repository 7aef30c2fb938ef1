import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PushPayload } from '@/domain/events';
import { enqueue, isQueued } from '@/server/background/queue';
import { prepared } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { notices } from '@/server/db/schema/notifications';
import { given } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';

export const MINUTES_UNTIL_MAIL = 3;

export interface Notice {
  userId: string;
  /** The conversation for a message or an interview, the job for a reminder, else the application. */
  subjectId: string;
  payload: PushPayload;
}

/** Over a row of users. The toggles govern pushes and mails alike. */
export function wantsNotice(kind: SQLWrapper): SQL<boolean> {
  return sql`(${users.deletedAt} is null and ${users.suspendedAt} is null
    and case ${kind} when 'message' then ${users.notifyMessages} else ${users.notifyApplications} end)`;
}

// The planner takes any list for a hundred rows, and would join that many by reading all users.
const noteWanted = prepared((db) =>
  db
    .with(
      db.$with('wanted', {}).as(sql`
        select due.*, ${users.notifyByEmail} as by_email
        from json_to_recordset(${given('notices')}) as due(index int, "userId" uuid, "subjectId" uuid, kind text)
        cross join lateral (
          select * from ${users} where ${users.id} = due."userId" and ${wantsNotice(sql`due.kind`)} limit 1) ${users}`),
      db.$with('noted', {}).as(sql`
        insert into ${notices} (user_id, kind, subject_id, created_at)
        select "userId", kind, "subjectId", ${given('now')} from wanted where by_email
        on conflict do nothing returning subject_id`),
    )
    .select({
      index: sql<number>`index`,
      needsJob: sql<boolean>`exists (select from noted) and not ${isQueued('queue_digests', given('minute'))}`,
    })
    .from(sql`wanted`)
    .prepare('note_wanted'),
);

/** Pushes to those whose settings want it, and notes it for a mail in case it stays unseen. */
export async function notify(tx: Transaction, due: Notice[]): Promise<void> {
  if (due.length === 0) return;
  const numbered = due.map(({ userId, subjectId, payload }, index) => ({
    index,
    userId,
    subjectId,
    kind: payload.kind,
  }));
  const minute = startOfMinute(tx.now).toISOString();
  const rows = await noteWanted(tx.db).execute({
    notices: JSON.stringify(numbered),
    now: tx.now,
    minute,
  });

  const wanted = new Set(rows.map(({ index }) => index));
  for (const { userId, payload } of due.filter((_notice, index) => wanted.has(index))) {
    tx.afterCommit(() => tx.ctx.push.send(userId, payload));
  }
  // A minute's notices share one job. Adding a job sends a NOTIFY, and PostgreSQL commits those one at a time.
  if (rows.some(({ needsJob }) => needsJob)) {
    const runAt = addMinutes(minute, MINUTES_UNTIL_MAIL);
    await enqueue(tx, 'queue_digests', [{ payload: {}, key: minute, runAt }]);
  }
}
