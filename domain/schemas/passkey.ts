import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { type InferType, mixed, type Schema } from 'yup';
import { LIMITS } from '@/domain/limits';
import { id, line, record } from './fields';
import { problem } from './problems';

const CREDENTIAL_ID = /^[\w-]{1,1400}$/;

// Only the id reaches our queries. The WebAuthn library checks the rest.
function credential<T extends { id: string }>(): Schema<T> {
  return mixed((value): value is T => typeof value.id === 'string' && CREDENTIAL_ID.test(value.id))
    .typeError(problem('invalid'))
    .required(problem('required'));
}

export const newPasskeySchema = record({
  challengeId: id(),
  name: line(LIMITS.passkeyName),
  credential: credential<RegistrationResponseJSON>(),
});
export type NewPasskey = InferType<typeof newPasskeySchema>;

export const passkeyAnswerSchema = record({
  challengeId: id(),
  credential: credential<AuthenticationResponseJSON>(),
});
export type PasskeyAnswer = InferType<typeof passkeyAnswerSchema>;
