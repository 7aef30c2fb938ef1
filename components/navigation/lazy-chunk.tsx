import { type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Screen } from '@/components/shared/layout/Screen';
import { ErrorState } from '@/components/shared/states/ErrorState';
import { SkeletonCards } from '@/components/shared/states/Skeleton';
import { ApiError } from '@/lib/api/api-error';

const RETRY_MS = 3000;

export interface FallbackProps {
  /** Set once the download has failed. */
  error?: ApiError;
  onRetry: () => void;
}

interface LazyChunk<Module> {
  /** Never fails: whatever needs the chunk asks again. */
  preload: () => Promise<void>;
  useIsLoading: () => boolean;
  /** One of its components. Until it is there, the fallback shows, by default as a whole screen. */
  component: <Props extends object>(
    pick: (module: Module) => ComponentType<Props>,
    Fallback?: ComponentType<NoInfer<Props> & FallbackProps>,
    /** A part that can wait leaves the line to the screen around it, and comes with `BackgroundLoads`. */
    options?: { canWait?: boolean },
  ) => ComponentType<Props>;
}

export function PaneFallback({ error, onRetry }: FallbackProps): ReactElement {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <SkeletonCards />;
}

function ScreenFallback({ error, onRetry }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} back={error && '/'}>
      <PaneFallback error={error} onRetry={onRetry} />
    </Screen>
  );
}

/** Unlike with React's `lazy`, what is preloaded shows without suspending, and a failed load can be retried. */
export function lazyChunk<Module>(load: () => Promise<Module>): LazyChunk<Module> {
  const useChunk = create<{ module?: Module; error?: ApiError; loading?: boolean }>(() => ({}));

  async function preload(): Promise<void> {
    if (useChunk.getState().module) return;
    useChunk.setState({ loading: true });
    const outcome = await load().then(
      (module) => ({ module }),
      () => ({ error: new ApiError('offline') }),
    );
    useChunk.setState(outcome, true);
  }

  function retry(): void {
    useChunk.setState({ error: undefined });
    void preload();
  }

  return {
    preload,
    useIsLoading: () => useChunk(({ loading = false }) => loading),
    component: (pick, Fallback = ScreenFallback, { canWait } = {}) =>
      function Lazy(props): ReactNode {
        const { module, error } = useChunk();
        useEffect(() => {
          if (module) return;
          if (!canWait) retry();
          const timer = setInterval(preload, RETRY_MS);
          return () => clearInterval(timer);
        }, [module]);
        if (!module) return <Fallback {...props} error={error} onRetry={retry} />;
        const Loaded = pick(module);
        return <Loaded {...props} />;
      },
  };
}
