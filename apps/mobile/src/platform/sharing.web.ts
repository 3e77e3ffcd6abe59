import type { SharedImage, ShareOutcome } from './sharing';

const jpegFile = (...parts: Blob[]): File =>
  new File(parts, 'before-and-after.jpg', { type: 'image/jpeg' });

export function hasShareSheet(): boolean {
  return 'canShare' in navigator && navigator.canShare({ files: [jpegFile()] });
}

export async function shareImage({ uri, text }: SharedImage): Promise<ShareOutcome> {
  const file = jpegFile(await (await fetch(uri)).blob());
  if (hasShareSheet()) {
    try {
      await navigator.share({ files: [file], ...(text !== '' && { text }) });
      return 'offered';
    } catch (error) {
      // Anything but cancelling means that the sheet would not open, and saving still works.
      if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    }
  }
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  return 'saved';
}
