import { findFocusedRoute, useNavigationState } from '@react-navigation/native';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOptionalSession } from '@/lib/core/session';
import { useAuth } from '@/stores/auth';
import { forgetWantedPath, rememberWantedPath } from '@/stores/wanted-screen';

// While a guard shows no navigator, the router may name only the start of the path.
const GUARDED_SCREEN = /^\/(seeker|employer|chat|account)\/./;

/** When a link starts the app on Android, the pathname stays "/" until the link's own screen has rendered. */
function useRequestedPath(): string {
  const linked = useNavigationState((state) => findFocusedRoute(state)?.path);
  const pathname = usePathname();
  return pathname === '/' && linked ? linked.replace(/^\/?/, '/') : pathname;
}

/** Beside a guard: remembers the screen that it turns a user away from, unless they have just signed out. */
export function RememberScreen(): null {
  const userId = useOptionalSession()?.userId;
  const path = useRequestedPath();
  const last = useRef({ path, userId });

  useEffect(() => {
    if (userId && GUARDED_SCREEN.test(path)) last.current = { path, userId };
  }, [path, userId]);

  useEffect(() => {
    if (userId) return forgetWantedPath();
    const screen = last.current;
    const signedOut = screen.userId && useAuth.getState().lastSessionEnded === 'here';
    if (!signedOut && GUARDED_SCREEN.test(screen.path)) rememberWantedPath(screen.path, screen.userId);
  }, [userId]);

  return null;
}
