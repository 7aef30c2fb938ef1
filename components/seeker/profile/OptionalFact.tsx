import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, type Choices } from '@/components/shared/forms/ChoiceChips';
import type { ProfileInput } from '@/domain/schemas/profile';

interface OptionalFactProps<Value> extends Pick<Choices<Value>, 'options' | 'labelOf'> {
  control: Control<ProfileInput>;
  name: 'start' | 'experience';
}

/** One tap gives the answer, and another takes it back. */
export function OptionalFact<Value extends string>({
  control,
  name,
  ...choices
}: OptionalFactProps<Value>): ReactElement {
  const { t } = useTranslation('profile');
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ChoiceChips
      optional
      {...choices}
      label={t(`field.${name}`)}
      value={choices.options.find((option) => option === value)}
      onChange={(option: Value) => onChange(option === value ? null : option)}
    />
  );
}
