import { expect } from '@playwright/test';

export const registered = (server) =>
  expect.poll(() => server.rows('select platform from push_tokens')).toEqual([{ platform: 'web' }]);

export const shown = (page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.getRegistration())?.getNotifications();
    return notifications?.map(({ title, body }) => `${title}: ${body}`) ?? [];
  });
