import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const SOURCE = join(import.meta.dirname, '..');
const read = (path: string) => readFileSync(join(SOURCE, path), 'utf8');
const namesIn = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name);

it("lists every setting once in the operator's guide, and no other", () => {
  const source = globSync('**/*settings.ts', { cwd: SOURCE }).map(read);
  // A setting is a key of a schema, or a name in quotes.
  const declared = namesIn(source.join('\n'), /(?:^ +|')([A-Z][A-Z\d_]{3,})(?:\??'|:)/gm);
  const firstCells = read('../../../docs/operating.md')
    .replace(/^.*## Settings/s, '')
    .match(/^\|[^|]*/gm);
  const listed = namesIn(firstCells?.join('') ?? '', /`(\w+)`/g);

  expect(listed).toContain('PORT');
  expect(listed.toSorted()).toEqual([...new Set(declared)].toSorted());
});
