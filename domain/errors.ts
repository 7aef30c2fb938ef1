import type { FieldProblem } from './schemas/problems';

export const ERROR_STATUS = {
  invalid_input: 400,
  role_required: 400,
  wrong_code: 400,
  address_refused: 400,
  passkey_refused: 400,
  passkey_unknown: 400,
  place_ambiguous: 400,
  bad_image: 400,
  unauthorized: 401,
  forbidden: 403,
  account_deleted: 403,
  account_suspended: 403,
  sign_in_too_old: 403,
  employers_only: 403,
  profile_required: 403,
  company_required: 403,
  job_not_open: 403,
  job_taken_down: 403,
  conversation_ended: 403,
  not_found: 404,
  place_not_found: 404,
  has_company: 409,
  already_decided: 409,
  interview_outdated: 409,
  too_many_same_jobs: 409,
  too_many_open_jobs: 409,
  too_large: 413,
  rate_limited: 429,
  resend_too_soon: 429,
  code_locked: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
  mail_delayed: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  code: ErrorCode;
  /** On a socket: the status that HTTP would give. */
  status?: number;
  message: string;
  fields?: Record<string, FieldProblem>;
  retryAfterSeconds?: number;
}

export interface ErrorBody {
  error: ErrorDetails;
}
