import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import type { Conversation } from '@/domain/types/chat';
import { useSession } from '@/lib/core/session';
import { CloseJobOffer, PauseProfileOffer } from './HiredOffers';
import { InterviewAhead } from './InterviewAhead';
import { OutcomeQuestion } from './OutcomeQuestion';

/** Pinned above a chat: the interview to come, the question how it went, or what is left to do after "Hired". */
export function NextStep({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { role } = useSession();
  const { active, interviewAt, hired, jobId } = conversation;
  if (!active) return null;
  if (interviewAt && isFuture(interviewAt))
    return <InterviewAhead conversation={conversation} time={interviewAt} />;
  if (hired) return role === 'seeker' ? <PauseProfileOffer /> : <CloseJobOffer jobId={jobId} />;
  return interviewAt && role === 'employer' ? <OutcomeQuestion conversation={conversation} /> : null;
}
