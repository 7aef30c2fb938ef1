import { useCallback } from 'react';
import { i18n, useLocale } from './i18n';
import { errors } from './screens/errors';

type ErrorKey = keyof typeof errors.en;

export function errorKey(error: unknown): ErrorKey {
  const code = typeof error === 'object' && error && 'code' in error ? String(error.code) : '';
  return Object.hasOwn(errors.en, code) ? (code as ErrorKey) : 'unknown';
}

/** Words anything that was thrown, by its `code`. */
export function errorText(error: unknown, language: string = i18n.language): string {
  return i18n.getFixedT(language, 'errors')(errorKey(error));
}

export function useErrorText(): (error: unknown) => string {
  const locale = useLocale();
  return useCallback((error) => errorText(error, locale), [locale]);
}
