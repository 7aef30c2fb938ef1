import type { ReactElement } from 'react';
import { Text } from '@/components/shared/content/Text';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { useJobDetail } from '@/lib/features/discover/job-detail';

const MORE_THAN_FITS = 300;

/** The start of a job's description. Its three lines are kept free, so that nothing moves when it arrives. */
export function Teaser({ jobId }: { jobId: string }): ReactElement | null {
  const description = useJobDetail(jobId).data?.description;
  const shownBeside = useIsWide();
  if (shownBeside) return null;
  return (
    <Text variant="small" color="muted" numberOfLines={3} className="min-h-[3.75rem]">
      {description?.replace(/\s+/g, ' ').slice(0, MORE_THAN_FITS)}
    </Text>
  );
}
