import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_NESTING } from './bounded-lexer.ts';
import { parseMarkdown } from './index.ts';

const text = (value) => ({ type: 'text', text: value });
const paragraph = (...children) => ({ type: 'paragraph', children });
const inside = (node) => node.children ?? node.blocks ?? node.items?.flat() ?? [];
const everyNode = (nodes) => nodes.flatMap((node) => [node, ...everyNode(inside(node))]);
const depthOf = (nodes) => Math.max(0, ...nodes.map((node) => 1 + depthOf(inside(node))));
const wordsOf = (source) =>
  everyNode(parseMarkdown(source))
    .map((node) => node.text ?? '')
    .join('');
const linksOf = (source) => everyNode(parseMarkdown(source)).flatMap((node) => node.href ?? []);

it('reads headings, emphasis, lists, quotes and rules', () => {
  expect(parseMarkdown('# A\n\n#### B\n\n**c** *d*\ne\n\n3. f\n\n> g\n\n---\n\n- `h`')).toEqual([
    { type: 'heading', level: 2, children: [text('A')] },
    { type: 'heading', level: 3, children: [text('B')] },
    paragraph(
      { type: 'strong', children: [text('c')] },
      text(' '),
      { type: 'emphasis', children: [text('d')] },
      text('\n'),
      text('e'),
    ),
    { type: 'list', start: 3, items: [[paragraph(text('f'))]] },
    { type: 'quote', blocks: [paragraph(text('g'))] },
    { type: 'rule' },
    { type: 'list', start: null, items: [[paragraph({ type: 'code', text: 'h' })]] },
  ]);
});

it.each([
  '<script>alert(1)</script>',
  'a <img src=x onerror=alert(1)> b',
  '<!-- note -->',
  '1 < 2 & 3',
])('keeps %s as text', (source) => {
  expect(wordsOf(source)).toBe(source);
});

it('decodes entities once, and not in code', () => {
  expect(wordsOf('caf&eacute; &#8212; &amp;lt; &#38;lt; `&amp;` \\*')).toBe(
    'café — &lt; &lt; &amp; *',
  );
});

it.each(['https://example.com/a?b=c', 'mailto:a@example.com', '/checklists/books', '/'])(
  'links to %s',
  (href) => {
    expect(linksOf(`[go](${href})`)).toEqual([href]);
  },
);

it.each([
  'javascript:alert(1)',
  'jav&#97;script:alert(1)',
  'data:text/html,a',
  'http://example.com',
  '//example.com',
  '/\\example.com',
  'https://bank.example@example.com',
  '/api/me',
  '/ready',
  '/sign-in/link',
  '/a/../api',
])('keeps only the words of a link to %s', (href) => {
  expect(parseMarkdown(`[go](${href})`)).toEqual([paragraph(text('go'))]);
});

it('shows the description of an image and never its address', () => {
  expect(parseMarkdown('![A shelf](https://example.com/a.png)')).toEqual([
    paragraph(text('A shelf')),
  ]);
});

it.each(['>', '- ', '*', '[', '*a _'])('bounds the nesting of 5,000 times "%s"', (mark) => {
  const source = `${mark.repeat(5000)}end`;
  expect(depthOf(parseMarkdown(source))).toBeLessThanOrEqual(2 * MAX_NESTING + 2);
  expect(wordsOf(source)).toContain('end');
});

it('leaves text that is longer than any article unparsed', () => {
  const source = '# a\n'.repeat(20_000);
  expect(parseMarkdown(source)).toEqual([paragraph(text(source))]);
});

it('gives only allowed links, whatever is written', async () => {
  const pieces = [
    '[',
    '](',
    ')',
    '<',
    '>',
    '*',
    '\n',
    ' ',
    '- ',
    'javascript:',
    'https://a.b',
    '/',
    'a',
    '&#58;',
  ];
  const sources = fc
    .array(fc.constantFrom(...pieces), { maxLength: 30 })
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.property(sources, (source) =>
      linksOf(source).every((href) => /^(https:\/\/|\/(?!\/))/.test(href)),
    ),
    { seed: 4, numRuns: 500 },
  );
});
