import { randomUUID } from 'node:crypto';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Application } from '@/domain/types/application';
import type { ApplicationStatus, DeclineReason } from '@/domain/vocabulary';
import { isPartyToApplication, orForbidden } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import { applications } from '@/server/db/schema/applications';
import { conversations } from '@/server/db/schema/chat';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';
import { announceStatus } from './announce';
import {
  applicationFields,
  type ChangedApplication,
  changedApplicationFields,
  isPending,
} from './application';
import { onEntering } from './stage';

interface Outcome {
  status: Exclude<ApplicationStatus, 'pending'>;
  declineReason?: DeclineReason | null;
}

async function openChat({ db, now }: Transaction, match: ChangedApplication): Promise<ChangedApplication> {
  const { id: applicationId, jobId, seekerId, employerUserId } = match;
  const id = randomUUID();
  await db
    .insert(conversations)
    .values({ id, applicationId, jobId, seekerId, employerUserId, lastMessageAt: now });
  return { ...match, conversationId: id };
}

/** The only way out of "pending". Of racing outcomes the first commit wins, since the others then find no row. */
export async function resolvePending(tx: Transaction, which: SQL, outcome: Outcome): Promise<void> {
  const { status } = outcome;
  const isAnswer = status === 'matched' || status === 'declined';
  const resolved = await tx.db
    .update(applications)
    .set({
      ...outcome,
      ...onEntering(status),
      ...(isAnswer && { seenAt: sql`coalesce(${applications.seenAt}, ${tx.now})` }),
      updatedAt: tx.now,
    })
    .where(and(which, isPending))
    .returning(changedApplicationFields);
  await announceStatus(
    tx,
    status === 'matched' ? await Promise.all(resolved.map((match) => openChat(tx, match))) : resolved,
  );
}

/** Repeating the outcome that won succeeds; any other is a conflict. */
export async function decide(
  tx: Transaction,
  user: Actor,
  applicationId: string,
  outcome: Outcome,
): Promise<Application> {
  const which = sql`${eq(applications.id, applicationId)} and ${isPartyToApplication(user)}`;
  await resolvePending(tx, which, outcome);
  const application = orForbidden(await tx.db.select(applicationFields).from(applications).where(which));
  if (application.status !== outcome.status) throw new Refusal('already_decided');
  return application;
}
