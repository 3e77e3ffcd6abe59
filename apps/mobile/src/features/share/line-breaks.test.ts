import { fitParagraph } from './line-breaks';

const linesOf = (text, ems) => fitParagraph(text, { width: ems * 10, height: 1000 }, [10]).lines;

it.each([5, 6, 7, 8, 9, 10, 11, 12])(
  'keeps Japanese punctuation with its words at %i ems',
  (ems) => {
    const text = 'やっと片づけました。「ありがとう」と言って、シャツを手放しました。';
    const lines = linesOf(text, ems);
    expect(lines.join('')).toBe(text);
    expect(lines.filter((line) => /^[、。」っャ]|「$/.test(line))).toEqual([]);
  },
);

it('leaves no scrap of a Japanese sentence alone on the last line', () => {
  expect(linesOf('玄関がすっきりしました。', 11)).toEqual(['玄関がすっき', 'りしました。']);
});

it('keeps the lines that were typed, with one blank line at most between two', () => {
  expect(linesOf('\nKept: 12\r\nLet go: 30\n\n \n\nDone\n', 40)).toEqual([
    'Kept: 12',
    'Let go: 30',
    '',
    'Done',
  ]);
  expect(linesOf(' \n', 40)).toEqual([]);
});

it('gives up blank lines, and then line breaks, before it cuts a word', () => {
  const inThreeLines = (text) => fitParagraph(text, { width: 400, height: 40 }, [10]).lines;
  expect(inThreeLines('a\n\nb\n\nc')).toEqual(['a', 'b', 'c']);
  expect(inThreeLines('a\nb\nc\nd')).toEqual(['a b c d']);
});
