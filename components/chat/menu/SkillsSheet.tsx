import type { ReactElement } from 'react';
import { ApplicantSkills } from '@/components/employer/applicants/ApplicantSkills';
import { SeekerFacts } from '@/components/employer/applicants/SeekerFacts';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { QueryState } from '@/components/shared/states/QueryState';
import type { Conversation } from '@/domain/types/chat';
import { compareSkills } from '@/lib/features/applications/compare-skills';
import { useSeeker } from '@/lib/features/applications/overview';
import { usePosting } from '@/lib/features/jobs/postings';

const DELETED_JOB = { requiredSkills: [], niceSkills: [] };

export function SkillsSheet({
  conversation,
  onClose,
}: {
  conversation: Conversation;
  onClose: () => void;
}): ReactElement {
  const job = usePosting(conversation.jobId).data ?? DELETED_JOB;
  return (
    <Sheet visible title={conversation.counterpart.name} onClose={onClose}>
      <QueryState query={useSeeker(conversation.seekerId)}>
        {(seeker) => (
          <>
            <ApplicantSkills whole {...compareSkills(seeker.skills, job)} />
            <SeekerFacts {...seeker} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
