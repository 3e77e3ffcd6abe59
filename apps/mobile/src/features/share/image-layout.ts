import type { CategoryKind, PhotoPhase, Size } from '@tidy/domain';
import type { Mark, PhotoMark, Rect, Scene } from '@/platform/images/combined-image-scene';
import { collage } from './collage';
import { heightOf, layOutColumn, MARGIN, textBlock } from './column';
import { coverOn, type Cover } from './covers';
import { emWidth, fitParagraph, type Paragraph } from './line-breaks';

export interface CoveredPhoto extends Size {
  readonly id: string;
  readonly phase: PhotoPhase;
  readonly covers: readonly Cover[];
}

export interface Composition {
  readonly shape: Shape;
  readonly photos: readonly CoveredPhoto[];
  readonly category: { readonly kind: CategoryKind; readonly name: string };
  readonly title: string;
  readonly text: string;
  readonly phaseNames: Readonly<Record<PhotoPhase, string>>;
  readonly signature: string;
}

// All in the image's own pixels. Apps that show stories lay their controls over both ends.
export const SHAPES = {
  square: { width: 1080, height: 1080, inset: 44, gap: 24, titleRoom: 110, textRoom: 232 },
  story: { width: 1080, height: 1920, inset: 170, gap: 36, titleRoom: 200, textRoom: 380 },
};
export type Shape = keyof typeof SHAPES;

const CORNER = 24;
const TYPE_SIZES = {
  square: { category: [27], title: [64, 54, 42], text: [42, 36, 31, 27, 25, 23], signature: [23] },
  story: { category: [32], title: [76, 64, 50], text: [52, 44, 38, 34, 31], signature: [27] },
} as const;
const LABEL = { fontSize: 26, height: 50, padding: 24, inset: 16 };

/** Fills the frame from the photo's middle. */
function photoMark(photo: CoveredPhoto, frame: Rect): PhotoMark {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const x = frame.x + (frame.width - width) / 2;
  const y = frame.y + (frame.height - height) / 2;
  const picture = { x, y, width, height };
  const covers = photo.covers.map((cover) => coverOn(picture, cover));
  return { kind: 'photo', photoId: photo.id, frame, radius: CORNER, picture, covers };
}

/** One whole photo at its own size, with its covers on. */
export function layOutCopy(photo: CoveredPhoto): Scene {
  const { width, height } = photo;
  const mark = { ...photoMark(photo, { x: 0, y: 0, width, height }), radius: 0 };
  return { width, height, marks: [mark] };
}

function labelMarks(text: string, phase: PhotoPhase, photo: Rect): Mark[] {
  const { fontSize, height, padding, inset } = LABEL;
  const wanted = Math.round(emWidth(text) * fontSize) + 2 * padding;
  const width = Math.min(wanted, photo.width - 2 * inset);
  const frame = { x: photo.x + inset, y: photo.y + inset, width, height };
  const after = phase === 'after';
  return [
    { kind: 'box', frame, radius: height / 2, color: after ? 'accent' : 'card' },
    { kind: 'text', frame, text, font: 'label', fontSize, color: after ? 'onAccent' : 'ink' },
  ];
}

/** The combined image: a centred column of category, title, photos, words and signature. */
export function layOutImage(composition: Composition): Scene {
  const { shape, photos, category, title, text, phaseNames, signature } = composition;
  const { inset, gap, titleRoom, textRoom, ...size } = SHAPES[shape];
  const sizes = TYPE_SIZES[shape];
  const width = size.width - 2 * MARGIN;
  const oneLine = (words: string, part: 'category' | 'signature'): Paragraph =>
    fitParagraph(words, { width, height: 2 * sizes[part][0] }, sizes[part]);

  const head = [
    textBlock(
      oneLine(category.name, 'category'),
      { font: 'label', color: category.kind },
      { width, above: 0 },
    ),
    textBlock(
      fitParagraph(title, { width, height: titleRoom }, sizes.title),
      { font: 'title', color: 'ink' },
      { width, above: 0 },
    ),
  ];
  const foot = [
    textBlock(
      fitParagraph(text, { width, height: textRoom }, sizes.text),
      { font: 'quote', color: 'ink' },
      { width, above: gap },
    ),
    textBlock(
      oneLine(signature, 'signature'),
      { font: 'title', color: 'soft' },
      { width, above: gap },
    ),
  ];

  const room = size.height - 2 * inset - heightOf([...head, ...foot]) - gap;
  const tiles = collage(photos, { width, height: room });
  const left = Math.round((size.width - tiles.width) / 2);
  const photoMarks = (top: number): Mark[] =>
    tiles.cells.flatMap(({ photo, frame: cell }) => {
      const frame = { ...cell, x: left + cell.x, y: top + cell.y };
      return [photoMark(photo, frame), ...labelMarks(phaseNames[photo.phase], photo.phase, frame)];
    });

  const blocks = [...head, { above: gap, height: tiles.height, marks: photoMarks }, ...foot];
  return layOutColumn(size, blocks);
}
