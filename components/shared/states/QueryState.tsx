import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

/** The part of a TanStack query's result that decides what shows. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data, even stale, wins over an error. A failed load never looks empty. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  const error = query.fetchStatus === 'paused' ? { code: 'offline' } : query.error;
  if (!error || query.fetchStatus === 'fetching') return skeleton;
  return <ErrorState error={error} onRetry={() => void query.refetch()} />;
}
