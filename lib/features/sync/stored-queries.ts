import type { QueryKey } from '@tanstack/react-query';
import { ACCOUNT_KEY, BADGES_KEY } from '@/lib/features/account/account';
import { APPLICANTS_KEY } from '@/lib/features/applications/applicants';
import { OWN_APPLICATIONS_KEY } from '@/lib/features/applications/own-applications';
import { CONVERSATIONS_KEY } from '@/lib/features/chat/conversations';
import { MESSAGES_KEY } from '@/lib/features/chat/messages';
import { DISCOVER_KEY } from '@/lib/features/discover/keys';
import { POSTINGS_KEY } from '@/lib/features/jobs/postings';

/** What the device may keep for a start without a network. Any other query lives in memory only. */
export const STORED_QUERIES: QueryKey[] = [
  ACCOUNT_KEY,
  BADGES_KEY,
  DISCOVER_KEY,
  OWN_APPLICATIONS_KEY,
  POSTINGS_KEY,
  APPLICANTS_KEY,
  CONVERSATIONS_KEY,
  MESSAGES_KEY,
];
