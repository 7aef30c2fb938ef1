import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { SelectableChip } from '@/components/shared/controls/Chip';
import { useFormField } from '@/components/shared/forms/use-form-field';
import { Notice } from '@/components/shared/states/Notice';
import { SkillPicker } from '@/components/skills/SkillPicker';
import type { PendingInput } from '@/components/shared/forms/use-pending-input';
import { LIMITS } from '@/domain/limits';
import { WILLING_TO_LEARN } from '@/domain/vocabulary';
import { OTHER_LIST, type SkillList } from '@/lib/features/jobs/ticks';
import type { SectionProps } from './job-form';
import type { Ticking } from './use-ticks';

/** From here on, one skill alone reaches the lowest score that shows only in the nearer half of a radius. */
const MANY_REQUIRED = 5;

interface SkillsProps extends SectionProps, Pick<Ticking, 'offers' | 'ticked' | 'chooseSkills'> {
  pendingInput: PendingInput;
}

interface SkillsFieldProps extends SkillsProps {
  name: SkillList;
  children: ReactNode;
}

const needsNoExperience = (skills: string[]): boolean =>
  skills.length === 1 && skills[0] === WILLING_TO_LEARN;

function SkillsField({
  form,
  name,
  offers,
  chooseSkills,
  pendingInput,
  children,
}: SkillsFieldProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { control, getValues } = form;
  const { ref, error } = useFormField({ control, name });
  const [value, exclude, area] = useWatch({ control, name: [name, OTHER_LIST[name], 'area'] });
  return (
    <SkillPicker
      {...{ ref, value, error, exclude, pendingInput, children }}
      label={t(`field.${name}`)}
      optional={LIMITS[name].min === 0}
      max={LIMITS[name].max}
      areas={area && [area]}
      suggestions={needsNoExperience(value) ? [] : offers[name]}
      getValue={() => getValues(name)}
      onChange={(skills) => chooseSkills(name, skills)}
    />
  );
}

function NoExperienceChoice({
  required,
  onChange,
}: {
  required: string[];
  onChange: (skills: string[]) => void;
}): ReactElement {
  const { t } = useTranslation('jobEditor');
  const [before, setBefore] = useState<string[]>([]);
  const selected = needsNoExperience(required);
  const toggle = (): void => {
    if (!selected) setBefore(required);
    onChange(selected ? before : [WILLING_TO_LEARN]);
  };
  return (
    <View className="items-start gap-1.5">
      <SelectableChip label={t('noExperience')} selected={selected} onPress={toggle} />
      {selected && (
        <Text variant="small" color="muted">
          {t('noExperienceMeans')}
        </Text>
      )}
    </View>
  );
}

export function SkillsSection(props: SkillsProps): ReactElement {
  const { t } = useTranslation('jobEditor');
  const { form, ticked, chooseSkills } = props;
  const [required, nice] = useWatch({ control: form.control, name: ['requiredSkills', 'niceSkills'] });

  return (
    <Section title={t('section.skills')}>
      <NoExperienceChoice required={required} onChange={(skills) => chooseSkills('requiredSkills', skills)} />
      <SkillsField {...props} name="requiredSkills">
        {ticked && <Fact icon="sparkles" text={t('ticked')} />}
        {required.length >= MANY_REQUIRED && (
          <Notice
            announced
            kind="warning"
            icon="eye-off"
            text={t('manyRequired', { count: required.length })}
          />
        )}
      </SkillsField>
      <View className="border-t border-hairline" />
      <SkillsField {...props} name="niceSkills">
        {nice.length > 0 && <Fact icon="information-circle-outline" text={t('niceCounts')} />}
      </SkillsField>
    </Section>
  );
}
