import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HoursChoices } from '@/components/jobs/HoursChoices';
import { Fact } from '@/components/shared/content/Fact';
import { Section } from '@/components/shared/content/Section';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import type { SectionProps } from './job-form';

export function OfferSection({ form: { control } }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const pay = useWatch({ control, name: 'payText' });
  const shared = { control, optional: true, autoComplete: 'off' } as const;

  return (
    <Section title={t('section.offer')}>
      <View className="gap-1.5">
        <FormTextField
          {...shared}
          name="payText"
          icon="cash-outline"
          label={t('field.payText')}
          placeholder={t('example.payText')}
        />
        {!pay?.trim() && <Fact icon="bulb-outline" color="warning" text={t('payMissing')} />}
      </View>
      <HoursChoices control={control} labelOf={(name) => t(`field.${name}`)} hint={t('hoursHint')} />
      <FormTextField
        {...shared}
        name="hoursText"
        icon="time-outline"
        label={t('field.hoursText')}
        placeholder={t('example.hoursText')}
      />
    </Section>
  );
}
