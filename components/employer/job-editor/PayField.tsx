import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { GERMAN_MINIMUM_WAGE, payCountryOf, payHint } from '@/lib/features/jobs/pay-hint';
import type { SectionProps } from './job-form';
import { usePlaceLabel } from './use-place-label';

export function PayField({ form: { control } }: SectionProps): ReactElement {
  const { t, i18n } = useTranslation('jobEditor');
  const [payText, workloads] = useWatch({ control, name: ['payText', 'workloads'] });
  const country = payCountryOf(usePlaceLabel(control));
  const hint = payHint({ payText, workloads }, country);
  const wage = GERMAN_MINIMUM_WAGE.toLocaleString(i18n.language, { minimumFractionDigits: 2 });

  return (
    <View className="gap-1.5">
      <FormTextField
        optional
        control={control}
        name="payText"
        icon="cash-outline"
        autoComplete="off"
        label={t('field.payText')}
        placeholder={t(`example.pay${country}`)}
      />
      {hint && <Fact icon="bulb-outline" color="warning" text={t(`payHint.${hint}`, { wage })} />}
    </View>
  );
}
