import { File } from 'expo-file-system';
import type { Bytes } from '../storage/file-store';

/** The JPEG behind what `CombinedImage` captured. On iOS that is a bare path. */
export function capturedBytes(uri: string): Promise<Bytes> {
  return new File(uri.startsWith('/') ? `file://${uri}` : uri).bytes();
}
