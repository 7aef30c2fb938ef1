import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import type { FieldText } from '@/components/shared/forms/Field';
import { RadioList } from '@/components/shared/forms/RadioList';
import { TextField } from '@/components/shared/forms/TextField';
import type { Point } from '@/domain/geo';
import { usePlacesWhileTyping } from '@/lib/features/places/places';
import { useErrorText } from '@/lib/translations/error-text';
import type { Correction } from '@/lib/translations/phone-refusal';

/** It has a point only where the user chose one of several places. */
export interface Address extends Partial<Point> {
  address: string;
}

interface AddressFieldProps extends FieldText {
  value: Address;
  correction?: Correction;
  onChange: (value: Address) => void;
  ref?: Ref<TextInput>;
}

export function AddressField({ value, onChange, error, ...field }: AddressFieldProps): ReactElement {
  const { t } = useTranslation('pickers');
  const errorText = useErrorText();
  const [typing, setTyping] = useState(false);
  const { address } = value;
  const { data: places = [], error: failure, isPending } = usePlacesWhileTyping(address);
  const [first, second] = places;
  // Half an address is not yet a wrong one.
  const problem = error ?? (failure && !typing ? errorText(failure) : undefined);

  return (
    <View className="gap-2">
      <TextField
        {...field}
        icon="location-outline"
        placeholder={t('place.placeholder')}
        autoComplete="street-address"
        autoCorrect={false}
        value={address}
        error={problem}
        onChangeText={(typed) => onChange({ address: typed })}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      <View aria-live="polite">
        {isPending && address.trim() !== '' && <Fact icon="search" text={t('place.searching')} />}
        {first && !second && (
          <Fact icon="checkmark-circle" color="success" text={t('place.found', { label: first.label })} />
        )}
      </View>
      {second && (
        <RadioList
          label={t('place.which')}
          options={[...places.keys()]}
          labelOf={(index) => places[index]?.label ?? ''}
          value={places.findIndex(({ lat, lng }) => lat === value.lat && lng === value.lng)}
          onChange={(index) => onChange({ address, lat: places[index]?.lat, lng: places[index]?.lng })}
        />
      )}
    </View>
  );
}
