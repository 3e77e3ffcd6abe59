import { pino, type DestinationStream, type Logger } from 'pino';
import { errorCode } from './error-facts.ts';

export type Log = Logger;

export function createLog(level: string, destination: DestinationStream): Log {
  const msg = (text: unknown): string => withoutUrlSecrets(String(text));
  return pino({ level, serializers: { err: describeError, msg } }, destination);
}

/** Database errors carry the statement's values in other properties, so only these are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    // The job queue reports plain objects.
    const said = error instanceof Object && 'message' in error ? error.message : error;
    return { message: withoutUrlSecrets(String(said)) };
  }
  const [message, stack] = [error.message, error.stack ?? ''].map(withoutUrlSecrets);
  return { type: error.name, code: errorCode(error), message, stack };
}

/** A library may quote a URL in its message, with a password, a signature or a token in it. */
function withoutUrlSecrets(text: string): string {
  return text.replace(/:\/\/[^\s/]*@/g, '://…@').replace(/[?#][\w-]+=[^\s"']*/g, '?…');
}
