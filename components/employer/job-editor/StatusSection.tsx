import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/shared/content/Section';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { SwitchRow } from '@/components/shared/settings/SwitchRow';
import { JOB_STATUSES } from '@/domain/vocabulary';
import { jobState } from '@/domain/job-state';
import type { SectionProps } from './job-form';

export function StatusSection({
  form: { control },
  wasPublished,
}: SectionProps & { wasPublished: boolean }): ReactElement {
  const { t } = useTranslation(['jobEditor', 'myJobs']);
  const status = useWatch({ control, name: 'status' });
  const { field: isPublic } = useController({ control, name: 'isPublic' });
  return (
    <Section title={t('section.status')}>
      <FormChoice
        control={control}
        name="status"
        label={t('field.status')}
        hint={t(`statusMeans.${jobState({ status, wasPublished })}`)}
        options={JOB_STATUSES}
        labelOf={(option) => t(`myJobs:state.${jobState({ status: option, wasPublished })}`)}
      />
      <View className="-mx-4 -mb-4 overflow-hidden rounded-b-2xl">
        <SwitchRow
          icon="globe-outline"
          label={t('field.isPublic')}
          hint={t(isPublic.value ? 'publicMeans' : 'privateMeans')}
          value={isPublic.value === true}
          onChange={isPublic.onChange}
        />
      </View>
    </Section>
  );
}
