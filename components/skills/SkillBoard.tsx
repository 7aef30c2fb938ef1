import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { RemovableChip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import type { Area } from '@/domain/vocabulary';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { SkillBrowser } from './SkillBrowser';
import { SkillLimitNotice, type SkillSelection, SkillTicks } from './SkillTicks';

export interface SkillBoardProps extends SkillSelection {
  /** Offered to tick. */
  suggestions?: string[];
  /** Never offered. */
  exclude?: string[];
  /** Where browsing starts. */
  areas?: Area[];
}

/** The chosen skills, the offers and browsing. The field that feeds it is its child, or a chat's composer. */
export function SkillBoard({
  suggestions = [],
  exclude = [],
  areas = [],
  children,
  ...selection
}: SkillBoardProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('pickers');
  const labelOf = useSkillLabel();
  const { value, onChange, max } = selection;
  const [browsing, setBrowsing] = useState(false);
  // A ticked offer keeps its place, so that the next one does not move away under the thumb.
  const [ticked, setTicked] = useState<string[]>([]);

  const offers = [...new Set(suggestions)].filter(
    (id) => !exclude.includes(id) && (ticked.includes(id) || !value.includes(id)),
  );
  const canTickAny = offers.some((id) => value.length < max || value.includes(id));
  const chosen = value.filter((id) => !offers.includes(id));

  const tick = (skillIds: string[]): void => {
    setTicked(skillIds.filter((id) => offers.includes(id)));
    onChange(skillIds);
  };

  return (
    <View className="gap-3">
      {chosen.length > 0 && (
        <ChipRow>
          {chosen.map((id) => (
            <RemovableChip
              key={id}
              label={labelOf(id)}
              onRemove={() => onChange(value.filter((other) => other !== id))}
            />
          ))}
        </ChipRow>
      )}
      <SkillLimitNotice value={value} max={max} />
      {children}
      {canTickAny && (
        <View className="gap-2">
          <Text variant="small" color="muted">
            {t('skills.offers')}
          </Text>
          <SkillTicks label={t('skills.offers')} skillIds={offers} {...selection} onChange={tick} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          compact
          variant="link"
          className="-ms-3"
          icon="grid-outline"
          label={t('skills.browse')}
          onPress={() => setBrowsing(true)}
        />
        {value.length > 0 && (
          <Text variant="small" color="muted">
            {t('skills.count', { count: value.length, max })}
          </Text>
        )}
      </View>
      <SkillBrowser
        visible={browsing}
        areas={areas}
        exclude={exclude}
        onClose={() => setBrowsing(false)}
        {...selection}
      />
    </View>
  );
}
