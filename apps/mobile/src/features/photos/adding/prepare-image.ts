import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@tidy/domain';
import { imageMeta, type ImageMeta } from 'image-meta';
import {
  DecoderMissingError,
  type CheckedImage,
  type ChosenImage,
  type ImageFormat,
  type RenderedImage,
} from '@/platform/images/chosen-image';
import { isWhole, withoutMetadata } from '@/platform/images/image-bytes';
import { previewImage, renderImage } from '@/platform/images/render-image';

export type ImageProblem =
  'too_many_bytes' | 'too_many_pixels' | 'not_a_photo' | 'damaged' | 'decoder_missing';

const FORMATS: readonly ImageFormat[] = ['jpg', 'png', 'webp', 'heic', 'avif'];

function headerOf(bytes: Uint8Array): ImageMeta | undefined {
  try {
    return imageMeta(bytes);
  } catch {
    return undefined;
  }
}

/** Goes by what the file holds, never its name, and decodes nothing. */
async function checkImage(chosen: ChosenImage): Promise<CheckedImage | ImageProblem> {
  if (chosen.byteLength > MAX_IMAGE_BYTES) return 'too_many_bytes';
  const bytes = await chosen.bytes();
  const header = headerOf(bytes);
  const format = FORMATS.find((each) => each === header?.type);
  if (!header || !format) return 'not_a_photo';
  if (header.width * header.height > MAX_IMAGE_PIXELS) return 'too_many_pixels';
  return isWhole(bytes, format) ? { chosen, bytes, format, size: header } : 'damaged';
}

/** Makes a chosen file into what the app stores: upright, small, on white, without metadata. */
export async function prepareImage(
  chosen: ChosenImage,
  onPreview?: (uri: string | undefined) => void,
): Promise<RenderedImage | ImageProblem> {
  try {
    const checked = await checkImage(chosen);
    if (typeof checked === 'string') return checked;
    // First, since shrinking blocks a browser from drawing. A photo can do without a preview.
    if (onPreview) await previewImage(checked).then(onPreview, () => {});
    const { full, thumbnail, ...size } = await renderImage(checked);
    return { ...size, full: withoutMetadata(full), thumbnail: withoutMetadata(thumbnail) };
  } catch (error) {
    return error instanceof DecoderMissingError ? 'decoder_missing' : 'damaged';
  }
}
