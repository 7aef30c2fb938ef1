import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from './account-storage';

/** What was entered in a form and has not been saved. */
export interface FormDraft<Values> {
  values: Partial<Values>;
  /** Only these are laid over a stored record, which may have changed since. */
  changed: (keyof Values & string)[];
}

export function storeDraft(userId: string, name: string, draft: object): Promise<void> {
  return AsyncStorage.setItem(accountKey(userId, name), JSON.stringify(draft));
}

export function removeDraft(userId: string, name: string): Promise<void> {
  return AsyncStorage.removeItem(accountKey(userId, name));
}

/** A damaged draft counts as none. */
export function parsedDrafts<Draft>(stored: string | null): Draft[] {
  try {
    return stored ? [JSON.parse(stored)] : [];
  } catch {
    return [];
  }
}

export async function loadDraft<Draft>(userId: string, name: string): Promise<Draft | undefined> {
  return parsedDrafts<Draft>(await AsyncStorage.getItem(accountKey(userId, name)))[0];
}
