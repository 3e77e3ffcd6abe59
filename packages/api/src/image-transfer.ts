import { ApiError, UnreachableError } from './errors.ts';
import { loadSchemas, refusalIn } from './replies.ts';
import { fetchReply } from './transport.ts';

/** A photo on a weak signal takes far longer than any other request. */
const TIMEOUT_MS = 120_000;

/** Sends a JPEG to a signed URL. Throws an `ApiError` or an `UnreachableError`. */
export async function sendImage(url: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void> {
  const headers = { 'content-type': 'image/jpeg' };
  const {
    ok,
    status,
    _data: data,
  } = await fetchReply(url, {
    method: 'PUT',
    headers,
    body: jpeg,
    timeout: TIMEOUT_MS,
  });
  if (status === 204) return;
  // A hotel's sign-in page answers 200 to anything.
  if (ok) throw new UnreachableError('The reply was not from this API.');
  throw (
    refusalIn(await loadSchemas(), data) ?? new ApiError('internal', `The reply was a ${status}.`)
  );
}

/** Gets a JPEG from a signed URL, and never the page that a hotel's network puts in its place. */
export async function fetchImage(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const {
    ok,
    headers,
    _data: data,
  } = await fetchReply(url, { responseType: 'arrayBuffer', timeout: TIMEOUT_MS });
  if (ok && data && headers.get('content-type') === 'image/jpeg') return new Uint8Array(data);
  throw new UnreachableError('The reply was no image.');
}
