import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { errorKey, useErrorText } from '@/lib/translations/error-text';
import { Announced } from './Announced';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { icon, title, text } =
    errorKey(error) === 'offline'
      ? ({ icon: 'cloud-offline-outline', title: t('noConnection'), text: t('loadsWhenOnline') } as const)
      : ({ icon: 'alert-circle-outline', title: t('loadFailed'), text: errorText(error) } as const);

  return (
    <ScrollView contentContainerClassName="grow">
      <Announced text={text} className="grow">
        <EmptyState
          icon={icon}
          title={title}
          text={text}
          action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
      </Announced>
    </ScrollView>
  );
}
