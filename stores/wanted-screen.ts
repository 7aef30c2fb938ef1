import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from './device-storage';

interface WantedScreen {
  path: string;
  /** Whose session ended there. A link that was opened without one is for whoever signs in. */
  userId: string | undefined;
  since: number;
}

const KEEP_MS = 3600_000;

/** The screen to open after the sign-in. It outlives a restart, since fetching the code means leaving the app. */
export const useWantedScreen = create(
  persist<{ wanted: WantedScreen | null }>(() => ({ wanted: null }), {
    name: 'wanted-screen',
    version: 1,
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

export function rememberWantedPath(path: string, userId: string | undefined): void {
  useWantedScreen.setState({ wanted: { path, userId, since: Date.now() } });
}

export function forgetWantedPath(): void {
  if (useWantedScreen.getState().wanted) useWantedScreen.setState({ wanted: null });
}

export function wantedPathOf(userId: string): string | undefined {
  const { wanted } = useWantedScreen.getState();
  const holds = wanted && Date.now() - wanted.since < KEEP_MS && (wanted.userId ?? userId) === userId;
  return holds ? wanted.path : undefined;
}
