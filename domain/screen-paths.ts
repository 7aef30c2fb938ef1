import type { PushPayload } from './events';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** The screen that a notification, or its line in a mail, opens. */
export function noticePath({ kind, jobId, conversationId }: Omit<PushPayload, 'jobTitle'>): string {
  if (conversationId) return `/chat/${conversationId}`;
  if (kind === 'application' || kind === 'reminder') return `/employer/job/${jobId}/applicants`;
  return '/seeker/applications';
}
