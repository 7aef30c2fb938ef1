import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationTarget, Notifier } from './notification-types';

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  permission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  requestPermission: async () => {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  nameChannels: async (names) => {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    for (const [id, name] of Object.entries(names)) {
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  show: async ({ tag, channel, title, body, target }) => {
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, data: target, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    });
  },

  dismiss: (tag) => Notifications.dismissNotificationAsync(tag),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap: (listener) => {
    const handOn = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as NotificationTarget);
    };
    // The tap that started the app came before anyone listened.
    const launching = Notifications.getLastNotificationResponse();
    if (launching) handOn(launching);
    const subscription = Notifications.addNotificationResponseReceivedListener(handOn);
    return () => subscription.remove();
  },
};
