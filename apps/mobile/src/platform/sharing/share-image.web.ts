import { capturedBytes } from '../images/captured-bytes';
import type { SharedImage, ShareOutcome } from './share-image';

/** A browser may ask where to save a file before it reads it. */
const DOWNLOAD_MS = 60_000;

const jpegFile = (name: string, ...parts: BlobPart[]): File =>
  new File(parts, name, { type: 'image/jpeg' });

export function hasShareSheet(): boolean {
  return 'canShare' in navigator && navigator.canShare({ files: [jpegFile('photo.jpg')] });
}

export async function shareImage({ uri, fileName, text }: SharedImage): Promise<ShareOutcome> {
  const file = jpegFile(fileName, await capturedBytes(uri));
  if (hasShareSheet()) {
    try {
      await navigator.share({ files: [file], ...(text !== '' && { text }) });
      return 'offered';
    } catch (error) {
      // Anything but cancelling means that the sheet would not open, and saving still works.
      if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    }
  }
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return 'saved';
}
