import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/places/AddressField';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { useFormField } from '@/components/shared/forms/use-form-field';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { type BranchInput, branchSchema } from '@/domain/schemas/branch';
import type { Branch } from '@/domain/types/job';
import { showFieldErrors } from '@/lib/api/field-errors';
import { useRemoveBranch, useSaveBranch } from '@/lib/features/jobs/branches';

export function BranchForm({
  branch,
  onClose,
}: {
  branch: Partial<Branch>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['myJobs', 'navigation', 'common']);
  const { id, name = '' } = branch;
  const saving = useSaveBranch(id);
  const removing = useRemoveBranch();
  const [asking, setAsking] = useState<'toRemove' | 'toDiscard'>();
  const { control, formState, handleSubmit, setError, setValues } = useForm<BranchInput>({
    resolver: yupResolver(branchSchema),
    defaultValues: { name, address: branch.address ?? '', lat: branch.lat, lng: branch.lng },
  });
  const { errors, isDirty } = formState;
  const { address = '', lat, lng } = useWatch({ control });
  const { ref, onChange, error, correction } = useFormField({ control, name: 'address' });

  const save = handleSubmit((input) =>
    saving.mutate(input, { onSuccess: onClose, onError: (failure) => showFieldErrors(failure, setError) }),
  );

  const footer = (
    <>
      {!errors.name && !errors.address && <ErrorNotice error={saving.error} />}
      <ButtonRow>
        {id && (
          <Button
            variant="tinted"
            tone="danger"
            label={t('common:delete')}
            onPress={() => setAsking('toRemove')}
          />
        )}
        <Button label={t('branches.save')} busy={saving.isPending} onPress={() => void save()} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      visible
      title={name || t('branches.add')}
      footer={footer}
      onClose={isDirty ? () => setAsking('toDiscard') : onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('branches.name')}
        placeholder={t('branches.nameExample')}
        autoComplete="off"
      />
      <AddressField
        {...{ ref, error, correction }}
        label={t('branches.address')}
        hint={id && t('branches.jobsFollow')}
        value={{ address, lat, lng }}
        onChange={(place) => {
          setValues({ lat: place.lat, lng: place.lng });
          onChange(place.address);
        }}
      />
      {id && (
        <Dialog
          visible={asking === 'toRemove'}
          icon="trash-outline"
          tone="danger"
          title={t('branches.removeTitle', { name })}
          text={t('branches.removeText')}
          busy={removing.isPending}
          error={removing.error}
          confirm={{ label: t('common:delete'), onPress: () => removing.mutate(id, { onSuccess: onClose }) }}
          onClose={() => setAsking(undefined)}
        />
      )}
      <Dialog
        visible={asking === 'toDiscard'}
        icon="create"
        tone="danger"
        title={t('navigation:leaveQuestion')}
        cancel={{ label: t('navigation:keepEditing') }}
        confirm={{ label: t('common:discard'), onPress: onClose }}
        onClose={() => setAsking(undefined)}
      />
    </Sheet>
  );
}
