import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'drizzle-orm';
import type { PushPayload } from '@/domain/events';
import { enqueue } from '@/server/background/queue';
import { users } from '@/server/db/schema/accounts';
import { notices } from '@/server/db/schema/notifications';
import type { Work } from '@/server/work';

export const MINUTES_UNTIL_MAIL = 3;

export interface Notice {
  userId: string;
  /** The conversation for a message, else the application. */
  subjectId: string;
  payload: PushPayload;
}

/** Pushes to those whose settings want it, and notes it for a mail in case it stays unseen. */
export async function notify(work: Work, due: Notice[]): Promise<void> {
  if (due.length === 0) return;
  const given = due.map(({ userId, subjectId, payload }, index) => ({
    index,
    userId,
    subjectId,
    kind: payload.kind,
  }));
  const { rows } = await work.db.execute<{ index: number; noted: boolean }>(sql`
    with wanted as (
      select given.*, ${users.notifyByEmail} as by_email
      from json_to_recordset(${JSON.stringify(given)}) as given(index int, "userId" uuid, "subjectId" uuid, kind notice_kind)
      join ${users} on ${users.id} = given."userId" and ${users.deletedAt} is null and ${users.suspendedAt} is null
      where case given.kind when 'message' then ${users.notifyMessages} else ${users.notifyApplications} end
    ), noted as (
      insert into ${notices} (user_id, kind, subject_id, created_at)
      select "userId", kind, "subjectId", ${work.now} from wanted where by_email
      on conflict do nothing returning subject_id
    )
    select index, "subjectId" in (select subject_id from noted) as noted from wanted order by index`);

  const noted = new Map(rows.map((row) => [row.index, row.noted]));
  for (const { userId, payload } of due.filter((_notice, index) => noted.has(index))) {
    work.afterCommit(() => work.ctx.push.send(userId, payload));
  }
  const toMail = new Set(due.filter((_notice, index) => noted.get(index)).map(({ userId }) => userId));
  const runAt = addMinutes(work.now, MINUTES_UNTIL_MAIL);
  await enqueue(
    work,
    'mail_digest',
    [...toMail].map((userId) => ({ payload: { userId }, key: userId, runAt })),
  );
}
