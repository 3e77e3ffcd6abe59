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
