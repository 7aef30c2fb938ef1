import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobCardView } from '@/components/jobs/JobCardView';
import { Text } from '@/components/shared/content/Text';
import type { JobCard } from '@/domain/types/job';
import { useCompany } from '@/lib/features/company/company';
import type { SectionProps } from './job-form';
import { usePlaceLabel } from './use-place-label';

const NOT_PREVIEWED = {
  id: '',
  createdAt: '',
  replySpeed: null,
  score: 0,
  distanceKm: 0,
  matchedSkills: [],
  missingSkills: [],
};

export function CardPreview({ form: { control } }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const company = useCompany();
  const job = useWatch({ control });
  const placeLabel = usePlaceLabel(control);

  const card: JobCard = {
    ...NOT_PREVIEWED,
    companyId: company.id,
    companyName: company.name,
    logoUrl: company.logoUrl,
    title: job.title?.trim() || t('untitled'),
    area: job.area ?? 'other',
    jobType: job.jobType ?? 'permanent',
    requiredSkills: job.requiredSkills ?? [],
    niceSkills: job.niceSkills ?? [],
    payText: job.payText?.trim() || null,
    workloads: job.workloads ?? [],
    times: job.times ?? [],
    branch: job.branch ?? null,
    hoursText: job.hoursText?.trim() || null,
    placeLabel,
  };

  return (
    <View role="region" aria-label={t('preview')} className="gap-3">
      <View className="gap-1">
        <Text variant="cardTitle" heading={2}>
          {t('preview')}
        </Text>
        <Text variant="small" color="muted">
          {t('previewHint')}
        </Text>
      </View>
      <JobCardView preview roomy card={card} />
    </View>
  );
}
