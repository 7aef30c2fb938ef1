import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionChip, SelectableChip } from '@/components/shared/controls/Chip';
import { IconButton } from '@/components/shared/controls/IconButton';
import { RadioList } from '@/components/shared/forms/RadioList';
import { TextField } from '@/components/shared/forms/TextField';
import { Column } from '@/components/shared/layout/Column';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { JOB_SORTS, JOB_STATES } from '@/domain/job-state';
import type { JobFilter } from '@/lib/features/jobs/postings';

interface JobsToolbarProps {
  filter: JobFilter;
  onChange: (change: JobFilter) => void;
}

function SortChoice({ filter: { sort = 'newest' }, onChange }: JobsToolbarProps): ReactElement {
  const { t } = useTranslation('myJobs');
  const [choosing, setChoosing] = useState(false);
  const label = t('sortBy');
  const labelOf = (option: typeof sort): string => t(`sort.${option}`);
  const choose = (chosen: typeof sort): void => {
    onChange({ sort: chosen === 'newest' ? undefined : chosen });
    setChoosing(false);
  };
  return (
    <>
      <ActionChip
        icon="swap-vertical"
        label={labelOf(sort)}
        aria-label={`${label}: ${labelOf(sort)}`}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        <RadioList hideLabel {...{ label, labelOf }} options={JOB_SORTS} value={sort} onChange={choose} />
      </Sheet>
    </>
  );
}

export function JobsToolbar({ filter, onChange }: JobsToolbarProps): ReactElement {
  const { t } = useTranslation('myJobs');
  const wide = useIsWide();
  const { search = '', state } = filter;
  const sortChoice = <SortChoice filter={filter} onChange={onChange} />;

  return (
    <View className="border-b border-hairline bg-surface">
      <Column className={`gap-y-2 py-3 ${wide ? 'flex-row items-center pr-4' : ''}`}>
        <View className={`flex-row items-center gap-2 ${wide ? 'flex-1 pl-4' : 'px-4'}`}>
          <View className="flex-1">
            <TextField
              hideLabel
              icon="search"
              label={t('search')}
              placeholder={t('searchExample')}
              autoComplete="off"
              enterKeyHint="search"
              value={search}
              onChangeText={(typed) => onChange({ search: typed })}
              trailing={
                search && (
                  <IconButton
                    icon="close"
                    label={t('clearSearch')}
                    onPress={() => onChange({ search: '' })}
                  />
                )
              }
            />
          </View>
          {!wide && sortChoice}
        </View>
        <ScrollView
          horizontal
          className="grow-0"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <View role="radiogroup" aria-label={t('column.state')} className="flex-row gap-2 px-4 py-1">
            {[undefined, ...JOB_STATES].map((option) => (
              <SelectableChip
                key={option ?? 'all'}
                role="radio"
                label={option ? t(`state.${option}`) : t('allStates')}
                selected={option === state}
                onPress={() => onChange({ state: option })}
              />
            ))}
          </View>
        </ScrollView>
        {wide && sortChoice}
      </Column>
    </View>
  );
}
