import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { rulesOf } from '@/domain/application-stage';
import { enqueue } from '@/server/background/queue';
import { applications } from '@/server/db/schema/applications';
import { type Notice, notify } from '@/server/features/notifications/notify';
import type { Transaction } from '@/server/transaction';
import { type ChangedApplication, changedApplicationFields } from './application';

function noticeOf(application: ChangedApplication): Notice[] {
  const { id, status, seekerId, employerUserId, jobId, jobTitle, conversationId } = application;
  const kind = rulesOf(application).notice;
  const userId = status === 'pending' ? employerUserId : seekerId;
  return kind ? [{ userId, subjectId: id, payload: { kind, jobId, jobTitle, conversationId } }] : [];
}

export function showChanges(tx: Transaction, changes: ChangedApplication[]): void {
  for (const { employerUserId, teamIds, jobTitle, ...application } of changes) {
    tx.emit([application.seekerId, ...teamIds], 'application:update', application);
  }
}

/** For a match whose stage has changed in its chat, where the other side is told. The match itself is old news then. */
export async function followChat(tx: Transaction, id: string | null): Promise<void> {
  if (!id) return;
  const changed = tx.db.update(applications).set({ hasNews: false }).where(eq(applications.id, id));
  showChanges(tx, await changed.returning(changedApplicationFields));
}

export async function announceStatus(tx: Transaction, changes: ChangedApplication[]): Promise<void> {
  showChanges(tx, changes);
  await notify(tx, changes.flatMap(noticeOf));
  const companyIds = new Set(changes.flatMap(({ companyId }) => companyId ?? []));
  // A burst of answers is rated once, and no run with older figures can overtake a later one.
  const runAt = addMinutes(tx.now, 1);
  await enqueue(
    tx,
    'rate_reply_speed',
    [...companyIds].map((companyId) => ({ payload: { companyId }, key: companyId, runAt })),
  );
}
