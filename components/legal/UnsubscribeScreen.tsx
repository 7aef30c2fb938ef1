import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { hasCode } from '@/lib/api/api-error';
import { useUnsubscribe } from '@/lib/features/legal/public-pages';

/** It takes a tap, because mail filters open every link. */
export function UnsubscribeScreen(): ReactElement {
  const { t } = useTranslation(['legal', 'navigation']);
  const params = useLocalSearchParams<{ token?: string; only?: string }>();
  const only = params.only === 'jobs' ? params.only : undefined;
  const { mutate, isPending, isSuccess, error } = useUnsubscribe();
  const badLink = hasCode(error, 'forbidden') || hasCode(error, 'invalid_input');

  return (
    <Screen title={t('unsubscribe.title')} back="/">
      <ScrollBody>
        {isSuccess ? (
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('unsubscribe.done')}
            text={t('unsubscribe.undo')}
            action={{ label: t('navigation:toStart'), href: '/' }}
          />
        ) : (
          <EmptyState
            icon="mail-outline"
            title={t(only ? 'unsubscribe.jobsQuestion' : 'unsubscribe.question')}
            text={t(only ? 'unsubscribe.jobsEffect' : 'unsubscribe.effect')}
            action={{
              label: t('unsubscribe.title'),
              busy: isPending,
              onPress: () => mutate({ token: params.token ?? '', only }),
            }}
          >
            {badLink ? (
              <Notice kind="error" text={t('unsubscribe.badLink')} />
            ) : (
              <ErrorNotice error={error} />
            )}
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
