import { Logger as WorkerLogger } from 'graphile-worker';
import { type DestinationStream, type Logger, pino } from 'pino';
import { driverError } from './db/failures';

export type { Logger };

/** An error's message can quote an address or a user's text, so only its kind and place are logged. */
function describe(error: unknown): object {
  const cause = driverError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const { code, constraint } = cause as { code?: string; constraint?: string };
  const frames = cause.stack?.replace(cause.message, '').match(/^ {4}at .*/gm);
  return { type: cause.name, code, constraint, frames: frames?.map((frame) => frame.trim()) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describe } }, destination);
}

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(({ label, taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error')
      log.warn({ label, task: taskIdentifier, err: meta?.error }, 'background work failed');
  });
}
