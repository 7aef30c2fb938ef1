import { chatPath } from '@/domain/screen-paths';

/** A chat that offers the way back to the applicants. */
export function applicantChatPath(conversationId: string): string {
  return `${chatPath(conversationId)}?from=applicants`;
}
