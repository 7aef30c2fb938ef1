import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BranchesButton } from '@/components/employer/branches/BranchesButton';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { type Address, AddressField } from '@/components/places/AddressField';
import { Card } from '@/components/shared/content/Card';
import { Headline } from '@/components/shared/content/Headline';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { ResumedNotice } from '@/components/shared/forms/ResumedNotice';
import { useFormField } from '@/components/shared/forms/use-form-field';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { LIMITS } from '@/domain/limits';
import { type CompanyInput, companySchema } from '@/domain/schemas/company';
import type { Company } from '@/domain/types/account';
import { ApiError } from '@/lib/api/api-error';
import { showFieldErrors } from '@/lib/api/field-errors';
import { logoUri } from '@/lib/core/config';
import type { PickedLogo } from '@/lib/device/pick-logo';
import { showToast } from '@/lib/device/toast';
import { useSaveCompany } from '@/lib/features/company/company';
import { useFormDraft } from '@/lib/features/drafts/use-form-draft';
import { LogoField } from './LogoField';

const PLACE_FIELDS = ['address', 'lat', 'lng'] as const;

function companyInput({
  name = '',
  description = '',
  address = '',
  lat,
  lng,
}: Partial<Company> = {}): CompanyInput {
  return { name, description, address, lat, lng };
}

function CompanyAddress({
  control,
  setValue,
}: Pick<UseFormReturn<CompanyInput>, 'control' | 'setValue'>): ReactElement {
  const { t } = useTranslation('company');
  const { address = '', lat, lng } = useWatch({ control });
  const { ref, onChange, error, correction } = useFormField({ control, name: 'address' });

  const moveTo = (place: Address): void => {
    setValue('lat', place.lat, { shouldDirty: true });
    setValue('lng', place.lng, { shouldDirty: true });
    onChange(place.address);
  };

  return (
    <AddressField
      ref={ref}
      label={t('address')}
      hint={t('addressHint')}
      value={{ address, lat, lng }}
      error={error}
      correction={correction}
      onChange={moveTo}
    />
  );
}

/** Without a company it is the onboarding, which the layout leaves by itself once there is one. */
export function CompanyForm({ company }: { company?: Company }): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const saving = useSaveCompany(() => showToast('error', t('logo.notSaved')));
  const [logo, setLogo] = useState<PickedLogo | null>();
  const values = useMemo(() => companyInput(company), [company]);
  const form = useForm<CompanyInput>({
    resolver: yupResolver(companySchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, handleSubmit, reset, setError, setValue } = form;
  const draft = useFormDraft(form, {
    record: `company:${company?.id ?? 'new'}`,
    saved: values,
    placeFields: PLACE_FIELDS,
  });
  const shownAtFields = saving.error instanceof ApiError && saving.error.fields;

  const save = handleSubmit((details) =>
    saving.mutateAsync({ details, logo: logo && logo.bytes }).then(
      (saved) => {
        reset(companyInput(saved), { keepDirtyValues: false });
        draft.forget();
        setLogo(undefined);
        if (company) showToast('success', t('common:saved'));
      },
      (failure: unknown) => showFieldErrors(failure, setError),
    ),
  );

  const footer = (
    <>
      {!shownAtFields && <ErrorNotice error={saving.error} />}
      <Button
        label={company ? t('common:save') : t('common:next')}
        busy={saving.isPending}
        onPress={() => void save()}
      />
    </>
  );

  return (
    <>
      <ScrollBody footer={footer}>
        {company && draft.resumed && <ResumedNotice onDiscard={draft.discard} />}
        {!company && (
          <View className="py-2">
            <Headline title={t('welcome')} text={t('welcomeText')} />
          </View>
        )}
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="name"
            label={t('name')}
            autoComplete="organization"
            autoCapitalize="words"
          />
          <CompanyAddress control={control} setValue={setValue} />
          {company && <BranchesButton />}
        </Card>
        <Card className="gap-4">
          <LogoField
            uri={logo === undefined ? logoUri(company?.logoUrl ?? null) : logo?.uri}
            onChange={setLogo}
          />
          <FormTextField
            control={control}
            name="description"
            label={t('description')}
            placeholder={t('descriptionExample')}
            optional
            multiline
            limit={LIMITS.companyDescription.max}
          />
        </Card>
      </ScrollBody>
      <LeaveGuard active={formState.isDirty || logo !== undefined} onDiscard={draft.forget} />
    </>
  );
}
