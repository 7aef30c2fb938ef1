import { and, isNull, not } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { CompanyInput } from '@/domain/schemas/company';
import type { Company } from '@/domain/types/account';
import { ownsCompany, worksForCompany } from '@/server/access/policy';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { columnsExcept, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { moveJobs } from '@/server/features/jobs/move-jobs';
import { tellTeam } from '@/server/features/members/team';
import { locate } from '@/server/features/places/locate';
import { screenPublished } from '@/server/features/safety/content-filter';
import type { Transaction } from '@/server/transaction';

export const companyFields = columnsExcept(companies, 'replySpeed');

export async function lockCompany(
  { db }: Transaction,
  employerId: string,
  strength: LockStrength,
): Promise<Company> {
  const [company] = await db
    .select(companyFields)
    .from(companies)
    .where(worksForCompany(employerId))
    .for(strength);
  if (!company) throw new Refusal('company_required');
  return company;
}

/** Only its owner edits a company. */
export async function refuseMember({ db }: Transaction, employerId: string): Promise<void> {
  if (await db.$count(companies, and(worksForCompany(employerId), not(ownsCompany(employerId)))))
    throw new Refusal('forbidden');
}

export async function saveCompany(
  tx: Transaction,
  ownerUserId: string,
  input: CompanyInput,
): Promise<Company> {
  const { db } = tx;
  await refuseMember(tx, ownerUserId);
  const { label: placeLabel, lat, lng } = locate(input);
  const values = { ...input, placeLabel, lat, lng };
  const company = only(
    await db
      .insert(companies)
      .values({ ownerUserId, ...values })
      .onConflictDoUpdate({ target: companies.ownerUserId, set: values })
      .returning(companyFields),
  );
  const moved = await moveJobs(tx, company.id, isNull(jobs.address), { placeLabel, lat, lng });
  if (moved.length > 0) await tellTeam(tx, ownerUserId, 'jobs');
  await screenPublished(tx, { id: ownerUserId, role: 'employer' });
  await tellTeam(tx, ownerUserId, 'account');
  return company;
}
