import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { create, get } from 'react-native-passkeys';
import { ApiError } from '@/lib/api/api-error';

export { isSupported as passkeysSupported } from 'react-native-passkeys';

function nullIfCancelled({ name, message }: Error): null {
  if (name === 'NotAllowedError' || /user ?cancel/i.test(message)) return null;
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
