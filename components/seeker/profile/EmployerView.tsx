import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApplicantSkills } from '@/components/employer/applicants/ApplicantSkills';
import { SeekerFacts } from '@/components/employer/applicants/SeekerFacts';
import { Fact } from '@/components/shared/content/Fact';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import type { ProfileInput } from '@/domain/schemas/profile';

/** The profile as it is being edited, in the parts that an applicant's card is made of. */
export function EmployerView({ control }: { control: Control<ProfileInput> }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const {
    firstName,
    skills = [],
    jobType = 'both',
    workloads,
    times,
    start,
    experience,
  } = useWatch({ control });
  const wanted = jobType === 'both' ? t('seenAs.anyJobType') : t(`common:jobType.${jobType}`);

  return (
    <Section title={t('seenAs.title')} hint={t('seenAs.when')}>
      <View
        role="group"
        aria-label={t('seenAs.title')}
        className="gap-3 rounded-xl border border-hairline p-3"
      >
        <View className="gap-0.5">
          <Text variant="cardTitle">{firstName}</Text>
          <Text variant="small" color="muted">{`${wanted} · ${t('seenAs.distance')}`}</Text>
        </View>
        <SeekerFacts {...{ workloads, times, start, experience }} />
        <ApplicantSkills matched={[]} missingRequired={[]} others={skills} />
      </View>
      <Fact icon="lock-closed-outline" text={t('seenAs.never')} />
    </Section>
  );
}
