import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import type { FieldText } from '@/components/shared/forms/Field';
import { RadioList } from '@/components/shared/forms/RadioList';
import { TextField } from '@/components/shared/forms/TextField';
import { distanceKm, type Point } from '@/domain/geo';
import { usePlacesWhileTyping } from '@/lib/features/places/places';
import { useErrorText } from '@/lib/translations/error-text';
import type { Correction } from '@/lib/translations/phone-refusal';

/** It has a point once it is saved, or where the user chose one of several places. */
export interface Address extends Partial<Point> {
  address: string;
}

interface AddressFieldProps extends FieldText {
  value: Address;
  correction?: Correction;
  onChange: (value: Address) => void;
  ref?: Ref<TextInput>;
}

/** A saved point this close to a place is that place: the table's points shift a little with each update. */
const SAME_PLACE_KM = 5;

export function AddressField({ value, onChange, error, ...field }: AddressFieldProps): ReactElement {
  const { t } = useTranslation(['pickers', 'problems']);
  const errorText = useErrorText();
  const [typing, setTyping] = useState(false);
  const { address, lat, lng } = value;
  const { data: found, error: failure, isPending } = usePlacesWhileTyping(address);
  const places = found?.items ?? [];
  const [first, second] = places;
  const gapsKm =
    lat === undefined || lng === undefined ? [] : places.map((place) => distanceKm(place, { lat, lng }));
  const chosen = gapsKm.indexOf(Math.min(SAME_PLACE_KM, ...gapsKm));
  const savedElsewhere = gapsKm.length > 0 && chosen < 0;
  const asks = Boolean(second) || savedElsewhere;

  const ownProblem = (): string | undefined => {
    if (found?.mismatch && chosen < 0) return t('problems:place_mismatch');
    if (savedElsewhere) return t('problems:savedElsewhere');
    // Half an address is not yet a wrong one.
    return failure && !typing ? errorText(failure) : undefined;
  };

  return (
    <View className="gap-2">
      <TextField
        {...field}
        icon="location-outline"
        placeholder={t('place.placeholder')}
        autoComplete="street-address"
        autoCorrect={false}
        value={address}
        error={error ?? ownProblem()}
        onChangeText={(typed) => onChange({ address: typed })}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      <View aria-live="polite">
        {isPending && address.trim() !== '' && <Fact icon="search" text={t('place.searching')} />}
        {first && !asks && (
          <Fact icon="checkmark-circle" color="success" text={t('place.found', { label: first.label })} />
        )}
      </View>
      {asks && (
        <RadioList
          label={t('place.which')}
          options={[...places.keys()]}
          labelOf={(index) => places[index]?.label ?? ''}
          value={chosen}
          onChange={(index) => onChange({ address, lat: places[index]?.lat, lng: places[index]?.lng })}
        />
      )}
    </View>
  );
}
