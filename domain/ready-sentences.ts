import type { Role } from './vocabulary';

/** What each side can say with one tap, for the other to read in their own language. The first three open a chat. */
export const READY_SENTENCES = {
  seeker: [
    'glad',
    'ask_hours',
    'ask_meeting',
    'ask_pay',
    'ask_bring',
    'start_now',
    'start_next_month',
    'late',
    'simple_words',
    'yes',
    'no',
    'thanks',
  ],
  employer: [
    'welcome',
    'ask_start',
    'ask_time',
    'ask_experience',
    'ask_shifts',
    'ask_licence',
    'see_job',
    'bring_nothing',
    'reply_soon',
    'yes',
    'no',
    'thanks',
  ],
} as const satisfies Record<Role, readonly string[]>;

export type ReadySentence = (typeof READY_SENTENCES)[Role][number];

export const ALL_READY_SENTENCES: ReadySentence[] = [...new Set(Object.values(READY_SENTENCES).flat())];
