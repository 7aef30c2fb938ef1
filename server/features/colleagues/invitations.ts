import { addHours } from 'date-fns/addHours';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { Account } from '@/domain/types/account';
import { type Invitation, INVITATION_DAYS, type SentInvitation } from '@/domain/types/invitation';
import { orForbidden } from '@/server/access/policy';
import { enqueue } from '@/server/background/queue';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { invitations } from '@/server/db/schema/invitations';
import { members } from '@/server/db/schema/members';
import { companies } from '@/server/db/schema/profiles';
import { columnsExcept, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import { lockCaller } from '@/server/features/account/lock-users';
import { canonicalAddress } from '@/server/features/auth/addresses';
import { tellTeam } from '@/server/features/members/team';
import type { Transaction } from '@/server/transaction';
import { requireOwnCompany } from './membership';

const sentFields = columnsExcept(invitations, 'companyId');

/** An address that is invited already gets no second mail. */
export async function invite(tx: Transaction, ownerId: string, address: string): Promise<SentInvitation> {
  const { db, now } = tx;
  const companyId = await requireOwnCompany(db, ownerId);
  const email = canonicalAddress(address);
  const expiresAt = addHours(now, INVITATION_DAYS * 24).toISOString();
  const isSame = and(eq(invitations.companyId, companyId), eq(invitations.email, email));

  await db.delete(invitations).where(and(isSame, lte(invitations.expiresAt, now)));
  const added = await db
    .insert(invitations)
    .values({ companyId, email, expiresAt })
    .onConflictDoNothing()
    .returning();
  await enqueue(
    tx,
    'mail_invitation',
    added.map(({ id }) => ({ payload: { invitationId: id } })),
  );
  tx.emit([ownerId], 'data:stale', { topic: 'account' });
  return only(await db.select(sentFields).from(invitations).where(isSame));
}

export async function listSentInvitations(db: Db, ownerId: string, now: string): Promise<SentInvitation[]> {
  const companyId = await requireOwnCompany(db, ownerId);
  return db
    .select(sentFields)
    .from(invitations)
    .where(and(eq(invitations.companyId, companyId), gt(invitations.expiresAt, now)))
    .orderBy(invitations.expiresAt);
}

export async function takeInvitationBack(
  { db, emit }: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  const companyId = await requireOwnCompany(db, ownerId);
  orForbidden(
    await db
      .delete(invitations)
      .where(and(eq(invitations.id, id), eq(invitations.companyId, companyId)))
      .returning(),
  );
  emit([ownerId], 'data:stale', { topic: 'account' });
}

/** Those of a suspended company wait. In a transaction, the lock holds back that suspension and the company's deletion. */
function findInvitations(db: Db, email: string, now: string, id?: string): Promise<Invitation[]> {
  const found = db
    .select({
      id: invitations.id,
      companyName: companies.name,
      placeLabel: companies.placeLabel,
      logoUrl: companies.logoUrl,
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(users, eq(users.id, companies.ownerUserId))
    .where(
      and(
        eq(invitations.email, canonicalAddress(email)),
        gt(invitations.expiresAt, now),
        isNull(users.suspendedAt),
        isNull(users.deletedAt),
        id ? eq(invitations.id, id) : undefined,
      ),
    )
    .orderBy(invitations.expiresAt);
  return id ? found.for('share', { of: users }) : found;
}

export async function listInvitations(db: Db, userId: string, now: string): Promise<Invitation[]> {
  return findInvitations(db, (await readAccount(db, userId)).email, now);
}

export async function acceptInvitation(tx: Transaction, userId: string, id: string): Promise<Account> {
  const { db, now } = tx;
  const { email, role } = await lockCaller(tx, userId);
  orForbidden(await findInvitations(db, email, now, id));
  if (role === 'seeker') throw new Refusal('employers_only');
  if ((await readAccount(db, userId)).company) throw new Refusal('has_company');

  const { companyId } = orForbidden(await db.delete(invitations).where(eq(invitations.id, id)).returning());
  await db.insert(members).values({ userId, companyId, joinedAt: now });
  await tellTeam(tx, userId, 'account');
  return readAccount(db, userId);
}
