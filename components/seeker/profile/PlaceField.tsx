import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Field } from '@/components/shared/forms/Field';
import type { Place } from '@/domain/geo';
import { PlaceSheet } from './PlaceSheet';

interface PlaceFieldProps {
  placeLabel: string;
  onChange: (place: Place) => void;
}

export function PlaceField({ placeLabel, onChange }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label={t('field.place')} hint={t('placeHint')}>
      <Touchable
        aria-label={`${t('changePlace')}: ${placeLabel}`}
        className="flex-row items-center gap-3 rounded-xl border border-outline bg-surface p-3"
        onPress={() => setChoosing(true)}
      >
        <Icon name="location-outline" />
        <Text className="flex-1">{placeLabel}</Text>
        <Icon name="create-outline" color="action" />
      </Touchable>
      <PlaceSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChoose={(place) => {
          onChange(place);
          setChoosing(false);
        }}
      />
    </Field>
  );
}
