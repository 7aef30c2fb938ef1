import { AppState, Platform } from 'react-native';
import type { PushPayload } from '@/domain/events';
import { inOwnDirection } from '@/domain/languages/direction';
import { noticePath } from '@/domain/screen-paths';
import type { DevicePlatform } from '@/domain/vocabulary';
import { api } from '@/lib/api/client';
import { randomId } from '@/lib/core/random-id';
import type { Session } from '@/lib/core/session';
import { announce } from '@/lib/device/announce';
import { isInView } from '@/lib/device/in-view';
import type { LocalNotification } from '@/lib/device/notification-types';
import { notifier } from '@/lib/device/notifications';
import { showToast } from '@/lib/device/toast';
import { MATCH_CELEBRATION } from '@/lib/features/applications/news';
import { CHAT_LIST } from '@/lib/features/chat/in-view';
import { currentLocale, i18n } from '@/lib/translations/i18n';
import { usePreferences } from '@/stores/preferences';

const REGISTER_AGAIN_MS = 5000;

function installationId(): string {
  const id = usePreferences.getState().installationId ?? randomId();
  usePreferences.setState({ installationId: id });
  return id;
}

export function notificationOf(userId: string, payload: PushPayload): LocalNotification {
  const { kind, jobId, jobTitle, conversationId } = payload;
  return {
    // Each browser tab gets the event. The tag makes one notification of them, and one for a whole chat.
    tag: conversationId ?? `${kind}:${jobId}`,
    channel: kind === 'message' ? 'messages' : 'applications',
    // A newer server may send a kind that this version has no title for.
    title: i18n.t(`title.${kind}`, { ns: 'notifications', defaultValue: i18n.t('appName') }),
    body: jobTitle,
    target: { userId, path: noticePath(payload) },
  };
}

async function showPush(userId: string, payload: PushPayload): Promise<void> {
  const { kind, conversationId } = payload;
  if (conversationId && (await isInView(conversationId))) return;

  const notification = notificationOf(userId, payload);
  if ((await notifier.permission()) === 'granted') {
    await notifier.show(notification);
  } else if (AppState.currentState === 'active') {
    if (kind === 'match' && (await isInView(MATCH_CELEBRATION))) return;
    const text = `${notification.title}: ${inOwnDirection(notification.body, currentLocale())}`;
    // A toast would cover the very row that it tells of.
    if (conversationId && (await isInView(CHAT_LIST))) announce(text);
    else showToast('info', text, notification.target.path);
  }
}

/** Registers this installation for the session and shows what arrives. Returns a function that stops. */
export function followPushes({ userId, socket }: Session): () => void {
  const show = (payload: PushPayload): void => void showPush(userId, payload);
  const register = (): void => {
    if (!socket.connected) return;
    const body = { token: installationId(), platform: Platform.OS as DevicePlatform };
    api('PUT /push-tokens', { body }).catch(() => setTimeout(register, REGISTER_AGAIN_MS));
  };

  register();
  socket.on('connect', register).on('push:show', show);
  return () => void socket.off('connect', register).off('push:show', show);
}
