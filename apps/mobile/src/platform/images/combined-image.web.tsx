import { PHOTO_QUALITY } from '@tidy/domain';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { palettes, typography } from '@/ui/theme';
import { photoMarks } from './combined-image-scene';
import type { CombinedImageProps, Mark, Rect, Scene, TextMark } from './combined-image-scene';

type Pen = CanvasRenderingContext2D;
/** Decoded photos, by id. */
type Pictures = Map<string, HTMLImageElement>;

const colors = palettes.light;

const sides = ({ x, y, width, height }: Rect) => [x, y, width, height] as const;

function cssFont({ font, fontSize }: TextMark): string {
  return font === 'label'
    ? `${typography.label.fontWeight} ${fontSize}px system-ui, sans-serif`
    : `${fontSize}px ${typography[font].fontFamily}`;
}

function paintMark(pen: Pen, mark: Mark, pictures: Pictures): void {
  const { x, y, width, height } = mark.frame;
  pen.fillStyle = colors[mark.kind === 'photo' ? 'sunken' : mark.color];
  if (mark.kind === 'text') {
    pen.font = cssFont(mark);
    const capitals = pen.measureText('H').actualBoundingBoxAscent;
    pen.fillText(mark.text, x + width / 2, y + (height + capitals) / 2, width);
    return;
  }
  pen.beginPath();
  pen.roundRect(x, y, width, height, mark.radius);
  pen.fill();
  if (mark.kind === 'box') return;

  pen.save();
  pen.clip();
  const picture = pictures.get(mark.photoId);
  if (picture) pen.drawImage(picture, ...sides(mark.picture));
  pen.fillStyle = colors.ink;
  for (const cover of mark.covers) pen.fillRect(...sides(cover));
  pen.restore();
}

function paint(canvas: HTMLCanvasElement, scene: Scene, pictures: Pictures, scale = 1): void {
  canvas.width = scene.width * scale;
  canvas.height = scene.height * scale;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw the image.');
  pen.scale(scale, scale);
  pen.textAlign = 'center';
  pen.imageSmoothingQuality = 'high';
  pen.fillStyle = colors.paper;
  pen.fillRect(0, 0, scene.width, scene.height);
  for (const mark of scene.marks) paintMark(pen, mark, pictures);
}

/** A font that fails to load has a fallback. The caller decides whether a missing photo matters. */
async function load(scene: Scene, uris: CombinedImageProps['uris'], pictures: Pictures) {
  const fonts = scene.marks
    .filter((mark) => mark.kind === 'text')
    .map(cssFont)
    // Safari opens its share sheet only right after a tap, so a capture must not wait needlessly.
    .filter((font) => !document.fonts.check(font))
    .map((font) => document.fonts.load(font));
  const photos = photoMarks(scene).map(async ({ photoId }) => {
    const src = uris[photoId];
    if (src === undefined || pictures.has(photoId)) return;
    const picture = Object.assign(new Image(), { src });
    await picture.decode();
    pictures.set(photoId, picture);
  });
  await Promise.allSettled([...fonts, ...photos]);
}

export function CombinedImage({ scene, uris, width, ref }: CombinedImageProps): ReactElement {
  const preview = useRef<HTMLCanvasElement>(null);
  const [pictures] = useState<Pictures>(() => new Map());

  useEffect(() => {
    // Left to shrink a full-size canvas, a browser makes the text ragged.
    const scale = (width * devicePixelRatio) / scene.width;
    let current = true;
    void load(scene, uris, pictures).then(
      () => current && preview.current && paint(preview.current, scene, pictures, scale),
    );
    return () => {
      current = false;
    };
  }, [scene, uris, pictures, width]);

  useImperativeHandle(ref, () => ({
    // Painted afresh, since the preview may still be a frame behind the newest cover.
    async capture() {
      await load(scene, uris, pictures);
      if (photoMarks(scene).some(({ photoId }) => !pictures.has(photoId))) {
        throw new Error('A photo could not be read.');
      }
      const canvas = document.createElement('canvas');
      paint(canvas, scene, pictures);
      return canvas.toDataURL('image/jpeg', PHOTO_QUALITY / 100);
    },
  }));

  return <canvas ref={preview} style={{ width, height: (width * scene.height) / scene.width }} />;
}
