import { router, usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalSession } from '@/lib/core/session';
import { notifier } from '@/lib/device/notifications';
import { followPushes } from '@/lib/features/notifications/pushes';
import { useAuth } from '@/stores/auth';

function openTappedNotifications(): () => void {
  return notifier.onTap(({ userId, path }) => {
    if (userId === useAuth.getState().credentials?.userId) router.navigate(path);
  });
}

function clearNotificationsAtSignOut(): () => void {
  return useAuth.subscribe(({ lastSessionEnded }, previous) => {
    if (lastSessionEnded && !previous.lastSessionEnded) void notifier.dismissAll();
  });
}

export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('notifications');
  const session = useOptionalSession();
  // On a cold start, the redirect to the home screen would replace the screen that a tap opens.
  const pastStart = usePathname() !== '/';

  useEffect(() => {
    void notifier.nameChannels({ messages: t('channel.messages'), applications: t('channel.applications') });
  }, [t]);
  useEffect(() => (session ? followPushes(session) : undefined), [session]);
  useEffect(() => (pastStart ? openTappedNotifications() : undefined), [pastStart]);
  useEffect(clearNotificationsAtSignOut, []);
  return children;
}
