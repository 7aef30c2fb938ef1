import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BranchesButton } from '@/components/employer/branches/BranchesButton';
import { type Address, AddressField } from '@/components/places/AddressField';
import { Section } from '@/components/shared/content/Section';
import { Button } from '@/components/shared/controls/Button';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { useFormField } from '@/components/shared/forms/use-form-field';
import type { JobInput } from '@/domain/schemas/job';
import { useCompany } from '@/lib/features/company/company';
import type { SectionProps } from './job-form';
import { useBranches } from './use-branches';
import type { Editing } from './use-editing';

/** A job without an address of its own shows the company's, and moves with it. */
function OwnAddress({ form: { control, setValue } }: SectionProps): ReactElement {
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
    setValue('branch', null, { shouldDirty: true });
    onChange(atCompany ? null : address);
  };

  return (
    <>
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
    </>
  );
}

/** For a form that has no draft to hold branches. */
export function AddressSection({ form }: SectionProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  return (
    <Section title={t('section.place')}>
      <OwnAddress form={form} />
    </Section>
  );
}

export function PlaceSection({ editing }: { editing: Editing }): ReactElement {
  const { t } = useTranslation(['jobEditor', 'myJobs']);
  const { branches } = useCompany();
  const { chosen, choose } = useBranches(editing);
  const stored = editing.kind === 'edit';

  // A stored job has one place, so a second branch replaces the first.
  const tick = (ids: string[]): void =>
    choose(branches.filter((branch) => ids.includes(branch.id) && !(stored && chosen.includes(branch))));

  return (
    <Section title={t('section.place')}>
      {branches.length > 0 && (
        <ChoiceChips
          multiple
          optional
          label={t('myJobs:branches.title')}
          hint={stored ? chosen[0]?.address : t('jobPerBranch')}
          options={branches.map(({ id }) => id)}
          labelOf={(option) => branches.find(({ id }) => id === option)?.name ?? ''}
          value={chosen.map(({ id }) => id)}
          onChange={tick}
        />
      )}
      {!stored && branches.length > 2 && chosen.length < branches.length && (
        <Button
          compact
          variant="tinted"
          icon="checkmark-done"
          className="self-start"
          label={t('allBranches')}
          onPress={() => choose(branches)}
        />
      )}
      {chosen.length === 0 && <OwnAddress form={editing.form} />}
      {(branches.length > 0 || editing.kind === 'copy') && <BranchesButton />}
    </Section>
  );
}
