import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { type ApplicantTotals, MOST_COUNTED_APPLICANTS as MOST } from '@/domain/types/application';
import { APPLICANT_STATUSES, type ApplicantStatus } from '@/domain/vocabulary';
import { useFormat } from '@/lib/translations/format';

interface StatusTabsProps {
  value: ApplicantStatus;
  onChange: (status: ApplicantStatus) => void;
  totals: ApplicantTotals;
}

export function StatusTabs({ value, onChange, totals }: StatusTabsProps): ReactElement {
  const { t } = useTranslation('applicants');
  const { number } = useFormat();
  const write = (total = 0): string => (total < MOST ? number(total) : `${number(MOST - 1)}+`);
  const spacing = useIsWide() ? 'px-3' : 'grow px-1';

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow px-2">
      <View role="tablist" className="grow flex-row">
        {APPLICANT_STATUSES.map((status) => (
          <Touchable
            key={status}
            role="tab"
            aria-selected={status === value}
            className={`items-center justify-center border-b-2 bg-surface web:-outline-offset-4 ${spacing} ${status === value ? 'border-action' : 'border-surface'}`}
            onPress={() => onChange(status)}
          >
            <Text variant="label" color={status === value ? 'action-ink' : 'muted'}>
              {t(`status.${status}`)}
              <Text variant="label" color="ink">
                {totals[status] ? ` ${write(totals[status])}` : ''}
              </Text>
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}
