import type { ChosenImage, ImageSource, Picked } from './chosen-image';

export function toChosen(files: FileList | null | undefined): ChosenImage[] {
  return Array.from(files ?? [], (file) => ({
    name: file.name,
    byteLength: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

async function isCameraDenied(): Promise<boolean> {
  // Some browsers reject the question, and then say so themselves when the camera opens.
  const status = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return status?.state === 'denied';
}

export async function pickImages(source: ImageSource, most: number): Promise<Picked> {
  if (source === 'camera' && (await isCameraDenied())) return 'denied';

  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'camera' ? 'image/*' : 'image/*,.heic,.heif';
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = most > 1;
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return toChosen(input.files);
}

/** The file is the user's own, and stays. */
export function releaseImage(_image: ChosenImage): void {}

/** A page cannot open its browser's settings. */
export const openAppSettings = null;
