import { plural, t } from '@lingui/core/macro';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_PHOTOS_PER_PHASE,
  type PhotoPhase,
} from '@tidy/domain';
import { nextAttemptAt, type ItemPhoto, type QueuedPhoto } from '@/data/photos';
import type { AdditionProblem } from './adding/additions';

export const phaseName = (phase: PhotoPhase): string => (phase === 'before' ? t`Before` : t`After`);

export const numberedName = (phase: PhotoPhase, number: number): string =>
  phase === 'before' ? t`Before photo ${number}` : t`After photo ${number}`;

/** "Before photo 2", counted among the item's photos of that phase. */
export function photoName(photo: ItemPhoto, photos: readonly ItemPhoto[]): string {
  const { id, phase } = photo;
  const number =
    photos.filter((each) => each.phase === phase).findIndex((each) => each.id === id) + 1;
  return numberedName(phase, number);
}

export function stateName({ state }: Pick<ItemPhoto, 'state'>): string | undefined {
  return { uploaded: undefined, pending: t`Pending`, failed: t`Failed`, extra: t`Extra` }[state];
}

export function limitNotice(phase: PhotoPhase): string {
  const most = MAX_PHOTOS_PER_PHASE;
  return phase === 'before'
    ? t`An item holds ${most} before photos. Delete one to add another.`
    : t`An item holds ${most} after photos. Delete one to add another.`;
}

export function explainProblem(problem: AdditionProblem): string {
  const megabytes = MAX_IMAGE_BYTES / 1e6;
  const megapixels = MAX_IMAGE_PIXELS / 1e6;
  return {
    too_many_bytes: t`It is larger than ${megabytes} MB. Choose a smaller copy.`,
    too_many_pixels: t`It has more than ${megapixels} megapixels. Choose a smaller copy.`,
    not_a_photo: t`It is not a photo that the app can read. Choose a JPEG, PNG, WebP or HEIC file.`,
    damaged: t`The file is damaged or cut short. Choose another copy.`,
    decoder_missing: t`This browser needs a connection for its first HEIC photo. Try again when you are online.`,
    no_room: t`There was no place left for it. Delete a photo, then try again.`,
    device_full: t`This device has no space for it. Free some up and try again before closing the app.`,
  }[problem];
}

function explainCause({ lastFailure }: QueuedPhoto): string {
  switch (lastFailure?.code) {
    case 'quota_exceeded':
      return t`Your photo storage is full. Deleted photos free their space after 30 days.`;
    case 'storage_full':
      return t`The server has no space just now.`;
    case 'bad_image':
    case 'too_large':
      return t`The server could not read the photo.`;
    case 'unreadable':
      return t`This device could not read the photo.`;
    case 'forbidden':
      return t`Your role in this journey no longer allows photos.`;
    case 'erased':
    case 'not_found':
      return t`The server no longer has a place for the photo.`;
    default:
      return t`The server had a problem.`;
  }
}

export function explainFailure(photo: QueuedPhoto): string {
  const cause = explainCause(photo);
  const next = nextAttemptAt(photo);
  if (next === null) return t`${cause} Nothing is lost: retry when you are ready.`;
  const minutes = Math.round((next - (photo.lastFailure?.at ?? next)) / 60_000);
  return t`${cause} Nothing is lost, and the app tries again within ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
}
