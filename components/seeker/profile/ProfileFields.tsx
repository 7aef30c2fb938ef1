import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HoursChoices } from '@/components/jobs/HoursChoices';
import { Section } from '@/components/shared/content/Section';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { useFormField } from '@/components/shared/forms/use-form-field';
import { SkillPicker } from '@/components/skills/SkillPicker';
import type { PendingInput } from '@/components/shared/forms/use-pending-input';
import type { Place } from '@/domain/geo';
import { LIMITS } from '@/domain/limits';
import { RADIUS_STEPS_KM } from '@/domain/radius';
import type { ProfileInput } from '@/domain/schemas/profile';
import { AREAS, EXPERIENCES, JOB_TYPE_PREFERENCES, STARTS } from '@/domain/vocabulary';
import { useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';
import { OptionalFact } from './OptionalFact';
import { PlaceField } from './PlaceField';

export function ProfileFields({
  form: { control, getValues, setValue },
  pendingInput,
}: {
  form: UseFormReturn<ProfileInput>;
  pendingInput: PendingInput;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const format = useFormat();
  const saved = useProfile();
  const [skills, areas, placeLabel] = useWatch({ control, name: ['skills', 'areas', 'placeLabel'] });
  const { ref, onChange, error } = useFormField({ control, name: 'skills' });

  const setPlace = ({ label, lat, lng }: Place): void => {
    setValue('placeLabel', label, { shouldDirty: true });
    setValue('lat', lat, { shouldDirty: true });
    setValue('lng', lng, { shouldDirty: true });
  };

  return (
    <>
      <Section title={t('about')} hint={t('aboutHint')}>
        <FormTextField
          control={control}
          name="firstName"
          label={t('field.firstName')}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <SkillPicker
          {...{ ref, areas, onChange, error, pendingInput }}
          label={t('field.skills')}
          takesCoreSkills
          value={skills}
          getValue={() => getValues('skills')}
          max={LIMITS.seekerSkills.max}
        />
        <OptionalFact
          control={control}
          name="experience"
          options={EXPERIENCES}
          labelOf={(option) => t(`common:experience.${option}`)}
        />
        <OptionalFact
          control={control}
          name="start"
          options={STARTS}
          labelOf={(option) => t(`common:start.${option}`)}
        />
      </Section>
      <Section title={t('search')}>
        <FormChoice
          multiple
          control={control}
          name="areas"
          label={t('field.areas')}
          options={AREAS}
          labelOf={(area) => t(`common:area.${area}`)}
        />
        <FormChoice
          control={control}
          name="jobType"
          label={t('field.jobType')}
          options={JOB_TYPE_PREFERENCES}
          labelOf={(jobType) => t(`common:jobType.${jobType}`)}
        />
        <HoursChoices control={control} labelOf={(name) => t(`field.${name}`)} hint={t('hoursHint')} />
        <PlaceField placeLabel={placeLabel} onChange={setPlace} />
        <FormChoice
          control={control}
          name="radiusKm"
          label={t('field.radiusKm')}
          options={[...new Set([...RADIUS_STEPS_KM, saved.radiusKm])].sort((a, b) => a - b)}
          labelOf={format.km}
        />
      </Section>
    </>
  );
}
