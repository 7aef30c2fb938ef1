import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/components/shared/controls/Button';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { reportCrash } from '@/lib/core/crash-reports';

// Starting afresh also mends what rendering again cannot, such as a script that a new release has replaced.
export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const inBrowser = Platform.OS === 'web';
  useEffect(() => reportCrash(error), [error]);
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow">
      <EmptyState
        icon="construct-outline"
        title={t('crashed')}
        text={t('crashedKept')}
        action={{
          label: t('toStart'),
          onPress: () => (inBrowser ? window.location.assign('/') : void reloadAppAsync()),
        }}
      >
        {inBrowser && (
          <Button variant="link" label={t('common:retry')} onPress={() => window.location.reload()} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
