import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { Locale } from '@/domain/vocabulary';
import { api } from '@/lib/api/client';
import { refresh } from '@/lib/core/query-client';
import { deviceLocale, i18n } from '@/lib/translations/i18n';
import { usePreferences } from '@/stores/preferences';
import { ACCOUNT_KEY, cachedAccount, patchAccount } from './account';

export async function restoreLanguage(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await i18n.changeLanguage(usePreferences.getState().locale ?? deviceLocale());
}

function showLanguage(choice: { locale: Locale; localeShared: boolean }): void {
  usePreferences.setState(choice);
  void i18n.changeLanguage(choice.locale);
}

async function shareChoice(client: QueryClient, locale: Locale): Promise<void> {
  await api('PATCH /me', { body: { locale } });
  if (usePreferences.getState().locale !== locale) return;
  usePreferences.setState({ localeShared: true });
  patchAccount(client, { locale, localeChosen: true });
  // A load under way may still bring the earlier language.
  refresh(client, ACCOUNT_KEY);
}

/** A choice made here goes to the account, and one made elsewhere comes here. A device's default goes nowhere. */
function alignLanguage(client: QueryClient): void {
  const account = cachedAccount(client);
  if (!account) return;
  const { locale, localeShared } = usePreferences.getState();
  // If this fails, the account's next load tries again.
  if (locale && !localeShared) shareChoice(client, locale).catch(() => {});
  else if (account.localeChosen && account.locale !== locale)
    showLanguage({ locale: account.locale, localeShared: true });
}

export function followAccountLanguage(client: QueryClient): void {
  alignLanguage(client);
  client.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && matchQuery({ queryKey: ACCOUNT_KEY }, event.query)) alignLanguage(client);
  });
}

export function chooseLanguage(client: QueryClient, locale: Locale): void {
  showLanguage({ locale, localeShared: false });
  alignLanguage(client);
}
