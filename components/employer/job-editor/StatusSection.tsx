import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/content/Section';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { JOB_STATUSES } from '@/domain/vocabulary';
import type { SectionProps } from './job-form';

export function StatusSection({ form: { control } }: SectionProps): ReactElement {
  const { t } = useTranslation(['jobEditor', 'common']);
  const status = useWatch({ control, name: 'status' });
  return (
    <Section title={t('section.status')}>
      <FormChoice
        control={control}
        name="status"
        label={t('field.status')}
        hint={t(`statusMeans.${status}`)}
        options={JOB_STATUSES}
        labelOf={(option) => t(`common:jobStatus.${option}`)}
      />
    </Section>
  );
}
