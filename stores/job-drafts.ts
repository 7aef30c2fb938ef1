import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LeftOut } from '@/domain/ads/read-ad';
import type { JobFieldName, JobInput } from '@/domain/schemas/job';
import { accountKey } from './account-storage';

/** The fields that the editor fills from a job's texts. */
export const TICKED_FIELDS = ['area', 'requiredSkills', 'niceSkills'] as const;
export type TickedField = (typeof TICKED_FIELDS)[number];

export interface OwnChoices {
  /** The employer has set these, so they follow the texts no longer. */
  fields: readonly TickedField[];
  removedSkills: string[];
}

/** `title` and `description` are the form's just after the paste. While they stand, the whole ad's ticks do. */
export interface PastedAd extends Pick<JobInput, 'title' | 'description'> {
  fields: Partial<JobInput>;
  /** The ad had these too, but the employer's own stayed. */
  kept: JobFieldName[];
  leftOut: (LeftOut | { reason: 'place'; text: string })[];
}

export interface DraftOrigin {
  kind: 'new' | 'copy' | 'edit';
  /** The stored job that is copied or edited. */
  jobId?: string;
}

/** What was typed into the Job Editor and has not been saved. */
export interface JobDraft extends DraftOrigin {
  id: string;
  /** A new job is sent under it, so that a second Save posts no second job unasked. */
  clientId: string;
  values: Partial<JobInput>;
  /** Only these are laid over a stored job, which may have changed since. */
  changed: JobFieldName[];
  choices: OwnChoices;
  ad?: PastedAd;
  /** The branches that get a job of their own, beside the one in `values`. */
  otherBranchIds?: string[];
  changedAt: string;
}

// A key for each draft, so that two browser tabs never write over each other.
const keyOf = (userId: string, draftId: string): string => accountKey(userId, `job-draft:2:${draftId}`);

function parsed<T>(stored: string | null): T[] {
  try {
    return stored ? [JSON.parse(stored)] : [];
  } catch {
    return [];
  }
}

export function storeJobDraft(userId: string, draft: JobDraft): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId, draft.id), JSON.stringify(draft));
}

export function removeJobDraft(userId: string, draftId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId, draftId));
}

/** Version 1 held a single new job, in zustand's envelope. */
async function migrateSingleDraft(userId: string): Promise<void> {
  const key = accountKey(userId, 'job-draft');
  const [stored] = parsed<{ state?: { job: (Partial<JobInput> & { clientId: string }) | null } }>(
    await AsyncStorage.getItem(key),
  );
  if (!stored?.state?.job) return;
  const { clientId, ...values } = stored.state.job;
  await storeJobDraft(userId, {
    id: clientId,
    clientId,
    kind: 'new',
    values,
    changed: [],
    choices: { fields: TICKED_FIELDS.filter((name) => values[name]?.length), removedSkills: [] },
    changedAt: new Date().toISOString(),
  });
  await AsyncStorage.removeItem(key);
}

/** The latest first. */
export async function loadJobDrafts(userId: string): Promise<JobDraft[]> {
  await migrateSingleDraft(userId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(userId, '')));
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]) => parsed<JobDraft>(stored))
    .sort((a, b) => b.changedAt.localeCompare(a.changedAt));
}
