import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'token';
const STORED_HERE_KEY = 'token-stored';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function storeToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
  await AsyncStorage.setItem(STORED_HERE_KEY, 'yes');
}

export function clearToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
}

export async function loadToken(): Promise<string | null> {
  // The iOS keychain outlives a reinstall, and AsyncStorage does not.
  if (!(await AsyncStorage.getItem(STORED_HERE_KEY))) await clearToken();
  return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
}
