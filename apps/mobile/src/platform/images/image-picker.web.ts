import { chooseFiles } from '../input/file-dialog.web';
import type { ChosenImage, ImageSource, Picked, PickRequest } from './chosen-image';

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

export async function pickImages({ source, most }: PickRequest): Promise<Picked> {
  if (source === 'camera' && (await isCameraDenied())) return 'denied';

  const camera = { accept: 'image/*', capture: 'environment' };
  const library = { accept: 'image/*,.heic,.heif', ...(most > 1 && { multiple: '' }) };
  return toChosen(await chooseFiles(source === 'camera' ? camera : library));
}

/** A browser allows one dialog at a time by itself, and hands the files over at once. */
export function useOpenPicker(): ImageSource | undefined {
  return undefined;
}

/** A browser reopens a discarded tab at its own address. */
export function takeInterruptedPick(): PickRequest | undefined {
  return undefined;
}

/** The file is the user's own, and stays. */
export function releaseImage(_image: ChosenImage): void {}

/** A page cannot open its browser's settings. */
export const openAppSettings = null;
