import { useCallback } from 'react';
import { ApiError } from '@/lib/api/api-error';
import { i18n, useLocale } from './i18n';
import { errors } from './screens/errors';

type ErrorKey = keyof typeof errors.en;

export function errorKey(error: unknown): ErrorKey {
  const code = typeof error === 'object' && error && 'code' in error ? String(error.code) : '';
  return Object.hasOwn(errors.en, code) ? (code as ErrorKey) : 'unknown';
}

/** Rounds up, so that the wait is over by then. */
function waitText(seconds: number, language: string): string {
  const t = i18n.getFixedT(language, 'common');
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 120) return t('retryIn.minutes', { count: minutes });
  const hours = Math.ceil(minutes / 60);
  return hours < 48
    ? t('retryIn.hours', { count: hours })
    : t('retryIn.days', { count: Math.ceil(hours / 24) });
}

/** Words anything that was thrown, by its `code`, and says how long a refusal lasts. */
export function errorText(error: unknown, language: string = i18n.language): string {
  const text = i18n.getFixedT(language, 'errors')(errorKey(error));
  const seconds = error instanceof ApiError && error.retryAfterSeconds;
  return seconds ? `${text} ${waitText(seconds, language)}` : text;
}

export function useErrorText(): (error: unknown) => string {
  const locale = useLocale();
  return useCallback((error) => errorText(error, locale), [locale]);
}
