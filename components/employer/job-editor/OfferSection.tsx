import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoursChoices } from '@/components/jobs/HoursChoices';
import { Section } from '@/components/shared/content/Section';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import type { SectionProps } from './job-form';
import { PayField } from './PayField';

export function OfferSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { control } = form;

  return (
    <Section title={t('section.offer')}>
      <PayField form={form} />
      <HoursChoices control={control} labelOf={(name) => t(`field.${name}`)} hint={t('hoursHint')} />
      <FormTextField
        optional
        control={control}
        autoComplete="off"
        name="hoursText"
        icon="time-outline"
        label={t('field.hoursText')}
        placeholder={t('example.hoursText')}
      />
    </Section>
  );
}
