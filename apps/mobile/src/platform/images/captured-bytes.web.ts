import type { Bytes } from '../storage/file-store';
import { withoutMetadata } from './image-bytes';

const INLINE = 'data:image/jpeg;base64,';

/** A capture is read without `fetch`, after which Safari might no longer open its share sheet. */
export async function capturedBytes(uri: string): Promise<Bytes> {
  if (!uri.startsWith(INLINE)) return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const jpeg = Uint8Array.from(atob(uri.slice(INLINE.length)), (byte) => byte.charCodeAt(0));
  return withoutMetadata(jpeg);
}
