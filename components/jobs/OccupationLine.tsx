import { type ReactElement, useMemo } from 'react';
import { Text } from '@/components/shared/content/Text';
import { packOf } from '@/domain/languages/locales';
import type { JobSummary } from '@/domain/types/job';
import { useRecogniser } from '@/lib/features/skills/recogniser';
import { i18n, useLocale } from '@/lib/translations/i18n';

interface Props {
  job: Pick<JobSummary, 'title' | 'requiredSkills' | 'niceSkills'>;
  numberOfLines?: number;
}

function RecognisedOccupation({ job, numberOfLines }: Props): ReactElement | null {
  const locale = useLocale();
  const recogniser = useRecogniser();
  const id = useMemo(
    () => recogniser?.occupationOf(job.title, [...job.requiredSkills, ...job.niceSkills])?.id,
    [recogniser, job],
  );
  if (!id) return null;
  return (
    <Text variant="small" weight="medium" color="action-ink" numberOfLines={numberOfLines}>
      {i18n.getResource(locale, 'occupations', id)}
    </Text>
  );
}

/** What an employer's title means, in a pack's language. German and English load no recogniser for it. */
export function OccupationLine(props: Props): ReactElement | null {
  return packOf(useLocale()) ? <RecognisedOccupation {...props} /> : null;
}
