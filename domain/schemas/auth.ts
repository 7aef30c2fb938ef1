import type { InferType } from 'yup';
import { withWesternDigits } from '@/domain/digits';
import { LIMITS, SIGN_IN_CODE } from '@/domain/limits';
import { LOCALES, ROLES } from '@/domain/vocabulary';
import { choice, flag, line, record, string } from './fields';
import { problem } from './problems';

// Unlike yup's own pattern, this takes umlaut domains and wants a dot in the domain. It refuses "=?", which
// begins an encoded word that some mail servers would decode into another address.
const EMAIL =
  /^(?!.*=\?)[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

const email = line(LIMITS.email)
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .matches(EMAIL, { message: problem('email'), excludeEmptyString: true });

const code = string((typed) => withWesternDigits(typed).replace(/[\s-]/g, '')).matches(
  new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`),
  problem('code'),
);

export const codeRequestSchema = record({ email, locale: choice(LOCALES).optional() });
export type CodeRequest = InferType<typeof codeRequestSchema>;

export const codeAnswerSchema = record({ email, code, role: choice(ROLES).optional() });
export type CodeAnswer = InferType<typeof codeAnswerSchema>;

export const confirmationSchema = record({ code });
export type Confirmation = InferType<typeof confirmationSchema>;

export const signOutEverywhereSchema = record({ removePasskeys: flag().optional() });
export type SignOutEverywhere = InferType<typeof signOutEverywhereSchema>;

export const invitationSchema = record({ email });
export type InvitationInput = InferType<typeof invitationSchema>;
