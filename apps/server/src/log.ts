import { pino, type DestinationStream, type Logger } from 'pino';
import { errorCode } from './startup-error.ts';

export type Log = Logger;

export function createLog(level: string, destination: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** Database errors carry the statement's values in other properties, so only these are logged. */
function describeError(error: unknown): object {
  return error instanceof Error
    ? { type: error.name, code: errorCode(error), message: error.message, stack: error.stack }
    : { message: String(error) };
}
