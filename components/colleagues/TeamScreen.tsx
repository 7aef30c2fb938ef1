import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Text } from '@/components/shared/content/Text';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { QueryState } from '@/components/shared/states/QueryState';
import { useAccount, useOwnsCompany } from '@/lib/features/account/account';
import { useMembers } from '@/lib/features/members/members';
import { InviteForm } from './InviteForm';
import { MemberRow } from './MemberRow';
import { SentInvitations } from './SentInvitations';

function Team(): ReactElement {
  const { t } = useTranslation('colleagues');
  const ownsCompany = useOwnsCompany();
  return (
    <QueryState query={useMembers()}>
      {({ items }) => (
        <ScrollBody>
          <Text color="muted">{t('why')}</Text>
          {ownsCompany && <InviteForm />}
          <SettingsCard>
            {items.map((member) => (
              <MemberRow key={member.userId} {...member} />
            ))}
          </SettingsCard>
          {ownsCompany && <SentInvitations />}
        </ScrollBody>
      )}
    </QueryState>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('colleagues');
  if (!useAccount().company) return <Redirect href="/" />;
  return (
    <PushedScreen over="settings" title={t('title')}>
      <Team />
    </PushedScreen>
  );
}
