import { count, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { prepared } from '@/server/db/client';
import { given } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';

/** The background tasks that a request can queue, with their payloads. */
export interface QueuedTasks {
  queue_digests: object;
  mail_digest: { userId: string };
  rate_reply_speed: { companyId: string };
  mail_report_alert: { reportId: string };
  mail_report_receipt: { reportId: string };
  mail_report_outcome: { reportId: string };
  mail_measure: { actionId: string };
  mail_job_alerts: { after: string };
  retry_job_alert: { userId: string };
  mail_still_open: { userId: string; jobIds: string[] };
  mail_invitation: { invitationId: string };
  mail_team_change: { userId: string; change: 'removed' | 'company_deleted' | 'made_owner' };
  mail_new_passkey: { userId: string };
  log_erasure: { erasedUserId: string; erasedAt: string };
}

interface QueuedJob<Payload> {
  payload: Payload;
  /** While a job with this key waits, no second one is added and its time stays. */
  key?: string;
  runAt?: Date;
}

const addJobs = prepared((db) =>
  db
    .select({ added: count() })
    .from(
      sql`graphile_worker.add_jobs(job_key_preserve_run_at => true,
        specs => array(select json_populate_recordset(null::graphile_worker.job_spec, ${given('specs')})))`,
    )
    .prepare('add_jobs'),
);

/** Queues in the caller's transaction, so a job exists exactly if its event does. */
export async function enqueue<Task extends keyof QueuedTasks>(
  { db }: Transaction,
  task: Task,
  jobs: QueuedJob<QueuedTasks[Task]>[],
): Promise<void> {
  if (jobs.length === 0) return;
  const specs = jobs.map(({ payload, key, runAt }) => ({
    identifier: task,
    payload,
    run_at: runAt,
    job_key: key && `${task}:${key}`,
  }));
  await addJobs(db).execute({ specs: JSON.stringify(specs) });
}

/** Takes back the waiting jobs of any task that were queued under this key. */
export async function dequeue({ db }: Transaction, key: string): Promise<void> {
  await db.execute(sql`
    select count(graphile_worker.remove_job(key)) from graphile_worker.jobs
    where split_part(key, ':', 2) = ${key}`);
}

export function isQueued(task: keyof QueuedTasks, key: SQLWrapper): SQL {
  return sql`exists (select from graphile_worker.jobs queued where queued.key = ${task} || ':' || ${key})`;
}
