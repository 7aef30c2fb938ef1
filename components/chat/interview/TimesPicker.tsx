import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { RemovableChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { LIMITS } from '@/domain/limits';
import { useFormat } from '@/lib/translations/format';
import { WeekStrip } from './WeekStrip';

const LIMIT = LIMITS.interviewTimes.max;
const FIRST_HOUR = 6;
const HOURS = 15;

/** By the wall clock, since the day of a clock change has 23 or 25 hours. */
function halfHoursOf(day: Date): string[] {
  return Array.from({ length: HOURS }, (_, index) => FIRST_HOUR + index).flatMap((hours) =>
    [0, 30].map((minutes) => set(day, { hours, minutes }).toISOString()),
  );
}

interface TimesPickerProps {
  value: string[];
  onChange: (times: string[]) => void;
}

export function TimesPicker({ value, onChange }: TimesPickerProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const [day, setDay] = useState(() => startOfTomorrow());
  const toggle = (time: string): void =>
    onChange(value.includes(time) ? value.filter((other) => other !== time) : [...value, time].sort());

  return (
    <View className="gap-3">
      <WeekStrip value={day} onChange={setDay} marked={value} />
      <View
        role="group"
        aria-label={t('timesOn', { day: format.fullDate(day) })}
        className="flex-row flex-wrap gap-1.5"
      >
        {halfHoursOf(day).map((time) => {
          const chosen = value.includes(time);
          return (
            <View key={time} className="min-w-12 grow basis-[18%] lg:basis-[15%]">
              <Touchable
                role="checkbox"
                aria-checked={chosen}
                disabled={!chosen && (value.length >= LIMIT || !isFuture(time))}
                onPress={() => toggle(time)}
                className={`items-center justify-center rounded-xl py-2 ${chosen ? 'bg-action' : 'bg-fill'}`}
              >
                <Text variant="small" weight={chosen ? 'bold' : 'medium'} color={chosen ? 'inverse' : 'ink'}>
                  {format.time(time)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
      {/* Holds its room from the start, so that the times do not move under the finger. */}
      <View className="min-h-32 gap-1.5 pt-1">
        <Text aria-live="polite" variant="label">
          {t('chosen', { chosen: value.length, limit: LIMIT })}
        </Text>
        {value.length === 0 && (
          <Text variant="small" color="muted">
            {t('chooseHint')}
          </Text>
        )}
        <ChipRow>
          {value.map((time) => (
            <RemovableChip key={time} label={format.slot(time)} onRemove={() => toggle(time)} />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
