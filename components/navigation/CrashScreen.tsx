import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { reportCrash } from '@/lib/core/crash-reports';

/** Also mends what rendering again cannot, such as a script that a new release has replaced. */
function startAfresh(): void {
  if (Platform.OS === 'web') window.location.assign('/');
  else void reloadAppAsync();
}

export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('navigation');
  useEffect(() => reportCrash(error), [error]);
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow">
      <EmptyState
        icon="construct-outline"
        title={t('crashed')}
        text={t('crashedKept')}
        action={{ label: t('toStart'), onPress: startAfresh }}
      />
    </ScrollView>
  );
}
