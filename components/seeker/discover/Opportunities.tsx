import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/content/Card';
import { Icon } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import type { Area } from '@/domain/vocabulary';
import { useOpportunities } from '@/lib/features/discover/job-detail';
import { useSkillLabel } from '@/lib/features/skills/skill-label';

interface Offer {
  name: string;
  jobs: number;
  onAdd: () => void;
}

function Offers({ question, offers }: { question: string; offers: Offer[] }): ReactElement | null {
  const { t } = useTranslation('discover');
  if (offers.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="small" color="muted">
        {question}
      </Text>
      {offers.map(({ name, jobs, onAdd }) => {
        const offer = t('opportunities.more', { name, count: jobs });
        return (
          <Touchable
            key={name}
            aria-label={t('opportunities.add', { offer })}
            className="flex-row items-center justify-between gap-3 rounded-xl bg-fill px-3 py-2"
            onPress={onAdd}
          >
            <Text variant="label" className="flex-1">
              {offer}
            </Text>
            <Icon name="add-circle" size={26} color="action" />
          </Touchable>
        );
      })}
    </View>
  );
}

interface Props {
  /** A wider radius or job type. They take the least effort, so they come first. */
  searches?: Offer[];
  onAddSkill: (skillId: string) => void;
  onAddArea: (area: Area) => void;
}

/** The skills and areas that would open the most further jobs. It is an extra, and shows nothing without any. */
export function Opportunities({ searches = [], onAddSkill, onAddArea }: Props): ReactElement | null {
  const { t } = useTranslation(['discover', 'common']);
  const skillLabel = useSkillLabel();
  const { skills = [], areas = [] } = useOpportunities().data ?? {};
  if (searches.length + skills.length + areas.length === 0) return null;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconDisc icon="trending-up" tone="success" size={36} />
        <Text variant="cardTitle" heading={2}>
          {t('opportunities.title')}
        </Text>
      </View>
      <Offers question={t('opportunities.searches')} offers={searches} />
      <Offers
        question={t('opportunities.areas')}
        offers={areas.map(({ area, jobs }) => ({
          name: t(`common:area.${area}`),
          jobs,
          onAdd: () => onAddArea(area),
        }))}
      />
      <Offers
        question={t('opportunities.skills')}
        offers={skills.map(({ skillId, jobs }) => ({
          name: skillLabel(skillId),
          jobs,
          onAdd: () => onAddSkill(skillId),
        }))}
      />
    </Card>
  );
}
