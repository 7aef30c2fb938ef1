import type { Point } from '@/domain/geo';
import type { SettingsChange } from '@/domain/schemas/account';
import type { ProfileInput } from '@/domain/schemas/profile';
import type { Role } from '@/domain/vocabulary';
import type { Branch } from './job';

export interface User extends Required<SettingsChange> {
  id: string;
  authId: string;
  role: Role;
  email: string;
  /** The user has chosen `locale`, so every device shows it. */
  localeChosen: boolean;
  createdAt: string;
}

export interface SeekerProfile extends Required<ProfileInput> {
  userId: string;
  updatedAt: string;
}

export interface Company extends Point {
  id: string;
  ownerUserId: string;
  name: string;
  description: string;
  /** A path on the server. */
  logoUrl: string | null;
  address: string;
  placeLabel: string;
  branches: Branch[];
}

export interface Account extends User {
  profile: SeekerProfile | null;
  company: Company | null;
}

export interface SignedIn {
  token: string;
  user: Account;
}

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}

/** Counts stop at 100. */
export interface Badges {
  unreadMessages: number;
  /** Applicants that an employer has not seen, or answers that a seeker has not seen. */
  applications: number;
}

export interface Passkey {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}

export interface PasskeyChallenge<Options> {
  challengeId: string;
  options: Options;
}

export interface Block {
  id: string;
  name: string;
  createdAt: string;
}

export interface Operator {
  name: string;
  address: string;
  email: string;
}
