import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { create, get } from 'react-native-passkeys';
import { ApiError } from '@/lib/api/api-error';

export { isSupported as passkeysSupported } from 'react-native-passkeys';

/** A browser says so in the name, iOS in the code and Android in the message. */
function nullIfCancelled({ name, code, message }: Error & { code?: unknown }): null {
  if (name === 'NotAllowedError' || code === 'ERR_USER_CANCELLED' || message.includes('UserCancelled'))
    return null;
  throw new ApiError('passkey_refused');
}

// Both leave out the extensions: we need none, and the library shows an alert for each that a browser lacks.

export function createPasskey({
  extensions,
  ...options
}: PublicKeyCredentialCreationOptionsJSON): Promise<RegistrationResponseJSON | null> {
  return create(options).catch(nullIfCancelled);
}

export function presentPasskey({
  extensions,
  ...options
}: PublicKeyCredentialRequestOptionsJSON): Promise<AuthenticationResponseJSON | null> {
  return get(options).catch(nullIfCancelled);
}
