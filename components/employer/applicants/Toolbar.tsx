import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionChip, SelectableChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { RadioList } from '@/components/shared/forms/RadioList';
import { Sheet } from '@/components/shared/overlays/Sheet';
import type { ApplicantSort } from '@/domain/vocabulary';
import type { ApplicantFilter } from '@/stores/applicant-lists';

interface ToolbarProps {
  sorts: readonly ApplicantSort[];
  filter: ApplicantFilter;
  onChange: (change: ApplicantFilter) => void;
  children: ReactNode;
}

export function Toolbar({
  sorts,
  filter: { sort = 'fit', skills },
  onChange,
  children,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation('applicants');
  const [sorting, setSorting] = useState(false);
  const order = t(`sort.${sort}`);

  return (
    <ChipRow>
      <ActionChip
        icon="swap-vertical"
        label={order}
        aria-label={`${t('sortBy')}: ${order}`}
        onPress={() => setSorting(true)}
      />
      <View className="grow basis-28 items-start">
        <SelectableChip
          label={t('allRequired')}
          selected={Boolean(skills)}
          onPress={() => onChange({ skills: skills ? undefined : 'all_required' })}
        />
      </View>
      <View className="ml-auto max-w-full">{children}</View>
      <Sheet visible={sorting} title={t('sortBy')} onClose={() => setSorting(false)}>
        <RadioList
          hideLabel
          label={t('sortBy')}
          options={sorts}
          labelOf={(option) => t(`sort.${option}`)}
          value={sort}
          onChange={(chosen) => {
            setSorting(false);
            onChange({ sort: chosen });
          }}
        />
      </Sheet>
    </ChipRow>
  );
}
