import { useEffect } from 'react';
import { markInView } from '@/lib/device/in-view';
import { useIsInView } from '@/lib/device/use-is-in-view';

export const CHAT_LIST = 'chat-list';

/** Whether this screen is on top and the app in the foreground. Notifications look it up by the name. */
export function useInView(name: string): boolean {
  const inView = useIsInView();
  useEffect(() => (inView ? markInView(name) : undefined), [inView, name]);
  return inView;
}
