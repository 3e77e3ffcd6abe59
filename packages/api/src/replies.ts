import type { FetchResponse } from 'ofetch';
import { ApiError, ForeignReplyError, isErrorCode, UnreachableError } from './errors.ts';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from './protocol-version.ts';
import type * as Schemas from './routes/index.ts';

/**
 * Loads the route schemas. The first reply needs them, so a page that expects one soon may call
 * this early.
 */
export function loadSchemas(): Promise<typeof Schemas> {
  return import('./routes/index.ts').catch((cause: unknown) => {
    throw new UnreachableError('The schemas could not be loaded.', { cause });
  });
}

/** The error for a reply that is not the one asked for. */
export function failureIn(
  { errorReply }: typeof Schemas,
  { ok, status, headers, _data: data }: FetchResponse<unknown>,
): ApiError | ForeignReplyError {
  if (!ok && errorReply.allows(data)) {
    const { code, message, field } = data.error;
    const nearest = status >= 500 ? 'internal' : 'refused';
    return new ApiError(isErrorCode(code) ? code : nearest, message, field);
  }
  // Only our server names a protocol, and if that is an older one, updating the app would not help.
  const isNewer = Number(headers.get(PROTOCOL_HEADER)) >= PROTOCOL_VERSION;
  return ok && isNewer && typeof data === 'object'
    ? new ApiError('app_too_old', "This app cannot read the server's reply. Update it.")
    : new ForeignReplyError(status);
}
