import type { PushPayload } from './events';

export const UNSUBSCRIBE_PATH = '/unsubscribe';
export const MY_JOBS_PATH = '/employer/jobs';
export const HOME_PATHS = { seeker: '/seeker/discover', employer: MY_JOBS_PATH };
export const TEAM_PATH = '/account/team';
export const INVITATIONS_PATH = '/account/invitations';
export const PASSKEYS_PATH = '/account/passkeys';

export function chatPath(conversationId: string): string {
  return `/chat/${conversationId}`;
}

export function jobPath(jobId: string): string {
  return `/seeker/job/${jobId}`;
}

/** The screen that a notification, or its line in a mail, opens. */
export function noticePath({ kind, jobId, conversationId }: Omit<PushPayload, 'jobTitle'>): string {
  if (conversationId) return chatPath(conversationId);
  if (kind === 'application' || kind === 'reminder') return `/employer/job/${jobId}/applicants`;
  return '/seeker/applications';
}
