import type { Bytes } from '@/platform/storage/file-store';

/**
 * Lets a full device show a photo that it cannot store. Given the server's URL instead, Android's
 * image loader would keep a copy on the disk, which no sign-out wipes.
 */
export function dataUri(jpeg: Bytes): string {
  const binary = Array.from(jpeg, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}
