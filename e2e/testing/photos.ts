import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { itemsOf } from '@tidy/domain';
import sharp from 'sharp';
import { upload } from '../../scripts/harness/member.ts';
import { button } from './screens.ts';

export const CORNERS = ['red', 'lime', 'blue', 'yellow'];

/** Four colours, one to a corner, so that any turn or mirroring shows. */
export function quarters(width = 800, height = 600) {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

const COLOURS = { '100': 'red', '010': 'lime', '001': 'blue', '110': 'yellow', '111': 'white' };

/** The colours of an image's corners as it is stored, in reading order. */
export async function cornersOf(image: Buffer) {
  const pixels = await sharp(image).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  return [9, 14, 49, 54].map(
    (at) => COLOURS[[...pixels.subarray(at * 3, at * 3 + 3)].map((value) => value >> 7).join('')],
  );
}

export const asFile = (buffer: Buffer, name = 'photo.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

export const aPhoto = async () => asFile(await quarters().jpeg().toBuffer());

export const firstItem = async (member) => itemsOf(await member.category('clothing'))[0];

/** As another of the member's devices would. */
export async function uploadPhoto(member, itemId: string, phase: string) {
  const body = { id: randomUUID(), purpose: 'item', itemId, phase };
  await upload(member, body, (await aPhoto()).buffer);
}

export async function choosePhotos(page: Page, phase: string, files) {
  await button(page, `Add photo, ${phase}`).click();
  await chooseFromLibrary(page, files);
}

export async function chooseFromLibrary(page: Page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles(files);
}

/** The width of the sharpest picture from the device's own files inside a control. */
export const shownWidth = (locator) =>
  locator
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => Math.max(0, ...images.map((image) => image.naturalWidth)));
