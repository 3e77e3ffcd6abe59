import type { Size } from '@tidy/domain';
import type { Mark, Scene, TextMark } from '@/platform/images/combined-image-scene';
import type { Paragraph } from './line-breaks';

export const MARGIN = 56;

/** Something in the image's one column, with the space above it. */
export interface Block {
  readonly above: number;
  readonly height: number;
  readonly marks: (y: number) => Mark[];
}

export function textBlock(
  { lines, fontSize, lineHeight }: Paragraph,
  look: Pick<TextMark, 'font' | 'color'>,
  { width, above }: { width: number; above: number },
): Block {
  const marks = (top: number): Mark[] =>
    lines.map((text, index) => {
      const frame = { x: MARGIN, y: top + index * lineHeight, width, height: lineHeight };
      return { kind: 'text', frame, text, fontSize, ...look };
    });
  return { above: lines.length > 0 ? above : 0, height: lines.length * lineHeight, marks };
}

export const heightOf = (blocks: readonly Block[]): number =>
  blocks.reduce((sum, { above, height }) => sum + above + height, 0);

/** The blocks one beneath the other, in the middle of the image. */
export function layOutColumn(size: Size, blocks: readonly Block[]): Scene {
  const top = Math.round((size.height - heightOf(blocks)) / 2);
  const marks = blocks.flatMap((block, index) =>
    block.marks(top + heightOf(blocks.slice(0, index)) + block.above),
  );
  return { ...size, marks };
}
