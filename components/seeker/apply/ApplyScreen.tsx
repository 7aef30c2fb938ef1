import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/layout/Screen';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryState } from '@/components/shared/states/QueryState';
import { useOptionalSession } from '@/lib/core/session';
import { usePublicJob } from '@/lib/features/discover/public-job';
import { rememberWantedJob } from '@/stores/wanted-job';
import { forgetWantedPath } from '@/stores/wanted-screen';

function CannotApply({ reason }: { reason: 'gone' | 'employer' }): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <ScrollBody>
      <EmptyState
        icon="briefcase-outline"
        title={t(`apply.${reason}.title`)}
        text={t(`apply.${reason}.text`)}
        action={{ label: t(`apply.${reason}.action`), href: '/' }}
      />
    </ScrollBody>
  );
}

/** Where Apply on a job's public page leads. It notes the job, and sends the user on to whatever they still lack. */
export function ApplyScreen(): ReactElement {
  const { t } = useTranslation('discover');
  const { id } = useLocalSearchParams<{ id: string }>();
  const role = useOptionalSession()?.role;
  const query = usePublicJob(id);
  const job = query.data;

  useFocusEffect(
    useCallback(() => {
      if (!job || role === 'employer') return;
      rememberWantedJob(job);
      forgetWantedPath();
      if (role) router.dismissTo('/seeker/discover');
      else router.replace({ pathname: '/sign-in', params: { role: 'seeker' } });
    }, [job, role]),
  );

  return (
    <Screen title={t('apply')} back="/">
      <QueryState query={query}>
        {(found) =>
          found ? role === 'employer' && <CannotApply reason="employer" /> : <CannotApply reason="gone" />
        }
      </QueryState>
    </Screen>
  );
}
