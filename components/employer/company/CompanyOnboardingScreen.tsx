import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationBanner } from '@/components/colleagues/InvitationBanner';
import { OnboardingMenu } from '@/components/settings/OnboardingMenu';
import { Screen } from '@/components/shared/layout/Screen';
import { CompanyForm } from './CompanyForm';

export function CompanyOnboardingScreen(): ReactElement {
  const { t } = useTranslation('company');
  return (
    <Screen title={t('title')} actions={<OnboardingMenu />}>
      <InvitationBanner />
      <CompanyForm />
    </Screen>
  );
}
