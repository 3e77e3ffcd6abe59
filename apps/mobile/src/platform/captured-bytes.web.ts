import type { Bytes } from './file-store';

export async function capturedBytes(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
