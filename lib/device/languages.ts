import { getLocales } from 'expo-localization';

/** Codes such as "de", the most wanted first. */
export function deviceLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
