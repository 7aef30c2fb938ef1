import { ERROR_STATUS, type ErrorBody, type ErrorCode, type ErrorDetails } from '@/domain/errors';

/** The server's codes, and two for when no answer of its own arrives. A newer server may send further ones. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

const CODE_PATTERN = /^[a-z][a-z\d_]*$/;
const RETRIED_STATUSES = [401, 408, 429];

export class ApiError extends Error {
  readonly code: FailureCode;
  /** Says how to treat a code that the app does not know. Undefined if the server did not answer. */
  readonly status: number | undefined;
  readonly fields: ErrorDetails['fields'];
  readonly retryAfterSeconds: ErrorDetails['retryAfterSeconds'];

  constructor(code: FailureCode, details?: ErrorDetails) {
    super(code);
    this.code = code;
    this.status =
      code === 'offline' || code === 'timeout' ? undefined : (ERROR_STATUS[code] ?? details?.status ?? 400);
    this.fields = details?.fields;
    this.retryAfterSeconds = details?.retryAfterSeconds;
  }

  /** Trying again would change nothing. */
  get isFinal(): boolean {
    return this.status !== undefined && this.status < 500 && !RETRIED_STATUSES.includes(this.status);
  }
}

/** Only our own error body counts as a refusal. A proxy's or a Wi-Fi portal's page means that we are cut off. */
export function errorFromBody(body: unknown, httpStatus?: number): ApiError {
  const error = (body as Partial<ErrorBody> | null | undefined)?.error;
  return typeof error?.code === 'string' && CODE_PATTERN.test(error.code)
    ? new ApiError(error.code, { status: httpStatus, ...error })
    : new ApiError('offline');
}

export function hasCode(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
