import { companySchema } from '@/domain/schemas/company';
import { type ProfileInput, profileSchema } from '@/domain/schemas/profile';
import type { Role } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import { users } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { saveCompany } from '@/server/features/companies/company';
import { reencodeLogo, setLogo } from '@/server/features/companies/logo';
import { locate } from '@/server/features/places/locate';
import { saveProfile } from '@/server/features/profiles/profile';
import { validate } from '@/server/validate';
import type { Transaction } from '@/server/transaction';
import { drawLogo, type Logo } from './logos';

export interface DemoCompany {
  email: string;
  name: string;
  description: string;
  address: string;
  logo?: Logo;
}

export interface DemoSeeker extends Pick<ProfileInput, 'firstName' | 'skills' | 'areas' | 'jobType'> {
  email: string;
  address: string;
}

export async function addUser({ db, now }: Transaction, email: string, role: Role): Promise<Actor> {
  const user = { email, role, locale: 'de' as const, notifyByEmail: false, createdAt: now };
  return only(await db.insert(users).values(user).returning({ id: users.id, role: users.role }));
}

export async function addEmployer(tx: Transaction, { email, logo, ...company }: DemoCompany): Promise<Actor> {
  const employer = await addUser(tx, email, 'employer');
  await saveCompany(tx, employer.id, validate(companySchema, company));
  if (logo) await setLogo(tx, employer.id, await reencodeLogo(await drawLogo(logo)));
  return employer;
}

export async function addSeeker(tx: Transaction, { email, address, ...profile }: DemoSeeker): Promise<Actor> {
  const seeker = await addUser(tx, email, 'seeker');
  const { label: placeLabel, ...home } = locate({ address });
  await saveProfile(tx, seeker.id, validate(profileSchema, { ...profile, ...home, placeLabel }));
  return seeker;
}
