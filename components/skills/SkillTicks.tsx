import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectableChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Notice } from '@/components/shared/states/Notice';
import { useSkillLabel } from '@/lib/features/skills/skill-label';

export interface SkillSelection {
  value: string[];
  onChange: (skillIds: string[]) => void;
  max: number;
}

interface SkillTicksProps extends SkillSelection {
  label: string;
  skillIds: string[];
}

export function SkillTicks({ label, skillIds, value, onChange, max }: SkillTicksProps): ReactElement {
  const labelOf = useSkillLabel();
  return (
    <ChipRow role="group" aria-label={label}>
      {skillIds.map((id) => {
        const ticked = value.includes(id);
        return (
          <SelectableChip
            key={id}
            label={labelOf(id)}
            selected={ticked}
            disabled={!ticked && value.length >= max}
            onPress={() => onChange(ticked ? value.filter((other) => other !== id) : [...value, id])}
          />
        );
      })}
    </ChipRow>
  );
}

export function SkillLimitNotice({ value, max }: Omit<SkillSelection, 'onChange'>): ReactElement | null {
  const { t } = useTranslation('pickers');
  return value.length >= max ? <Notice announced kind="warning" text={t('skills.full', { max })} /> : null;
}
