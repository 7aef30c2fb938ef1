import type { ReactElement, ReactNode } from 'react';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { useIsWide } from '@/components/shared/layout/use-is-wide';

export function EditorScreen(props: { title: string; children: ReactNode }): ReactElement {
  return <PushedScreen over="jobs" width={useIsWide() ? 'wide' : 'narrow'} {...props} />;
}
