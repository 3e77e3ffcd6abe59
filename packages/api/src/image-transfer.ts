import { ApiError, UnreachableError } from './errors.ts';
import { failureIn, loadSchemas } from './replies.ts';
import { fetchReply } from './transport.ts';

/** A photo on a weak signal takes far longer than any other request. */
const TIMEOUT_MS = 120_000;

/** Sends a JPEG to a signed URL. Throws an `ApiError` or an `UnreachableError`. */
export async function sendImage(url: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void> {
  const headers = { 'content-type': 'image/jpeg' };
  const reply = await fetchReply(url, { method: 'PUT', headers, body: jpeg, timeout: TIMEOUT_MS });
  // A hotel's sign-in page answers 200 to anything.
  if (reply.status === 204) return;
  const failure = failureIn(await loadSchemas(), reply);
  if (reply.ok || failure instanceof ApiError) throw failure;
  // A proxy that turns photos away may do so for ever, so that is a failed attempt and no wait.
  const code = reply.status === 413 ? 'too_large' : 'internal';
  throw new ApiError(code, `The upload was answered with a ${reply.status}.`);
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
