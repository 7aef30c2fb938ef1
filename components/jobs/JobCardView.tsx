import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Chip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { FittedChips } from './FittedChips';
import { JobOverview, type JobOverviewProps } from './JobOverview';

export function JobCardView(props: JobOverviewProps): ReactElement {
  const { card, preview, roomy, fixedHeight } = props;
  const skillLabel = useSkillLabel();
  const tight = fixedHeight && !roomy;
  const fit = roomy ? 'oneLine' : 'small';
  const chipsOf = (skills: string[], variant?: 'matched' | 'missing'): ReactElement[] =>
    skills.map((id) => (
      <Chip key={id} label={skillLabel(id)} variant={variant} fit={fixedHeight ? fit : undefined} />
    ));
  const chips = preview
    ? chipsOf([...card.requiredSkills, ...card.niceSkills])
    : [...chipsOf(card.matchedSkills, 'matched'), ...chipsOf(card.missingSkills, 'missing')];

  return (
    <Card flush className={fixedHeight ? 'flex-1' : ''}>
      <View className={`shrink grow justify-between ${tight ? 'gap-2 p-[12px]' : 'gap-3 p-[16px]'}`}>
        <JobOverview {...props} />
        {chips.length > 0 && (
          <View className={`shrink border-t border-hairline ${tight ? 'pt-2' : 'pt-3'}`}>
            {fixedHeight ? <FittedChips chips={chips} fit={fit} /> : <ChipRow>{chips}</ChipRow>}
          </View>
        )}
      </View>
    </Card>
  );
}
