import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Section } from '@/components/shared/content/Section';
import { ActionChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { useFormField } from '@/components/shared/forms/use-form-field';
import type { PendingInput } from '@/components/shared/forms/use-pending-input';
import { AREAS, JOB_TYPES } from '@/domain/vocabulary';
import { SkillsSection } from './SkillsSection';
import type { Editing } from './use-editing';
import { useTicks } from './use-ticks';

interface MatchingSectionsProps {
  editing: Editing;
  pendingInput: PendingInput;
  onAreaLayout: ViewProps['onLayout'];
}

/** What a job is matched by, ticked from its title and description. */
export function MatchingSections({
  editing,
  pendingInput,
  onAreaLayout,
}: MatchingSectionsProps): ReactElement {
  const { t } = useTranslation(['jobEditor', 'common']);
  const { control } = editing.form;
  const area = useWatch({ control, name: 'area' });
  const { error } = useFormField({ control, name: 'area' });
  const { suggestedArea, chooseArea, ...ticking } = useTicks(editing);

  return (
    <>
      <Section title={t('section.kind')} onLayout={onAreaLayout}>
        <ChoiceChips
          label={t('field.area')}
          options={AREAS}
          labelOf={(option) => t(`common:area.${option}`)}
          value={area}
          onChange={chooseArea}
          error={error && t('chooseArea')}
        />
        {suggestedArea && suggestedArea !== area && (
          <ChipRow>
            <ActionChip
              icon="sparkles"
              label={t('suggestedArea', { area: t(`common:area.${suggestedArea}`) })}
              onPress={() => chooseArea(suggestedArea)}
            />
          </ChipRow>
        )}
        <FormChoice
          control={control}
          name="jobType"
          label={t('field.jobType')}
          options={JOB_TYPES}
          labelOf={(option) => t(`common:jobType.${option}`)}
        />
      </Section>
      <SkillsSection form={editing.form} pendingInput={pendingInput} {...ticking} />
    </>
  );
}
