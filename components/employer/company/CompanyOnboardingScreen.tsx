import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrongAddressButton } from '@/components/auth/WrongAddressButton';
import { Screen } from '@/components/shared/layout/Screen';
import { useAccount } from '@/lib/features/account/account';
import { CompanyForm } from './CompanyForm';

export function CompanyOnboardingScreen(): ReactElement {
  const { t } = useTranslation('company');
  const { email } = useAccount();
  return (
    <Screen title={t('title')} actions={<WrongAddressButton email={email} />}>
      <CompanyForm />
    </Screen>
  );
}
