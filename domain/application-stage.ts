import type { ApplicationStatus, NoticeKind, Role } from './vocabulary';

// The one description of where an application stands. Both sides' screens, the badges and the mails follow from it.

export interface StageFacts {
  status: ApplicationStatus;
  /** It is pending, and its job is set back to draft. */
  jobPaused: boolean;
  /** The agreed time, until it is cancelled or the employer has said how it went. */
  interviewAt: string | null;
  hired: boolean;
  matchEnded: boolean;
  /** The match ended while an agreed interview lay ahead. */
  interviewCancelled: boolean;
}

/** A status, refined by what has happened since. No stage tells who ended a match or why, so none gives a block away. */
export type Stage = ApplicationStatus | 'paused' | 'interview' | 'hired' | 'ended' | 'interview_cancelled';

export function stageOf({
  status,
  jobPaused,
  interviewAt,
  hired,
  matchEnded,
  interviewCancelled,
}: StageFacts): Stage {
  if (interviewCancelled) return 'interview_cancelled';
  if (matchEnded) return 'ended';
  if (hired) return 'hired';
  if (interviewAt) return 'interview';
  return jobPaused ? 'paused' : status;
}

interface StageRules {
  /** While it is, the employer reads the profile. Afterwards both sides keep the names and the title that it had. */
  ongoing: boolean;
  /** What the side that did not bring it about is told: by push, and by mail if it stays unseen. */
  notice: NoticeKind | null;
  /** It marks the seeker's card and tab until they have looked. Entering any other stage takes that mark away. */
  isNews: boolean;
}

export const STAGES = {
  pending: { ongoing: true, notice: 'application', isNews: false },
  paused: { ongoing: true, notice: null, isNews: false },
  matched: { ongoing: true, notice: 'match', isNews: true },
  interview: { ongoing: true, notice: 'message', isNews: false },
  hired: { ongoing: true, notice: 'hired', isNews: false },
  ended: { ongoing: false, notice: null, isNews: false },
  interview_cancelled: { ongoing: false, notice: 'interview_cancelled', isNews: false },
  declined: { ongoing: false, notice: 'decline', isNews: true },
  closed: { ongoing: false, notice: 'job_closed', isNews: true },
  withdrawn: { ongoing: false, notice: null, isNews: false },
} as const satisfies Record<Stage, StageRules>;

export function rulesOf(facts: StageFacts): StageRules {
  return STAGES[stageOf(facts)];
}

/** A chat outlives a deleted seeker's application, so it has to tell its stage by itself. */
export function stageOfChat(
  chat: Pick<StageFacts, 'interviewAt' | 'hired' | 'interviewCancelled'> & { active: boolean },
): Stage {
  return stageOf({ ...chat, status: 'matched', jobPaused: false, matchEnded: !chat.active });
}

export type Ending = 'end_match' | 'block' | 'suspension' | 'deletion';

interface EndingRules {
  /** What a pending application becomes, by the role of the side that leaves. A deleted seeker's are erased. */
  pendingBecomes: Partial<Record<Role, Exclude<ApplicationStatus, 'pending'>>>;
  /** For whom the unread messages of a chat go on counting, in the badge and for a mail. */
  unreadCountsFor: 'both' | 'other_side' | 'nobody';
}

/** To the other side, a block looks exactly like a withdrawal, a decline or the end of a match. */
export const ENDINGS = {
  end_match: { pendingBecomes: {}, unreadCountsFor: 'both' },
  block: { pendingBecomes: { seeker: 'withdrawn', employer: 'declined' }, unreadCountsFor: 'other_side' },
  suspension: { pendingBecomes: { seeker: 'withdrawn', employer: 'closed' }, unreadCountsFor: 'nobody' },
  deletion: { pendingBecomes: { employer: 'closed' }, unreadCountsFor: 'nobody' },
} as const satisfies Record<Ending, EndingRules>;
