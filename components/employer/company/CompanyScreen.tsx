import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { useCompany } from '@/lib/features/company/company';
import { CompanyForm } from './CompanyForm';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation('company');
  return (
    <PushedScreen over="settings" title={t('title')}>
      <CompanyForm company={useCompany()} />
    </PushedScreen>
  );
}
