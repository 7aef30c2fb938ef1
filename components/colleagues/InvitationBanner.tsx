import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferBanner } from '@/components/shared/states/OfferBanner';
import { INVITATIONS_PATH } from '@/domain/screen-paths';
import { useInvitations } from '@/lib/features/colleagues/invitations';

/** Keeps an invited person who came without the mail's link from setting the company up a second time. */
export function InvitationBanner(): ReactElement | null {
  const { t } = useTranslation(['colleagues', 'common']);
  const [closed, setClosed] = useState(false);
  const invitation = useInvitations().data?.items[0];
  if (!invitation || closed) return null;
  return (
    <OfferBanner
      text={t('invitesYou', { company: invitation.companyName })}
      accept={{ label: t('view'), onPress: () => router.navigate(INVITATIONS_PATH) }}
      decline={{ label: t('common:close'), onPress: () => setClosed(true) }}
    />
  );
}
