import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Address, AddressField } from '@/components/places/AddressField';
import { Section } from '@/components/shared/content/Section';
import { Button } from '@/components/shared/controls/Button';
import { useFormField } from '@/components/shared/forms/use-form-field';
import type { JobInput } from '@/domain/schemas/job';
import { useCompany } from '@/lib/features/company/company';
import type { SectionProps } from './job-form';

/** A job without an address of its own shows the company's, and moves with it. */
export function PlaceSection({ form: { control, setValue } }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const company = useCompany();
  const { ref, onChange, error, correction } = useFormField({ control, name: 'address' });
  const own = useWatch({
    control,
    compute: ({ address, lat, lng }: JobInput) =>
      typeof address === 'string' ? { address, lat, lng } : null,
  });
  const ownHint = own?.address.trim() ? undefined : t('emptyAddress');

  const moveTo = ({ address, lat, lng }: Address): void => {
    const atCompany = address === company.address && (lat ?? company.lat) === company.lat;
    setValue('lat', atCompany ? undefined : lat, { shouldDirty: true });
    setValue('lng', atCompany ? undefined : lng, { shouldDirty: true });
    onChange(atCompany ? null : address);
  };

  return (
    <Section title={t('section.place')}>
      <AddressField
        ref={ref}
        label={t('field.address')}
        hint={own ? ownHint : t('atCompany')}
        value={own ?? company}
        error={error}
        correction={correction}
        onChange={moveTo}
      />
      {own && (
        <Button
          compact
          variant="tinted"
          tone="neutral"
          icon="business-outline"
          className="self-start"
          label={t('useCompanyAddress')}
          onPress={() => moveTo(company)}
        />
      )}
    </Section>
  );
}
