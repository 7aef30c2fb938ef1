import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Chip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import type { SkillComparison } from '@/lib/features/applications/compare-skills';
import { useSkillLabel } from '@/lib/features/skills/skill-label';

const SHOWN_WHEN_FOLDED = 3;

/** A long list is folded, but never what is missing. */
export function ApplicantSkills({
  matched,
  missingRequired,
  others,
  whole,
}: SkillComparison & { whole?: boolean }): ReactElement {
  const { t } = useTranslation(['applicants', 'profile']);
  const labelOf = useSkillLabel();
  const [unfolded, setUnfolded] = useState(false);
  const skills = [...matched, ...others];
  const beyondFold = skills.length - SHOWN_WHEN_FOLDED;
  const folds = !whole && beyondFold > 1;

  return (
    <View className="gap-2">
      <ChipRow>
        {(folds && !unfolded ? skills.slice(0, SHOWN_WHEN_FOLDED) : skills).map((id) => (
          <Chip key={id} label={labelOf(id)} variant={matched.includes(id) ? 'matched' : 'plain'} />
        ))}
        {folds && (
          <Button
            compact
            variant="link"
            className="-mx-1.5 -my-[7px]"
            label={
              unfolded
                ? t('profile:seenAs.fewerSkills')
                : t('profile:seenAs.moreSkills', { more: beyondFold })
            }
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </ChipRow>
      {missingRequired.length > 0 && (
        <ChipRow>
          <Text variant="label" color="warning">
            {t('missing')}
          </Text>
          {missingRequired.map((id) => (
            <Chip key={id} label={labelOf(id)} variant="missing" />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
