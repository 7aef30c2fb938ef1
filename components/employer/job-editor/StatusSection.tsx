import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/content/Section';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { JOB_STATUSES } from '@/domain/vocabulary';
import { jobState } from '@/lib/features/jobs/job-state';
import type { SectionProps } from './job-form';

export function StatusSection({
  form: { control },
  wasPublished,
}: SectionProps & { wasPublished: boolean }): ReactElement {
  const { t } = useTranslation(['jobEditor', 'myJobs']);
  const status = useWatch({ control, name: 'status' });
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
    </Section>
  );
}
