import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { CompanyInput } from '@/domain/schemas/company';
import type { Company } from '@/domain/types/account';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { columnsExcept, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { reviseDistances } from '@/server/features/applications/job-changes';
import { locate } from '@/server/features/places/locate';
import { screenPublished } from '@/server/features/safety/content-filter';
import type { Transaction } from '@/server/transaction';

export const companyFields = columnsExcept(companies, 'replySpeed');

export async function lockCompany(
  { db }: Transaction,
  ownerUserId: string,
  strength: LockStrength,
): Promise<Company> {
  const [company] = await db
    .select(companyFields)
    .from(companies)
    .where(eq(companies.ownerUserId, ownerUserId))
    .for(strength);
  if (!company) throw new Refusal('company_required');
  return company;
}

export async function saveCompany(
  tx: Transaction,
  ownerUserId: string,
  input: CompanyInput,
): Promise<Company> {
  const { db, emit } = tx;
  const { label: placeLabel, lat, lng } = locate(input);
  const values = { ...input, placeLabel, lat, lng };
  const company = only(
    await db
      .insert(companies)
      .values({ ownerUserId, ...values })
      .onConflictDoUpdate({ target: companies.ownerUserId, set: values })
      .returning(companyFields),
  );
  const followsCompany = and(eq(jobs.companyId, company.id), isNull(jobs.address), isNull(jobs.deletedAt));
  const moved = await db
    .update(jobs)
    .set({ placeLabel, lat, lng })
    .where(and(followsCompany, or(ne(jobs.lat, lat), ne(jobs.lng, lng), ne(jobs.placeLabel, placeLabel))))
    .returning({ id: jobs.id });
  if (moved.length > 0) {
    await reviseDistances(
      tx,
      moved.map(({ id }) => id),
      company,
    );
    emit([ownerUserId], 'data:stale', { topic: 'jobs' });
  }
  await screenPublished(tx, { id: ownerUserId, role: 'employer' });
  emit([ownerUserId], 'data:stale', { topic: 'account' });
  return company;
}
