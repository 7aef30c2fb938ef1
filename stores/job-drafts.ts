import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LeftOut } from '@/domain/ads/read-ad';
import type { JobFieldName, JobInput } from '@/domain/schemas/job';
import { accountKey } from './account-storage';
import { type FormDraft, loadDraft, parsedDrafts, removeDraft, storeDraft } from './form-drafts';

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
export interface JobDraft extends DraftOrigin, FormDraft<JobInput> {
  id: string;
  /** A new job is sent under it, so that a second Save posts no second job unasked. */
  clientId: string;
  choices: OwnChoices;
  ad?: PastedAd;
  /** The branches that get a job of their own, beside the one in `values`. */
  otherBranchIds?: string[];
  changedAt: string;
}

// A key for each draft, so that two browser tabs never write over each other.
const nameOf = (draftId: string): string => `job-draft:2:${draftId}`;

export function storeJobDraft(userId: string, draft: JobDraft): Promise<void> {
  return storeDraft(userId, nameOf(draft.id), draft);
}

export function removeJobDraft(userId: string, draftId: string): Promise<void> {
  return removeDraft(userId, nameOf(draftId));
}

/** Version 1 held a single new job, in zustand's envelope. */
async function migrateSingleDraft(userId: string): Promise<void> {
  const stored = await loadDraft<{ state?: { job: (Partial<JobInput> & { clientId: string }) | null } }>(
    userId,
    'job-draft',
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
  await removeDraft(userId, 'job-draft');
}

/** The latest first. */
export async function loadJobDrafts(userId: string): Promise<JobDraft[]> {
  await migrateSingleDraft(userId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(accountKey(userId, nameOf(''))),
  );
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]) => parsedDrafts<JobDraft>(stored))
    .sort((a, b) => b.changedAt.localeCompare(a.changedAt));
}
