import { addHours } from 'date-fns/addHours';
import { and, eq, lte } from 'drizzle-orm';
import { INVITATION_DAYS } from '@/domain/types/invitation';
import { companyOf } from '@/server/access/policy';
import { invitations } from '@/server/db/schema/invitations';
import { members } from '@/server/db/schema/members';
import { lockUsers } from '@/server/features/account/lock-users';
import { canonicalAddress } from '@/server/features/auth/addresses';
import type { Removal } from '@/server/features/privacy/erasure-log';
import type { Transaction } from '@/server/transaction';
import { dismiss, handCompanyOver, lockTeam } from './membership';

/**
 * Removes a member whom a restored backup has brought back, and says whether there was one. An invitation or a
 * membership from after the removal stays.
 */
export async function repeatRemoval(
  tx: Transaction,
  { removedUserId, removedBy, removedAt }: Removal,
): Promise<boolean> {
  const { db } = tx;
  const { owner } = await lockTeam(tx, removedUserId);
  const [user] = await lockUsers(tx, [removedUserId]);
  if (!user) return false;
  await db
    .delete(invitations)
    .where(
      and(
        eq(invitations.companyId, companyOf(removedBy)),
        eq(invitations.email, canonicalAddress(user.email)),
        lte(invitations.expiresAt, addHours(removedAt, INVITATION_DAYS * 24).toISOString()),
      ),
    );
  if (!owner) return false;

  // Then the backup is from before they handed the company to the one who removed them.
  const stillOwns = owner.id === removedUserId;
  const fromBefore = and(
    eq(members.userId, stillOwns ? removedBy : removedUserId),
    eq(members.companyId, companyOf(removedUserId)),
    lte(members.joinedAt, removedAt),
  );
  if (!(await db.$count(members, fromBefore))) return false;
  if (stillOwns) await handCompanyOver(tx, removedUserId, removedBy);
  await dismiss(tx, removedUserId, stillOwns ? removedBy : owner.id);
  return true;
}
