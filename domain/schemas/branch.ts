import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import type { Branch } from '@/domain/types/job';
import { line, record } from './fields';
import { latitude, longitude } from './place';
import { published } from './published';

export const MOST_BRANCHES = 200;

export const branchName = published(line({ min: 1, max: 40 }));

/** `lat` and `lng` name the user's choice when the address fits several places. */
export const branchSchema = record({
  name: branchName,
  address: published(line(LIMITS.address)),
  lat: latitude.optional(),
  lng: longitude.optional(),
});
export type BranchInput = InferType<typeof branchSchema>;

/** Jobs know their branch by its name, so no two of a company share one. */
export function isNameTaken(branches: Branch[], name: string, ownId?: string): boolean {
  return branches.some((other) => other.id !== ownId && other.name.toLowerCase() === name.toLowerCase());
}
