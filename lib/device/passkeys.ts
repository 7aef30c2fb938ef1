import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { create, get } from 'react-native-passkeys';
import { ApiError } from '@/lib/api/api-error';

export { isSupported as passkeysSupported } from 'react-native-passkeys';

// A browser tells the cause in an error's name, iOS in its code or by Apple's number, and Android in its message.
const OBSTACLES = [
  { obstacle: 'duplicate', sign: /InvalidStateError|AuthorizationError.*\b1006\b/ },
  { obstacle: 'missing', sign: /NoCredentials/ },
  // The library's own check: iOS itself would accept the passcode.
  { obstacle: 'noBiometrics', sign: /ERR_BIOMETRIC/ },
  // Browsers and iOS hide whether the user cancelled or had no passkey to choose.
  { obstacle: 'cancelled', sign: /NotAllowedError|ERR_USER_CANCELLED|UserCancelled/ },
] as const;

/** Why the device gave no passkey, where trying again is not the remedy. */
export type PasskeyObstacle = (typeof OBSTACLES)[number]['obstacle'];

function obstacleOf({ name, code, message }: Error & { code?: string | number }): PasskeyObstacle {
  const known = OBSTACLES.find(({ sign }) => sign.test(`${name} ${code} ${message}`));
  if (!known) throw new ApiError('passkey_refused');
  return known.obstacle;
}

// Both leave out the extensions: we need none, and the library shows an alert for each that a browser lacks.

export async function createPasskey({
  extensions,
  ...options
}: PublicKeyCredentialCreationOptionsJSON): Promise<RegistrationResponseJSON | PasskeyObstacle> {
  return (await create(options).catch(obstacleOf)) ?? 'cancelled';
}

export async function presentPasskey({
  extensions,
  ...options
}: PublicKeyCredentialRequestOptionsJSON): Promise<AuthenticationResponseJSON | PasskeyObstacle> {
  return (await get(options).catch(obstacleOf)) ?? 'cancelled';
}
