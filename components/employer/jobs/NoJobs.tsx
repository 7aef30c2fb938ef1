import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/states/EmptyState';

export function NoJobs(): ReactElement {
  const { t } = useTranslation('myJobs');
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('emptyTitle')}
      text={t('emptyText')}
      action={{ label: t('addFirst'), icon: 'add', href: '/employer/job/new' }}
    />
  );
}
