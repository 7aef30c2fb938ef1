import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InterviewFact } from '@/components/chat/interview/InterviewFact';
import { StatusPill } from '@/components/seeker/applications/StatusPill';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { stageOf } from '@/domain/application-stage';
import type { Applicant } from '@/domain/types/application';
import { compareSkills, type WantedSkills } from '@/lib/features/applications/compare-skills';
import { useFormat } from '@/lib/translations/format';

export interface ApplicantHeadingProps extends WantedSkills {
  applicant: Applicant;
  isNew: boolean;
  /** For a row beside the details. */
  brief?: boolean;
}

export function ApplicantHeading({
  applicant,
  isNew,
  brief,
  ...wanted
}: ApplicantHeadingProps): ReactElement {
  const { t } = useTranslation(['applicants', 'common', 'interview', 'profile']);
  const format = useFormat();
  const { firstName, status, distanceKm = 0, distanceMarginKm: margin, jobType, createdAt } = applicant;
  const { job, skills = [], interviewAt } = applicant;
  const required = wanted.requiredSkills.length;
  const missing = compareSkills(skills, wanted).missingRequired.length;
  const exactly = format.distance(distanceKm);
  const distance = margin
    ? t('distanceRange', { from: distanceKm - margin, to: distanceKm + margin })
    : exactly;

  return (
    <View className="min-h-11 flex-1 justify-center gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text {...(brief ? { weight: 'semibold' } : { variant: 'cardTitle', heading: 2 })}>{firstName}</Text>
        {isNew && <Pill tone="action" label={t('new')} />}
        {status !== 'pending' && <StatusPill status={stageOf(applicant)} />}
      </View>
      {job && (
        <Text
          variant="small"
          numberOfLines={brief ? 1 : undefined}
        >{`${job.title} · ${job.placeLabel}`}</Text>
      )}
      {interviewAt && <InterviewFact time={interviewAt} />}
      {stageOf(applicant) === 'interview_cancelled' && (
        <Text variant="small" color="danger-ink">
          {t('interview:cancelled')}
        </Text>
      )}
      {jobType && (
        <View>
          <Text variant="small" color="muted">
            <Text variant="label" color={missing > 0 ? 'warning' : 'success'}>
              {t('required', { has: required - missing, count: required })}
            </Text>
            {` · ${distance}`}
          </Text>
          <Text variant="small" color="muted">
            {`${jobType === 'both' ? t('profile:seenAs.anyJobType') : t(`common:jobType.${jobType}`)} · ${format.ago(createdAt)}`}
          </Text>
        </View>
      )}
    </View>
  );
}
