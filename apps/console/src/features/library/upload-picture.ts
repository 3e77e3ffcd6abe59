import { ApiError, sendImage } from '@tidy/api';
import { fitWithin, PHOTO_LONGEST_SIDE, PHOTO_QUALITY } from '@tidy/domain';
import { v4 as newId } from 'uuid';
import { api } from '../../data/session.ts';

/** Redrawing turns a picture upright and leaves its metadata behind. */
async function toJpeg(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new ApiError('bad_image', 'The browser could not read the file as an image.');
  });
  const { width, height } = fitWithin(bitmap, PHOTO_LONGEST_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.imageSmoothingQuality = 'high';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY / 100 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Returns the picture's id. */
export async function uploadPicture(file: File): Promise<string> {
  const jpeg = await toJpeg(file);
  const id = newId();
  const { url } = await api('POST /api/uploads', { body: { id, purpose: 'content' } });
  await sendImage(url, jpeg);
  return id;
}
