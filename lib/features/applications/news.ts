import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { stageOf } from '@/domain/application-stage';
import type { OwnApplication } from '@/domain/types/application';
import { api } from '@/lib/api/client';
import { itemsOf } from '@/lib/core/pages';
import { useOwnApplications } from './own-applications';

/** While this is in view, a match needs no toast. */
export const MATCH_CELEBRATION = 'match-celebration';

/** Marks answers as seen while the list is in view. Gives the ids of those that were news during this visit. */
export function useReadNews(inView: boolean): string[] {
  const { data, dataUpdatedAt } = useOwnApplications();
  const { mutate: markSeen } = useMutation({ mutationFn: () => api('POST /applications/seen') });
  const [newsIds, setNewsIds] = useState<string[]>([]);

  const unseenIds = itemsOf(data).flatMap(({ id, hasNews }) => (hasNews ? id : []));
  const ofThisVisit = inView ? [...new Set([...newsIds, ...unseenIds])] : [];
  if (ofThisVisit.length !== newsIds.length) setNewsIds(ofThisVisit);

  const due = inView && unseenIds.length > 0;
  useEffect(() => {
    if (due) markSeen();
  }, [due, dataUpdatedAt, markSeen]);

  return newsIds;
}

/** The application that this device last saw go from pending to matched, while that lasts. It also keeps the list loaded for offline use. */
export function useLatestMatch(): OwnApplication | undefined {
  const { data } = useOwnApplications();
  const [known, setKnown] = useState(data);
  const [matchId, setMatchId] = useState<string>();

  if (data !== known) {
    const wasPending = new Set(itemsOf(known).flatMap(({ id, status }) => (status === 'pending' ? id : [])));
    setKnown(data);
    setMatchId(
      itemsOf(data).find(({ id, status }) => status === 'matched' && wasPending.has(id))?.id ?? matchId,
    );
  }
  return itemsOf(data).find(
    (application) => application.id === matchId && stageOf(application) === 'matched',
  );
}
