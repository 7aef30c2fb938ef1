import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Screen } from '@/components/shared/layout/Screen';
import { ErrorState } from '@/components/shared/states/ErrorState';
import { SkeletonCards } from '@/components/shared/states/Skeleton';

export type LazyScreen = (() => ReactElement) & { preload: () => Promise<void> };

/** Unlike React's `lazy`, a screen that is preloaded shows without suspending, and a failed load can be retried. */
export function lazyScreen<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): LazyScreen {
  const useCode = create<{ Loaded?: ComponentType; error?: unknown }>(() => ({}));

  async function preload(): Promise<void> {
    if (useCode.getState().Loaded) return;
    useCode.setState({ error: undefined });
    useCode.setState(
      await load().then(
        (module) => ({ Loaded: module[name] }),
        (error: unknown) => ({ error }),
      ),
    );
  }

  function Route(): ReactElement {
    const { t } = useTranslation();
    const { Loaded, error } = useCode();
    useEffect(() => void preload(), []);
    if (Loaded) return <Loaded />;
    return (
      <Screen title={t('appName')} back={error ? '/' : undefined}>
        {error ? <ErrorState error={error} onRetry={() => void preload()} /> : <SkeletonCards />}
      </Screen>
    );
  }

  return Object.assign(Route, { preload });
}
