import { splitCharacters } from '@tidy/domain';

// A phone cannot measure text before it draws it, so widths are estimated, in ems, and a little
// generously. That also makes the lines the same on every device.
const WIDTHS: [RegExp, number][] = [
  [/^[ .,:;'’!|iljI]/, 0.28],
  [/^[ftr()-]/, 0.39],
  [/^[mw]/, 0.8],
  [/^[MW@%—…]/, 1],
  [/^[A-Z&]/, 0.72],
  [/^[ -~]/, 0.53],
  [/^[ -῿‘-„]/, 0.62],
  [/^[⺀-퟿＀-￯]/, 1.02],
];
const WIDEST = 1.3;

export function emWidth(text: string): number {
  return splitCharacters(text)
    .map((character) => WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST)
    .reduce((sum, width) => sum + width, 0);
}

const STARTS_NO_LINE = /^[、。，．・：；？！）」』】ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const ENDS_NO_LINE = /[（「『【]$/;
const MOST_HELD_TOGETHER = 4;

/** Japanese breaks between any two characters, except around its punctuation and small kana. */
function piecesOf(word: string): string[] {
  const pieces: string[] = [];
  for (const character of splitCharacters(word)) {
    const last = pieces.at(-1);
    const held =
      last !== undefined &&
      last.length < MOST_HELD_TOGETHER &&
      (STARTS_NO_LINE.test(character) || ENDS_NO_LINE.test(last));
    pieces.push(held ? `${pieces.pop()}${character}` : character);
  }
  return pieces;
}

/** Breaks between words, and inside only those that are longer than a line. */
function wrap(text: string, ems: number): string[] {
  const lines: string[] = [];
  let room = 0;
  for (const word of text.split(/\s+/).filter((each) => each !== '')) {
    const pieces = emWidth(word) > ems ? piecesOf(word) : [word];
    for (const [index, piece] of pieces.entries()) {
      const joined = index === 0 ? ` ${piece}` : piece;
      const fits = emWidth(joined) <= room;
      lines.push(fits ? `${lines.pop()}${joined}` : piece);
      room = fits ? room - emWidth(joined) : ems - emWidth(piece);
    }
  }
  return lines;
}

/** Each typed line begins a new one, and a blank line stays blank. */
function breakLines(typed: readonly string[], ems: number): string[] {
  return typed.flatMap((line) => (line === '' ? [''] : wrap(line, ems)));
}

/** As typed, then without blank lines, then run together: the words matter more than their layout. */
function settingsOf(text: string): string[][] {
  const lines = text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.trim());
  const written = lines.filter((line) => line !== '');
  return [lines.filter((line, nth) => line !== '' || lines[nth - 1]), written, [written.join(' ')]];
}

export interface Paragraph {
  readonly lines: readonly string[];
  readonly fontSize: number;
  readonly lineHeight: number;
}

const LEADING = 1.3;
const NARROWINGS = [0.6, 0.7, 0.8, 0.9];

/** The narrowest setting with no more lines leaves no word alone on the last one. */
function evenLines(typed: readonly string[], ems: number): string[] {
  return typed.flatMap((line) => {
    const lines = breakLines([line], ems);
    const isUnspaced = !/\s/.test(line);
    const even = NARROWINGS.map((share) => wrap(line, ems * share)).find(
      (each) => each.length === lines.length && (isUnspaced || each.join(' ') === lines.join(' ')),
    );
    return even ?? lines;
  });
}

/** Sets text in the largest of the sizes that fits. What even the last cannot hold ends in "…". */
export function fitParagraph(
  text: string,
  room: { width: number; height: number },
  sizes: readonly [number, ...number[]],
): Paragraph {
  function measure(fontSize: number) {
    const lineHeight = Math.round(fontSize * LEADING);
    return {
      fontSize,
      lineHeight,
      ems: room.width / fontSize,
      most: Math.floor(room.height / lineHeight),
    };
  }

  for (const typed of settingsOf(text)) {
    for (const { ems, most, ...type } of sizes.map(measure)) {
      if (breakLines(typed, ems).length <= most) return { lines: evenLines(typed, ems), ...type };
    }
  }
  const { ems, most, ...type } = measure(Math.min(...sizes));
  const lines = wrap(text, ems);
  const [last = ''] = wrap(lines[most - 1] ?? '', ems - emWidth('…'));
  return { lines: [...lines.slice(0, most - 1), `${last}…`], ...type };
}
