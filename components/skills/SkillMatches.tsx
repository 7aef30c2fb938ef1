import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/content/Fact';
import { Button } from '@/components/shared/controls/Button';
import { ActionChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Announced } from '@/components/shared/states/Announced';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import type { SkillReading } from '@/lib/features/skills/read-skills';

interface SkillMatchesProps {
  reading: SkillReading;
  isNew: (skillId: string) => boolean;
  onAdd: (skillIds: string[]) => void;
}

export function SkillMatches({ reading, isNew, onAdd }: SkillMatchesProps): ReactElement | null {
  const { t } = useTranslation('pickers');
  const labelOf = useSkillLabel();
  const found = [...reading.stated, ...reading.close];
  const stated = reading.stated.filter(isNew);

  if (!found.some(isNew)) {
    if (reading.typical.length > 0) return null;
    const text = t(found.length > 0 ? 'skills.alreadyChosen' : 'skills.noMatch');
    return (
      <Announced text={text}>
        <Fact icon="information-circle-outline" text={text} />
      </Announced>
    );
  }

  return (
    <ChipRow role="group" aria-label={t('skills.matches')}>
      {found.filter(isNew).map((id) => (
        <ActionChip
          key={id}
          icon="add"
          label={labelOf(id)}
          aria-label={t('skills.add', { label: labelOf(id) })}
          onPress={() => onAdd([id])}
        />
      ))}
      {stated.length > 1 && (
        <Button
          compact
          variant="link"
          icon="checkmark-done"
          label={t('skills.addAll', { count: stated.length })}
          onPress={() => onAdd(stated)}
        />
      )}
    </ChipRow>
  );
}
