import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Chip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import type { JobDetail } from '@/domain/types/job';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { Arithmetic } from './Arithmetic';
import { useAddSkill } from './use-add-skill';

function MissingSkill({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const skill = useSkillLabel()(id);
  const { add, busy } = useAddSkill({ keepsDeck: true });
  return (
    <View className="flex-row flex-wrap items-center">
      <View className="shrink grow basis-28 flex-row py-1.5">
        <Chip variant="missing" label={skill} />
      </View>
      <Button
        compact
        variant="link"
        className="-me-3 ms-auto"
        label={t('score.canDo')}
        aria-label={t('score.canDoSkill', { skill })}
        busy={busy}
        onPress={() => add(id)}
      />
    </View>
  );
}

function Skills({ asked, matched }: { asked: string[]; matched: string[] }): ReactElement {
  const skillLabel = useSkillLabel();
  return (
    <View>
      <ChipRow>
        {asked
          .filter((id) => matched.includes(id))
          .map((id) => (
            <Chip key={id} variant="matched" label={skillLabel(id)} />
          ))}
      </ChipRow>
      {asked
        .filter((id) => !matched.includes(id))
        .map((id) => (
          <MissingSkill key={id} id={id} />
        ))}
    </View>
  );
}

export function ScoreSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const { requiredSkills, niceSkills, matchedSkills } = job;
  const missing = requiredSkills.filter((id) => !matchedSkills.includes(id)).length;
  return (
    <Section title={t('score.title')}>
      <Text>{missing > 0 ? t('score.lacking', { count: missing }) : t('score.hasAll')}</Text>
      <Skills asked={requiredSkills} matched={matchedSkills} />
      {niceSkills.length > 0 && (
        <View className="gap-2">
          <Text variant="label">{t('score.welcome')}</Text>
          <Skills asked={niceSkills} matched={matchedSkills} />
        </View>
      )}
      <Arithmetic job={job} />
    </Section>
  );
}
