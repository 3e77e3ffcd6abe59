import { ofetch, type FetchOptions, type FetchResponse, type MappedResponseType } from 'ofetch';
import { UnreachableError } from './errors.ts';

/** A reply may take this many times as long to arrive in full as to begin. */
const WHOLE_REPLY_FACTOR = 5;

/** Gives any reply that arrives whole, or throws an `UnreachableError`. */
export async function fetchReply<Type extends 'json' | 'arrayBuffer' = 'json'>(
  url: string,
  options: FetchOptions<Type> & { timeout: number },
): Promise<FetchResponse<MappedResponseType<Type, unknown>>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // ofetch's timeout ends at the headers, and a signal that is lost halfway ends nothing.
  const stalled = new Promise<never>((_, reject) => {
    const giveUp = (): void => reject(new Error('The reply stalled.'));
    timer = setTimeout(giveUp, options.timeout * WHOLE_REPLY_FACTOR);
  });
  try {
    const reply = ofetch.raw<unknown, Type>(url, { ...options, ignoreResponseError: true });
    return await Promise.race([reply, stalled]);
  } catch (cause) {
    throw new UnreachableError('The server gave no answer.', { cause });
  } finally {
    clearTimeout(timer);
  }
}
