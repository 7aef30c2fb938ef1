import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Touchable } from '@/components/shared/controls/Touchable';
import { useFormat } from '@/lib/translations/format';

const WEEK = 7;

interface WeekStripProps {
  value: Date;
  onChange: (day: Date) => void;
  /** The days of these times get a dot. */
  marked: string[];
}

/** Seven days at a time, counted from today, so that none of them has passed. */
export function WeekStrip({ value, onChange, marked }: WeekStripProps): ReactElement {
  const { t } = useTranslation('interview');
  const format = useFormat();
  const daysAhead = differenceInCalendarDays(value, new Date());
  const days = Array.from({ length: WEEK }, (_, index) => addDays(value, index - (daysAhead % WEEK)));

  return (
    <View className="gap-1">
      <View className="-me-2 flex-row items-center">
        <Text aria-live="polite" variant="label" className="flex-1">
          {format.fullDate(value)}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('previousWeek')}
          disabled={daysAhead < WEEK}
          onPress={() => onChange(addDays(value, -WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('nextWeek')}
          onPress={() => onChange(addDays(value, WEEK))}
        />
      </View>
      <View role="radiogroup" aria-label={t('day')} className="-mx-2.5 flex-row">
        {days.map((day) => {
          const selected = isSameDay(day, value);
          return (
            <Touchable
              key={day.getTime()}
              role="radio"
              aria-checked={selected}
              aria-label={format.fullDate(day)}
              onPress={() => onChange(day)}
              className={`flex-1 items-center rounded-2xl border-2 pb-1 pt-1.5 ${selected ? 'border-action bg-action-tint' : 'border-surface bg-surface'}`}
            >
              <Text variant="caption" color={selected ? 'action-ink' : 'muted'} numberOfLines={1}>
                {format.weekday(day)}
              </Text>
              <Text weight="bold" color={selected ? 'action-ink' : 'ink'} numberOfLines={1}>
                {day.getDate()}
              </Text>
              <View
                className={`h-[6px] w-[6px] rounded-full ${marked.some((time) => isSameDay(time, day)) ? 'bg-action' : ''}`}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
