import { errorCode } from '../error-facts.ts';

/** Null when the file is not there. Any other failure is thrown. */
export function unlessMissing<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch((error: unknown) => {
    if (errorCode(error) === 'ENOENT') return null;
    throw error;
  });
}
