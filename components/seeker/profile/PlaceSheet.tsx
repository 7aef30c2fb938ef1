import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DictatedField } from '@/components/dictation/DictatedField';
import { Button } from '@/components/shared/controls/Button';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { Skeleton } from '@/components/shared/states/Skeleton';
import type { Place } from '@/domain/geo';
import { hasCode } from '@/lib/api/api-error';
import { useLocateDevice, usePlacesWhileTyping } from '@/lib/features/places/places';
import { useRecogniser } from '@/lib/features/skills/recogniser';
import { useErrorText } from '@/lib/translations/error-text';

interface Choosing {
  onChoose: (place: Place) => void;
}

function PlaceRows({
  title,
  places,
  onChoose,
}: Choosing & { title?: string; places: Place[] }): ReactElement {
  return (
    <SettingsCard title={title}>
      {places.map((place) => (
        <SettingsRow
          key={`${place.label} ${place.lat}`}
          icon="location-outline"
          label={place.label}
          onPress={() => onChoose(place)}
        />
      ))}
    </SettingsCard>
  );
}

function DevicePlace({ onChoose }: Choosing): ReactElement {
  const { t } = useTranslation(['profile', 'pickers']);
  const { data: position, error, isPending, mutate: locate } = useLocateDevice();
  if (typeof position === 'object')
    return <PlaceRows title={t('nearYou')} places={[position]} onChoose={onChoose} />;
  return (
    <>
      <Button
        variant="tinted"
        icon="navigate"
        label={t('pickers:place.useDevice')}
        busy={isPending}
        onPress={() => locate()}
      />
      {position && <Notice announced text={t(`pickers:place.${position}`)} />}
      <ErrorNotice error={error} />
    </>
  );
}

function PlaceSearch({ onChoose }: Choosing): ReactElement {
  const { t } = useTranslation(['pickers', 'problems']);
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const query = useRecogniser()?.readPlaceQuery(text) ?? text;
  const { data: found, error, refetch } = usePlacesWhileTyping(query);
  const places = found?.items;

  const results = (): ReactElement => {
    if (!query) return <DevicePlace onChoose={onChoose} />;
    if (places) return <PlaceRows places={places} onChoose={onChoose} />;
    if (hasCode(error, 'place_not_found')) return <Notice announced text={errorText(error)} />;
    if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
    return <Skeleton className="h-14" />;
  };

  return (
    <ScrollView {...scrollDefaults} contentContainerClassName="gap-4 p-4">
      <DictatedField
        label={t('place.townOrPostcode')}
        icon="search"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => places?.length === 1 && places[0] && onChoose(places[0])}
      />
      <View aria-live="polite" className="gap-4">
        {found?.mismatch && <Notice text={t('problems:place_mismatch')} />}
        {results()}
      </View>
    </ScrollView>
  );
}

export function PlaceSheet({
  visible,
  onChoose,
  onClose,
}: Choosing & { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Sheet tall visible={visible} title={t('changePlace')} onClose={onClose}>
      <PlaceSearch onChoose={onChoose} />
    </Sheet>
  );
}
