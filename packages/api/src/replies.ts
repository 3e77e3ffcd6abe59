import { ApiError, isErrorCode, UnreachableError } from './errors.ts';
import type * as Schemas from './routes/index.ts';

/** The first reply needs them, so a page that expects one soon may fetch them ahead. */
export function loadSchemas(): Promise<typeof Schemas> {
  return import('./routes/index.ts').catch((cause: unknown) => {
    throw new UnreachableError('The schemas could not be loaded.', { cause });
  });
}

/** Null when the body is no refusal of our server's. */
export function refusalIn({ errorReply }: typeof Schemas, data: unknown): ApiError | null {
  if (!errorReply.allows(data)) return null;
  const { code, message, field } = data.error;
  return new ApiError(isErrorCode(code) ? code : 'internal', message, field);
}
