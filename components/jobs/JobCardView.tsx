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
      <JobOverview {...props} />
      {chips.length > 0 && (
        <View
          className={`shrink-[100] border-t border-hairline ${roomy ? 'mx-4 min-h-14 py-3' : 'mx-3 py-2'}`}
        >
          {fixedHeight ? <FittedChips chips={chips} fit={fit} /> : <ChipRow>{chips}</ChipRow>}
        </View>
      )}
    </Card>
  );
}
