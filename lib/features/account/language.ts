import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { BASE_LOCALES, type Locale, LOCALES, type Role } from '@/domain/vocabulary';
import { ApiError } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { refresh } from '@/lib/core/query-client';
import { deviceLocale, i18n, loadLanguage } from '@/lib/translations/i18n';
import { useAuth } from '@/stores/auth';
import { usePreferences } from '@/stores/preferences';
import { ACCOUNT_KEY, cachedAccount, patchAccount } from './account';

/** Employers' screens exist in German and English alone. */
export function localesFor(role: Role | undefined): readonly Locale[] {
  return role === 'employer' ? BASE_LOCALES : LOCALES;
}

function wantedLocale(): Locale {
  const offered = localesFor(useAuth.getState().credentials?.role);
  return offered.find((locale) => locale === usePreferences.getState().locale) ?? deviceLocale(offered);
}

/** Without a network a pack may fail to load. The language then stays as it is. */
async function applyLanguage(): Promise<void> {
  const locale = wantedLocale();
  const isLoaded = await loadLanguage(locale).then(
    () => true,
    () => false,
  );
  if (isLoaded && locale === wantedLocale()) await i18n.changeLanguage(locale);
}

useAuth.subscribe(({ credentials }, previous) => {
  if (credentials?.role !== previous.credentials?.role && wantedLocale() !== i18n.language)
    void applyLanguage();
});

export async function restoreLanguage(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await applyLanguage();
}

function showLanguage(choice: { locale: Locale; localeShared: boolean }): void {
  usePreferences.setState(choice);
  void applyLanguage();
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
  if (locale && !localeShared && localesFor(account.role).includes(locale))
    shareChoice(client, locale).catch(() => {});
  else if (account.localeChosen && account.locale !== locale)
    showLanguage({ locale: account.locale, localeShared: true });
  if (wantedLocale() !== i18n.language) void applyLanguage();
}

export function followAccountLanguage(client: QueryClient): void {
  alignLanguage(client);
  client.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && matchQuery({ queryKey: ACCOUNT_KEY }, event.query)) alignLanguage(client);
  });
}

/** Fails, and changes nothing, if the language cannot be loaded. */
export async function chooseLanguage(client: QueryClient, locale: Locale): Promise<void> {
  await loadLanguage(locale).catch(() => Promise.reject(new ApiError('offline')));
  showLanguage({ locale, localeShared: false });
  alignLanguage(client);
}
