import { jwtDecode } from 'jwt-decode';
import type { TokenClaims } from '@/domain/types/account';
import { loadToken } from '@/lib/device/token-storage';
import type { Credentials } from '@/stores/auth';

export function credentialsOf(token: string): Credentials {
  const { sid, sub, role } = jwtDecode<TokenClaims>(token);
  return { id: sid, userId: sub, role, token };
}

/** A token that cannot be read counts as none. */
export function loadCredentials(): Promise<Credentials | null> {
  return loadToken()
    .then((token) => (token ? credentialsOf(token) : null))
    .catch(() => null);
}
