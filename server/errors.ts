import type { ErrorCode, ErrorDetails } from '@/domain/errors';
import { LOGO_LIMITS, RETENTION_DAYS } from '@/domain/limits';
import { OPEN_JOBS } from '@/domain/open-jobs';
import { isOutage } from './db/failures';
import type { Logger } from './log';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The request could not be read.',
  role_required: 'This address is new. Send the code again with a role.',
  wrong_code: 'The code is wrong or has expired.',
  address_refused: 'The mail server takes no mail for this address. Check the address.',
  passkey_refused: 'The passkey could not be verified.',
  passkey_unknown: 'This passkey belongs to no account.',
  place_ambiguous: 'Several places fit this address. Add the postcode and the town.',
  bad_image: `Send a JPEG, PNG or WebP image of at most ${LOGO_LIMITS.pixels / 1e6} megapixels.`,
  unauthorized: 'Sign in first.',
  forbidden: 'This does not exist, or it is not yours to use.',
  account_deleted: `This account was deleted. Its address is free again after ${RETENTION_DAYS.deletedAddress} days.`,
  account_suspended: 'This account is suspended.',
  sign_in_too_old: 'This needs a recent sign-in. Send a new code to /auth/confirm first.',
  employers_only: 'Only an employer account can join a company.',
  profile_required: 'Create a profile first.',
  company_required: 'Complete the company profile first.',
  job_not_open: 'This job is no longer open.',
  job_taken_down: 'This job was taken down and cannot be changed.',
  conversation_ended: 'This match has ended.',
  not_found: 'There is nothing at this address.',
  place_not_found: 'Place not found, try a postcode',
  has_company: 'This account is in a company already.',
  already_decided: 'This application is no longer pending.',
  interview_outdated: 'This interview proposal is no longer open.',
  too_many_same_jobs: `A company may have ${OPEN_JOBS.perTitleAndPlace} open jobs with one title at one place. Close or pause one.`,
  too_many_open_jobs: 'This company has as many open jobs as it may have.',
  too_large: 'The request is too large.',
  rate_limited: 'Too many requests. Try again later.',
  resend_too_soon: 'A code was just sent. Wait before asking for another.',
  code_locked: 'Too many wrong codes. Try again later, or use a passkey.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The service is unavailable. Try again shortly.',
  mail_delayed: 'The mail server has not taken the mail yet. If the mail arrives, its code works.',
  mail_unavailable: 'The mail could not be sent. Try again shortly.',
};

/** A refusal that the caller is told about, over HTTP or in a socket ack. */
export class Refusal extends Error {
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorDetails, 'code'>> = {}) {
    super(details.message ?? MESSAGES[code]);
    this.details = { code, message: this.message, ...details };
  }
}

export function explain(error: unknown, log: Logger): ErrorDetails {
  if (error instanceof Refusal) return error.details;
  log.error({ err: error }, 'request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal').details;
}
