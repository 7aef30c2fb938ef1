import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { type BranchInput, isNameTaken, MOST_BRANCHES } from '@/domain/schemas/branch';
import type { Company } from '@/domain/types/account';
import type { Branch } from '@/domain/types/job';
import { orForbidden, ownsCompany } from '@/server/access/policy';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { companyFields, lockCompany, refuseMember } from '@/server/features/companies/company';
import { tellTeam } from '@/server/features/members/team';
import { locate } from '@/server/features/places/locate';
import { screenPublished } from '@/server/features/safety/content-filter';
import type { Transaction } from '@/server/transaction';
import { invalidInput } from '@/server/validate';
import { moveJobs } from './move-jobs';

function branchOf(company: Company, id: string, input: BranchInput): Branch {
  const { name, address } = input;
  if (isNameTaken(company.branches, name, id)) throw invalidInput({ name: 'taken' });
  const { label, lat, lng } = locate(input);
  return { id, name, address, placeLabel: label, lat, lng };
}

async function storeBranches(tx: Transaction, company: Company, unsorted: Branch[]): Promise<Company> {
  const branches = unsorted.toSorted((a, b) => a.name.localeCompare(b.name, 'de', { numeric: true }));
  await tx.db.update(companies).set({ branches }).where(eq(companies.id, company.id));
  await tellTeam(tx, company.ownerUserId, 'account');
  return { ...company, branches };
}

async function lockBranch(
  { db }: Transaction,
  ownerId: string,
  id: string,
): Promise<{ company: Company; branch: Branch; others: Branch[] }> {
  const company = orForbidden(
    await db.select(companyFields).from(companies).where(ownsCompany(ownerId)).for('no key update'),
  );
  const branch = orForbidden(company.branches.filter((each) => each.id === id));
  return { company, branch, others: company.branches.filter((each) => each !== branch) };
}

export async function addBranch(tx: Transaction, ownerId: string, input: BranchInput): Promise<Company> {
  await refuseMember(tx, ownerId);
  const company = await lockCompany(tx, ownerId, 'no key update');
  if (company.branches.length >= MOST_BRANCHES) throw invalidInput({ name: `too_many:${MOST_BRANCHES}` });
  return storeBranches(tx, company, [...company.branches, branchOf(company, randomUUID(), input)]);
}

/** Its jobs take the new name and move with it. */
export async function changeBranch(
  tx: Transaction,
  ownerId: string,
  id: string,
  input: BranchInput,
): Promise<Company> {
  const { company, branch, others } = await lockBranch(tx, ownerId, id);
  const changed = branchOf(company, id, input);
  const { name, address, placeLabel, lat, lng } = changed;
  const isAtBranch = and(eq(jobs.branch, branch.name), eq(jobs.address, branch.address));
  const moved = await moveJobs(tx, company.id, isAtBranch, { branch: name, address, placeLabel, lat, lng });
  const shown = moved.find(({ status }) => status === 'open');
  if (shown) await screenPublished(tx, { id: ownerId, role: 'employer' }, shown.id);
  await tellTeam(tx, ownerId, 'jobs');
  return storeBranches(tx, company, [...others, changed]);
}

/** Its jobs stay as they are. */
export async function removeBranch(tx: Transaction, ownerId: string, id: string): Promise<Company> {
  const { company, others } = await lockBranch(tx, ownerId, id);
  return storeBranches(tx, company, others);
}
