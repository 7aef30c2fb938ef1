import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <ScrollBody>
        <EmptyState
          icon="compass-outline"
          title={t('notFound')}
          action={{ label: t('toStart'), href: '/' }}
        />
      </ScrollBody>
    </Screen>
  );
}
