import type { ErrorRequestHandler, Response } from 'express';
import { ERROR_STATUS, type ErrorBody, type ErrorDetails } from '@/domain/errors';
import { explain, Refusal } from '@/server/errors';
import type { Logger } from '@/server/log';

/** Express and its body parsers mark what the caller did wrong with a 4xx `status`. */
function asRefusal(error: unknown): unknown {
  const { status = 500, limit } = error as { status?: number; limit?: number };
  if (status === 413)
    return new Refusal('too_large', { message: `The body may have at most ${limit} bytes.` });
  if (status < 500)
    return new Refusal('invalid_input', { message: 'The path or the JSON body is malformed.' });
  return error;
}

/** Also tells the caller when to try again. */
export function describeFailure(thrown: unknown, response: Response, log: Logger): ErrorDetails {
  const error = explain(asRefusal(thrown), log);
  if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
  return error;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    const error = describeFailure(thrown, response, log);
    // A download that broke off, at either end.
    if (response.destroyed) return;
    response.status(ERROR_STATUS[error.code]).json({ error } satisfies ErrorBody);
  };
}
