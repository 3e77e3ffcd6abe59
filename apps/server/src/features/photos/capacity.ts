import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { storageFull } from '../../http/errors.ts';

const MAX_UPLOADS_AT_ONCE = 256;
export const MAX_UPLOADS_AT_ONCE_PER_OWNER = 64;

/** Stops photos short of a full disk, which would take the embedded database down with it. */
export async function withDiskSpace(
  { scratch, settings, log }: Context,
  write: () => Promise<void>,
): Promise<void> {
  if ((await scratch.freeBytes()) < settings.diskReserveBytes) {
    log.error('A photo was refused because the disk is full');
    throw storageFull();
  }
  await write();
}

/** Bounds the uploads that are arriving or waiting for a decoder. No one owner can take them all. */
export function uploadGate(): (ownerId: string, upload: () => Promise<void>) => Promise<void> {
  const running: string[] = [];
  return async (ownerId, upload) => {
    const own = running.filter((id) => id === ownerId).length;
    if (running.length >= MAX_UPLOADS_AT_ONCE || own >= MAX_UPLOADS_AT_ONCE_PER_OWNER) {
      throw new ApiError('unavailable', 'Too many photos are arriving at once. Try again shortly.');
    }
    running.push(ownerId);
    await upload().finally(() => running.splice(running.indexOf(ownerId), 1));
  };
}
