// expo-localization would start Intl for details that the app does not read.
export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
