import type { InferType } from 'yup';
import { LIMITS } from '@/domain/limits';
import { LOCALES, PLATFORMS } from '@/domain/vocabulary';
import { choice, flag, line, record } from './fields';

export const settingsSchema = record({
  locale: choice(LOCALES),
  notifyApplications: flag(),
  notifyMessages: flag(),
  notifyByEmail: flag(),
  notifyNewJobs: flag(),
}).partial();
export type SettingsChange = InferType<typeof settingsSchema>;

export const pushTokenSchema = record({ token: line(LIMITS.pushToken), platform: choice(PLATFORMS) });
export type PushTokenInput = InferType<typeof pushTokenSchema>;

export const unsubscribeSchema = record({
  token: line({ min: 1, max: 500 }),
  only: choice(['jobs']).optional(),
});
export type UnsubscribeLink = InferType<typeof unsubscribeSchema>;
