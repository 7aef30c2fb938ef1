import { Platform } from 'react-native';
import { HOME_PATHS } from '@/domain/screen-paths';
import { loadCredentials } from '@/lib/features/session/credentials';

/** Changes the address before the router reads it, which spares a returning user the redirect from "/". */
export async function startAtHome(): Promise<void> {
  if (Platform.OS !== 'web' || location.pathname !== '/') return;
  const credentials = await loadCredentials();
  if (credentials) history.replaceState(null, '', HOME_PATHS[credentials.role]);
}
