import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/lib/device/announce';
import { readSkills, type SkillReading } from '@/lib/features/skills/read-skills';
import { loadRecogniser } from '@/lib/features/skills/recogniser';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { useSkillReading } from '@/lib/features/skills/use-skill-reading';
import { useFormat } from '@/lib/translations/format';
import type { SkillSelection } from './SkillTicks';

export interface SkillTarget extends Omit<SkillSelection, 'value'> {
  /** The skills as they are now, which a reading that had to wait cannot take from a render. */
  getValue: () => string[];
  /** Whether a named job brings its core skills along, as it does for a seeker who has done it. */
  takesCoreSkills?: boolean;
}

interface SkillEntry {
  text: string;
  setText: (text: string) => void;
  reading: SkillReading | undefined;
  /** What goes with the job that is typed, or was typed last. */
  typical: string[];
  problem: string | undefined;
  /** Adds the wanted skills, or else all that the text states. Gives false if some of the text is not dealt with. */
  take: (wanted?: string[]) => Promise<boolean>;
  /** For a change by tapping. Ticking what goes with the typed job deals with that text. */
  change: (skillIds: string[]) => void;
}

export function useSkillEntry({ getValue, onChange, max, takesCoreSkills }: SkillTarget): SkillEntry {
  const { t } = useTranslation(['pickers', 'errors']);
  const labelOf = useSkillLabel();
  const [text, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [leftOver, setLeftOver] = useState<string[]>([]);
  const reading = useSkillReading(text);
  const { list } = useFormat();
  const labelsOf = (skillIds: string[]): string => list(skillIds.map(labelOf));

  const setText = (typed: string): void => {
    setTyped(typed);
    setProblem(undefined);
  };

  const clear = (offers: string[]): void => {
    if (offers.length > 0) setLeftOver(offers);
    setTyped((typed) => (typed === text ? '' : typed));
    setProblem(undefined);
  };

  const take = async (wanted?: string[]): Promise<boolean> => {
    if (!text.trim()) return true;
    const recogniser = await loadRecogniser().catch(() => setProblem(t('errors:offline')));
    if (!recogniser) return false;
    const { stated, core, typical } = readSkills(text, recogniser);
    const meant = wanted ?? (takesCoreSkills ? [...stated, ...core] : stated);
    const value = getValue();
    const added = meant.filter((id) => !value.includes(id));
    const tooMany = added.splice(Math.max(0, max - value.length));
    if (added.length > 0) {
      onChange([...value, ...added]);
      announce(t('skills.added', { labels: labelsOf(added) }));
    }

    if (tooMany.length > 0) setProblem(t('skills.noRoom', { labels: labelsOf(tooMany), max }));
    else if (meant.length === 0) setProblem(t('skills.notAdded', { text: text.trim() }));
    else clear([...stated, ...typical].filter((id) => !meant.includes(id)));
    return tooMany.length === 0 && meant.length > 0;
  };

  const change = (skillIds: string[]): void => {
    const ticked = skillIds.filter((id) => !getValue().includes(id));
    if (reading?.stated.length === 0 && ticked.some((id) => reading.typical.includes(id)))
      clear(reading.typical);
    else setProblem(undefined);
    onChange(skillIds);
  };

  return {
    text,
    setText,
    reading,
    problem,
    take,
    change,
    typical: reading?.typical.length ? reading.typical : leftOver,
  };
}
