import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { logoUri } from '@/lib/core/config';
import { useAccount, useOwnsCompany } from '@/lib/features/account/account';
import { useFormat } from '@/lib/translations/format';

const EDITORS = { seeker: '/seeker/profile', employer: '/employer/company' };

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['settings', 'discover']);
  const format = useFormat();
  const { role, email, profile, company } = useAccount();
  const mayEdit = useOwnsCompany() || role === 'seeker';
  const name = profile?.firstName ?? company?.name ?? email;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} uri={logoUri(company?.logoUrl ?? null)} size={56} />
        <View className="flex-1">
          <Text variant="cardTitle" heading={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {email}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {profile && (
          <Fact
            icon="location-outline"
            text={t('discover:searchArea', {
              place: profile.placeLabel,
              radius: format.km(profile.radiusKm),
            })}
          />
        )}
        {profile?.paused && <Pill tone="warning" icon="pause" label={t('paused')} />}
        {company && <Fact icon="location-outline" text={company.address} />}
      </View>
      {mayEdit && (
        <Button variant="tinted" icon="create-outline" label={t(`edit.${role}`)} href={EDITORS[role]} />
      )}
    </Card>
  );
}
