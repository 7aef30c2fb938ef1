import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import type { Applicant } from '@/domain/types/application';

export interface SelectBoxProps {
  applicant: Applicant;
  selected: boolean;
  onSelect: (ids: string[], selected: boolean) => void;
}

export function SelectBox({
  applicant: { id, status, firstName: name },
  selected,
  onSelect,
}: SelectBoxProps): ReactElement | null {
  const { t } = useTranslation('applicants');
  if (status !== 'pending') return null;
  return (
    <View className="-ml-2.5 mr-1">
      <Checkbox
        hideLabel
        label={t('select.one', { name })}
        checked={selected}
        onChange={(checked) => onSelect([id], checked)}
      />
    </View>
  );
}
