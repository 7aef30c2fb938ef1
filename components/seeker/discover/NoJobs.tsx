import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddSkill } from '@/components/seeker/job/use-add-skill';
import { JobAlertButton } from '@/components/settings/JobAlertButton';
import { Headline } from '@/components/shared/content/Headline';
import { Icon } from '@/components/shared/content/Icon';
import { Button } from '@/components/shared/controls/Button';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { nextRadiusKm } from '@/domain/radius';
import { announce } from '@/lib/device/announce';
import { useOpportunities } from '@/lib/features/discover/job-detail';
import { useWiderSearches } from '@/lib/features/discover/wider-searches';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';
import { Opportunities } from './Opportunities';

export function NoJobs(): ReactElement {
  const { t } = useTranslation('discover');
  const { km, list } = useFormat();
  const { radiusKm, jobType } = useProfile();
  const change = useChangeProfile();
  const addSkill = useAddSkill().add;
  const searches = useWiderSearches().data?.items;
  const { skills, areas } = useOpportunities().data ?? {};
  const remedies = [searches, skills, areas];
  const hasRemedy = remedies.some((some) => some?.length);

  const widerKm = nextRadiusKm(radiusKm);
  const title = t('empty.title');
  const text = t(remedies.every((some) => some?.length === 0) ? 'empty.noneWider' : 'empty.text', {
    radius: km(radiusKm),
  });
  const action = widerKm
    ? {
        label: t('empty.widen'),
        busy: change.isPending,
        onPress: () => change.mutate(() => ({ radiusKm: widerKm })),
      }
    : { label: t('empty.editProfile'), href: '/seeker/profile' };
  useEffect(() => announce(title), [title]);

  return (
    <ScrollBody>
      <View className="my-auto w-full max-w-lg gap-5 self-center py-4">
        <View className="items-center gap-4 px-4">
          <Icon name="map-outline" size={72} color="faint" />
          <Headline title={title} text={text} />
        </View>
        <Opportunities
          searches={searches?.map(({ jobs, ...wider }) => ({
            name: list(
              [
                jobType !== 'both' && wider.jobType === 'both' && t(`opportunities.besides.${jobType}`),
                wider.radiusKm > radiusKm && t('opportunities.within', { radius: km(wider.radiusKm) }),
              ].filter((part) => part !== false),
            ),
            jobs,
            onAdd: () => change.mutate(() => wider),
          }))}
          onAddSkill={addSkill}
          onAddArea={(area) => change.mutate((own) => ({ areas: [...new Set([...own.areas, area])] }))}
        />
        <Button {...action} variant={hasRemedy ? 'tinted' : undefined} className="self-center" />
        <ErrorNotice error={change.error} />
        <JobAlertButton />
      </View>
    </ScrollBody>
  );
}
