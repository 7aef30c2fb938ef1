import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyLine } from '@/components/jobs/CompanyLine';
import { ScorePill } from '@/components/jobs/ScorePill';
import { Icon } from '@/components/shared/content/Icon';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { jobPath } from '@/domain/screen-paths';
import type { JobCard, JobDetail } from '@/domain/types/job';
import { useOtherJobs } from '@/lib/features/discover/job-detail';
import { useFormat } from '@/lib/translations/format';

function OtherJob({ card }: { card: JobCard }): ReactElement {
  const { t } = useTranslation();
  const { distance } = useFormat();
  return (
    <Touchable
      href={jobPath(card.id)}
      className="flex-row items-center gap-2 rounded-xl bg-fill py-3 pe-2 ps-3"
    >
      <View className="flex-1 gap-1.5">
        <Text variant="label">{card.title}</Text>
        <ChipRow>
          <ScorePill score={card.score} />
          <Text
            variant="small"
            color="muted"
          >{`${distance(card.distanceKm)} · ${t(`jobType.${card.jobType}`)}`}</Text>
        </ChipRow>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

export function EmployerSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const otherJobs = useOtherJobs(job);
  return (
    <Section title={t('employer.title')}>
      <CompanyLine card={job} roomy />
      {job.companyDescription ? <Text selectable>{job.companyDescription}</Text> : null}
      {otherJobs.length > 0 && (
        <View className="gap-2 border-t border-hairline pt-3">
          <Text variant="label">{t('employer.otherJobs')}</Text>
          {otherJobs.map((card) => (
            <OtherJob key={card.id} card={card} />
          ))}
        </View>
      )}
    </Section>
  );
}
