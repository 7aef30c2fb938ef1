import { useCallback, useState } from 'react';
import type { Applicant } from '@/domain/types/application';

export interface OpenApplicant {
  applicant: Applicant | undefined;
  open: (applicant: Applicant) => void;
  /** Goes on showing someone who has left the list by being accepted. */
  keep: (accepted: Applicant | undefined) => void;
  /** Gives whom it has opened. */
  move: (step: 1 | -1) => Applicant | undefined;
  movePast: (ids: string[]) => void;
}

/**
 * Whom a laptop shows beside the list. When a colleague answers that person, nobody takes their place: a key that is
 * pressed in that moment would decide on someone unread.
 */
export function useOpenApplicant(listed: Applicant[]): OpenApplicant {
  const [id, setId] = useState<string>();
  const [lastIndex, setLastIndex] = useState(0);
  const [kept, keep] = useState<Applicant>();
  const index = listed.findIndex((applicant) => applicant.id === id);
  if (id === undefined && listed[0]) setId(listed[0].id);
  if (index >= 0 && index !== lastIndex) setLastIndex(index);
  const isKept = index < 0 && kept !== undefined && kept.id === id;

  return {
    applicant: isKept ? kept : listed[index],
    open: useCallback((applicant) => setId(applicant.id), []),
    keep,
    move: (step) => {
      const wanted = index < 0 && step > 0 ? lastIndex : lastIndex + step;
      const next = listed[Math.max(0, Math.min(wanted, listed.length - 1))];
      if (next) setId(next.id);
      return next;
    },
    movePast: (ids) => {
      if (!id || !ids.includes(id)) return;
      const stays = (applicant: Applicant): boolean => !ids.includes(applicant.id);
      setId((listed.slice(lastIndex).find(stays) ?? listed.findLast(stays))?.id ?? id);
    },
  };
}
