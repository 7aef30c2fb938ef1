import type { QueryClient } from '@tanstack/react-query';
import type { Locale } from '@/domain/vocabulary';
import { api } from '@/lib/api/client';
import { deviceLocale, i18n } from '@/lib/translations/i18n';
import { usePreferences } from '@/stores/preferences';
import { cachedAccount } from './account';

function chosenLocale(): Locale {
  return usePreferences.getState().locale ?? deviceLocale();
}

export async function restoreLanguage(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await i18n.changeLanguage(chosenLocale());
}

/** Mails follow the app's language. If this fails, the next connection tries again. */
export function shareLanguageWithServer(client: QueryClient): void {
  const account = cachedAccount(client);
  const locale = chosenLocale();
  if (account && account.locale !== locale) api('PATCH /me', { body: { locale } }).catch(() => {});
}

export function chooseLanguage(client: QueryClient, locale: Locale): void {
  usePreferences.setState({ locale });
  void i18n.changeLanguage(locale);
  shareLanguageWithServer(client);
}
