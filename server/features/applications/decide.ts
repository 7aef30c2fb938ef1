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
  /** Who gets the chat of a match. */
  acceptedBy?: string;
}

async function openChat(
  { db, now }: Transaction,
  match: ChangedApplication,
  employerUserId: string,
): Promise<ChangedApplication> {
  const { id: applicationId, jobId, seekerId } = match;
  const id = randomUUID();
  await db
    .insert(conversations)
    .values({ id, applicationId, jobId, seekerId, employerUserId, lastMessageAt: now });
  return { ...match, conversationId: id, chatMemberId: employerUserId };
}

/** The only way out of "pending". Of racing outcomes the first commit wins, since the others then find no row. */
export async function resolvePending(
  tx: Transaction,
  which: SQL,
  { acceptedBy, ...outcome }: Outcome,
): Promise<void> {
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
    acceptedBy ? await Promise.all(resolved.map((match) => openChat(tx, match, acceptedBy))) : resolved,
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
  const acceptedBy = outcome.status === 'matched' ? user.id : undefined;
  await resolvePending(tx, which, { ...outcome, acceptedBy });
  const application = orForbidden(await tx.db.select(applicationFields).from(applications).where(which));
  const colleagueWon = acceptedBy && application.chatMemberId !== acceptedBy;
  if (application.status !== outcome.status || colleagueWon) throw new Refusal('already_decided');
  return application;
}
