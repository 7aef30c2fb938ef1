import { ERROR_STATUS, type ErrorBody, type ErrorCode, type ErrorDetails } from '@/domain/errors';

/** The server's codes, and two for when no answer of its own arrives. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly fields: ErrorDetails['fields'];
  readonly retryAfterSeconds: ErrorDetails['retryAfterSeconds'];

  constructor(code: FailureCode, details?: ErrorDetails) {
    super(code);
    this.code = code;
    this.fields = details?.fields;
    this.retryAfterSeconds = details?.retryAfterSeconds;
  }

  /** Undefined if the server did not answer. */
  get status(): number | undefined {
    return this.code === 'offline' || this.code === 'timeout' ? undefined : ERROR_STATUS[this.code];
  }
}

/** Only our own error body counts as a refusal. A proxy's or a Wi-Fi portal's page means that we are cut off. */
export function errorFromBody(body: unknown): ApiError {
  const error = (body as Partial<ErrorBody> | null | undefined)?.error;
  return error && error.code in ERROR_STATUS ? new ApiError(error.code, error) : new ApiError('offline');
}

export function hasCode(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
