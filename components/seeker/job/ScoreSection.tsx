import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scoreLook } from '@/components/jobs/score-look';
import { ProgressBar } from '@/components/shared/content/ProgressBar';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Chip } from '@/components/shared/controls/Chip';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import type { JobDetail } from '@/domain/types/job';
import { wholePoints } from '@/lib/features/discover/whole-points';
import { useProfile } from '@/lib/features/profile/profile';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { useFormat } from '@/lib/translations/format';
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
        className="-mr-3 ml-auto"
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
  const { distance, km } = useFormat();
  const { radiusKm } = useProfile();
  const points = wholePoints(job.scoreParts, job.score);
  const parts = [
    { name: 'required', skills: job.requiredSkills, note: '' },
    { name: 'nice', skills: job.niceSkills, note: t('score.noNice') },
    {
      name: 'distance',
      skills: undefined,
      note: t('score.distanceText', { distance: distance(job.distanceKm), radius: km(radiusKm) }),
    },
  ] as const;

  return (
    <Section title={t('score.title')}>
      {parts.map(({ name, skills, note }) => (
        <View key={name} className="gap-2 pb-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label">{t(`score.${name}`)}</Text>
            <Text variant="label">
              {t('score.points', { points: points[name], outOf: job.scoreParts[name].outOf })}
            </Text>
          </View>
          <ProgressBar
            label={t(`score.${name}`)}
            value={points[name]}
            max={job.scoreParts[name].outOf}
            color={scoreLook(job.score).color}
          />
          {skills?.length ? (
            <Skills asked={skills} matched={job.matchedSkills} />
          ) : (
            <Text variant="small" color="muted">
              {note}
            </Text>
          )}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-hairline pt-3">
        <Text weight="bold">{t('score.total')}</Text>
        <Text weight="bold">{t('score.points', { points: job.score, outOf: 100 })}</Text>
      </View>
    </Section>
  );
}
