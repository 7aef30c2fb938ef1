import { useCallback, useEffect, useState } from 'react';
import { useIsInView } from '@/lib/device/use-is-in-view';
import { LIMITS } from '@/domain/limits';
import type { Applicant } from '@/domain/types/application';
import { useMarkApplicantsSeen } from '@/lib/features/applications/applicants';
import { useIsOffline } from '@/stores/connection';

const SCROLL_PAUSE_MS = 600;

const isUnseen = ({ status, seenAt }: Applicant): boolean => status === 'pending' && seenAt === null;

interface Seeing {
  onInView: (applicants: Applicant[]) => void;
  /** Holds while the list stays open, so that no card changes as it is read. */
  isNew: (applicant: Applicant) => boolean;
}

/** Tells the server who has come into view, in one call whenever the scrolling pauses. */
export function useMarkSeen(listed: Applicant[]): Seeing {
  const { mutate: markSeen } = useMarkApplicantsSeen();
  const looking = useIsInView();
  const offline = useIsOffline();
  const [noticed, setNoticed] = useState<string[]>([]);

  const onInView = useCallback((applicants: Applicant[]) => {
    setNoticed((before) => {
      const added = applicants.filter((each) => isUnseen(each) && !before.includes(each.id));
      return added.length > 0 ? [...before, ...added.map(({ id }) => id)] : before;
    });
  }, []);

  const batch = listed
    .filter((each) => isUnseen(each) && noticed.includes(each.id))
    .slice(0, LIMITS.applicationsAtOnce.max)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!batch || !looking || offline) return;
    const timer = setTimeout(() => markSeen(batch.split(',')), SCROLL_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [batch, looking, offline, markSeen]);

  return { onInView, isNew: (applicant) => isUnseen(applicant) || noticed.includes(applicant.id) };
}
