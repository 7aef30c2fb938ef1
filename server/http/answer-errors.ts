import type { ErrorRequestHandler } from 'express';
import { ERROR_STATUS, type ErrorBody } from '@/domain/errors';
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

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    const error = explain(asRefusal(thrown), log);
    // A download that broke off, at either end.
    if (response.destroyed) return;
    if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(ERROR_STATUS[error.code]).json({ error } satisfies ErrorBody);
  };
}
