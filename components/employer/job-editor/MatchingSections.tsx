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
import { Notice } from '@/components/shared/states/Notice';
import { SkillPicker } from '@/components/skills/SkillPicker';
import { LIMITS } from '@/domain/limits';
import { AREAS, JOB_TYPES } from '@/domain/vocabulary';
import { useJobSuggestions } from '@/lib/features/jobs/use-job-suggestions';
import type { SectionProps } from './job-form';

const REQUIRED_WITHOUT_HINT = 5;
const NICE_SUGGESTIONS = 4;
const OTHER_LIST = { requiredSkills: 'niceSkills', niceSkills: 'requiredSkills' } as const;

interface SkillsFieldProps extends SectionProps {
  name: keyof typeof OTHER_LIST;
  suggestions?: string[];
}

function SkillsField({ form: { control }, name, suggestions }: SkillsFieldProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { ref, onChange, error } = useFormField({ control, name });
  const [value, exclude, area] = useWatch({ control, name: [name, OTHER_LIST[name], 'area'] });
  return (
    <SkillPicker
      {...{ ref, value, onChange, error, exclude, suggestions }}
      label={t(`field.${name}`)}
      optional={LIMITS[name].min === 0}
      max={LIMITS[name].max}
      areas={area && [area]}
    />
  );
}

/** What a job is matched by, with what its title and description suggest. */
export function MatchingSections({
  form,
  onAreaLayout,
}: SectionProps & { onAreaLayout: ViewProps['onLayout'] }): ReactElement {
  const { t } = useTranslation(['jobEditor', 'common']);
  const { control } = form;
  const [title, description, area, required] = useWatch({
    control,
    name: ['title', 'description', 'area', 'requiredSkills'],
  });
  const { onChange: chooseArea, error } = useFormField({ control, name: 'area' });
  const suggested = useJobSuggestions(title, description);
  const leftOver = suggested.skills.filter((id) => !required.includes(id)).slice(0, NICE_SUGGESTIONS);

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
        {suggested.area && suggested.area !== area && (
          <ChipRow>
            <ActionChip
              icon="sparkles"
              label={t('suggestedArea', { area: t(`common:area.${suggested.area}`) })}
              onPress={() => chooseArea(suggested.area)}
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
      <Section title={t('section.skills')}>
        <SkillsField form={form} name="requiredSkills" suggestions={suggested.skills} />
        {required.length > REQUIRED_WITHOUT_HINT && (
          <Notice announced kind="warning" icon="eye-off" text={t('manyRequired')} />
        )}
        <SkillsField form={form} name="niceSkills" suggestions={required.length > 0 ? leftOver : undefined} />
      </Section>
    </>
  );
}
