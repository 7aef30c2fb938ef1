import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddSkill } from '@/components/seeker/job/use-add-skill';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { nextRadiusKm } from '@/domain/radius';
import { announce } from '@/lib/device/announce';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { useFormat } from '@/lib/translations/format';
import { Opportunities } from './Opportunities';

export function NoJobs(): ReactElement {
  const { t } = useTranslation('discover');
  const { km } = useFormat();
  const { radiusKm } = useProfile();
  const change = useChangeProfile();
  const addSkill = useAddSkill().add;

  const widerKm = nextRadiusKm(radiusKm);
  const radius = km(radiusKm);
  const title = t('empty.title');
  const { text, action } = widerKm
    ? {
        text: t('empty.widenText', { radius, wider: km(widerKm) }),
        action: {
          label: t('empty.widen'),
          busy: change.isPending,
          onPress: () => change.mutate(() => ({ radiusKm: widerKm })),
        },
      }
    : {
        text: t('empty.profileText', { radius }),
        action: { label: t('empty.editProfile'), href: '/seeker/profile' },
      };
  useEffect(() => announce(`${title}. ${text}`), [title, text]);

  return (
    <ScrollBody>
      <View className="my-auto w-full max-w-lg self-center">
        <EmptyState icon="map-outline" title={title} text={text} action={action}>
          <ErrorNotice error={change.error} />
        </EmptyState>
        <Opportunities
          onAddSkill={addSkill}
          onAddArea={(area) => change.mutate(({ areas }) => ({ areas: [...new Set([...areas, area])] }))}
        />
      </View>
    </ScrollBody>
  );
}
