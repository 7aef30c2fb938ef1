import { eq, sql } from 'drizzle-orm';
import type { SettingsChange } from '@/domain/schemas/account';
import type { Account } from '@/domain/types/account';
import { worksForCompany } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { companyFields } from '@/server/features/companies/company';
import { profileFields } from '@/server/features/profiles/profile';
import type { Transaction } from '@/server/transaction';

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const { email, ...account } = only(
    await db
      .select({
        id: users.id,
        authId: users.authId,
        role: users.role,
        email: users.email,
        locale: users.locale,
        localeChosen: users.localeChosen,
        notifyApplications: users.notifyApplications,
        notifyMessages: users.notifyMessages,
        notifyByEmail: users.notifyByEmail,
        notifyNewJobs: sql<boolean>`${users.jobAlertsSince} is not null`,
        createdAt: users.createdAt,
        profile: profileFields,
        company: companyFields,
      })
      .from(users)
      .leftJoin(seekerProfiles, eq(seekerProfiles.userId, users.id))
      .leftJoin(companies, worksForCompany(userId))
      .where(eq(users.id, userId)),
  );
  if (email === null) throw new Refusal('unauthorized');
  return { email, ...account };
}

export async function changeSettings(
  { db, now, emit }: Transaction,
  userId: string,
  change: SettingsChange,
): Promise<void> {
  if (Object.keys(change).length > 0) {
    const { notifyNewJobs, ...columns } = change;
    const jobAlertsSince = notifyNewJobs ? sql`coalesce(${users.jobAlertsSince}, ${now})` : null;
    await db
      .update(users)
      .set({
        ...columns,
        ...(notifyNewJobs !== undefined && { jobAlertsSince }),
        ...(change.locale && { localeChosen: true }),
      })
      .where(eq(users.id, userId));
    emit([userId], 'data:stale', { topic: 'account' });
  }
}
