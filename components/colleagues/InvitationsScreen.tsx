import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { QueryState } from '@/components/shared/states/QueryState';
import { MY_JOBS_PATH } from '@/domain/screen-paths';
import type { Invitation } from '@/domain/types/invitation';
import { logoUri } from '@/lib/core/config';
import { useAccount } from '@/lib/features/account/account';
import { useAcceptInvitation, useInvitations } from '@/lib/features/colleagues/invitations';
import { useFormat } from '@/lib/translations/format';

function Answer({ invitationId }: { invitationId: string }): ReactElement {
  const { t } = useTranslation(['colleagues', 'errors']);
  const { role, company } = useAccount();
  const accept = useAcceptInvitation();
  if (role === 'seeker') return <Notice text={t('errors:employers_only')} />;
  if (company && accept.isIdle) return <Notice text={t('errors:has_company')} />;
  return (
    <>
      <Text color="muted">{t('joinEffect')}</Text>
      <ErrorNotice error={accept.error} />
      <Button
        label={t('accept')}
        busy={accept.isPending}
        onPress={() => accept.mutate(invitationId, { onSuccess: () => router.dismissTo(MY_JOBS_PATH) })}
      />
    </>
  );
}

function InvitationCard({ id, companyName, placeLabel, logoUrl, expiresAt }: Invitation): ReactElement {
  const { t } = useTranslation('colleagues');
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={companyName} uri={logoUri(logoUrl)} size={56} />
        <Text variant="cardTitle" heading={2} className="flex-1">
          {t('invitesYou', { company: companyName })}
        </Text>
      </View>
      <View className="gap-2">
        <Fact icon="location-outline" text={placeLabel} />
        <Fact icon="time-outline" text={t('validUntil', { date: useFormat().date(expiresAt) })} />
      </View>
      <Answer invitationId={id} />
    </Card>
  );
}

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation(['colleagues', 'navigation']);
  const { email } = useAccount();
  return (
    <Screen title={t('invitations')} back="/">
      <QueryState query={useInvitations()}>
        {({ items }) => (
          <ScrollBody>
            {items.map((invitation) => (
              <InvitationCard key={invitation.id} {...invitation} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon="mail-outline"
                title={t('none')}
                text={t('noneText', { email })}
                action={{ label: t('navigation:toStart'), href: '/' }}
              />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
