import type { CategoryKind } from '@tidy/domain';
import type { Mark, Scene, TextMark } from '@/platform/images/combined-image-scene';
import { layOutColumn, MARGIN, textBlock, type Block } from './column';
import { SHAPES, type Shape } from './image-layout';
import { fitParagraph } from './line-breaks';

export interface Summary {
  readonly period: string;
  readonly title: string;
  readonly categories: readonly { kind: CategoryKind; name: string; percent: number }[];
  readonly figures: readonly { value: string; label: string }[];
  readonly signature: string;
}

// In the image's own pixels.
const WIDTH = SHAPES.square.width - 2 * MARGIN;
const LOOKS = {
  square: { gap: 48, jar: 300, figuresAcross: 4, figureSize: 60 },
  story: { gap: 88, jar: 520, figuresAcross: 2, figureSize: 92 },
};
const JAR = { width: 132, radius: 28 };
const LABEL = { font: 'label', fontSize: 26, height: 52 } as const;
const GUTTER = 12;

type Look = Pick<TextMark, 'font' | 'fontSize' | 'color'> & { height: number };

/** A line in the `nth` of `of` equal columns. */
function cell(text: string, [nth, of]: [number, number], y: number, look: Look): TextMark {
  const { height, ...face } = look;
  const width = WIDTH / of;
  const frame = { x: MARGIN + nth * width + GUTTER, y, width: width - 2 * GUTTER, height };
  return { kind: 'text', text, frame, ...face };
}

/** A jar for each category, filled as far as it is done. */
function jarMarks(categories: Summary['categories'], top: number, height: number): Mark[] {
  const { width, radius } = JAR;
  return categories.flatMap(({ kind, name, percent }, nth): Mark[] => {
    const x = MARGIN + ((nth + 0.5) * WIDTH) / categories.length - width / 2;
    // Any lower, and the filling's corners would stick out of the jar's.
    const level = Math.max(2 * radius, Math.round((height * percent) / 100));
    const filling = { x, y: top + height - level, width, height: level };
    return [
      { kind: 'box', frame: { x, y: top, width, height }, radius, color: 'sunken' },
      ...(percent > 0 ? [{ kind: 'box', frame: filling, radius, color: kind } as const] : []),
      cell(name, [nth, categories.length], top + height + GUTTER, { ...LABEL, color: kind }),
    ];
  });
}

function figureRows(figures: Summary['figures'], shape: Shape): Block[] {
  const { gap, figuresAcross, figureSize: fontSize } = LOOKS[shape];
  const height = Math.round(fontSize * 1.3);
  return Array.from({ length: Math.ceil(figures.length / figuresAcross) }, (_, row) => {
    const own = figures.slice(row * figuresAcross, (row + 1) * figuresAcross);
    const marks = (y: number): Mark[] =>
      own.flatMap(({ value, label }, nth) => [
        cell(value, [nth, own.length], y, { font: 'title', fontSize, height, color: 'ink' }),
        cell(label, [nth, own.length], y + height, { ...LABEL, color: 'soft' }),
      ]);
    return { above: row === 0 ? gap : gap / 2, height: height + LABEL.height, marks };
  });
}

/** A journey in figures. It holds no photo, so nothing in it needs covering. */
export function layOutSummary(summary: Summary, shape: Shape): Scene {
  const { width, height } = SHAPES[shape];
  const { gap, jar } = LOOKS[shape];
  const line = (text: string, fontSize: number, look: Pick<Look, 'font' | 'color'>, above = 0) =>
    textBlock(
      fitParagraph(text, { width: WIDTH, height: 2 * fontSize }, [fontSize, 0.7 * fontSize]),
      look,
      { width: WIDTH, above },
    );
  return layOutColumn({ width, height }, [
    line(summary.period, 30, { font: 'label', color: 'accent' }),
    line(summary.title, 80, { font: 'title', color: 'ink' }),
    {
      above: gap,
      height: jar + GUTTER + LABEL.height,
      marks: (y) => jarMarks(summary.categories, y, jar),
    },
    ...figureRows(summary.figures, shape),
    line(summary.signature, 27, { font: 'title', color: 'soft' }, gap),
  ]);
}
