import { readFileSync, renameSync, rmSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { temporaryTree } from '../testing/temporary-tree.ts';
import { buildIfStale, type Build } from './builds.ts';

beforeEach(() => void vi.spyOn(console, 'log').mockReturnValue());
afterEach(() => void vi.unstubAllEnvs());

async function builtProject() {
  const { root, write } = temporaryTree({ 'src/a.ts': 'one', log: '' });
  const script = 'cd "$0" && printf x >> log && test ! -e broken && mkdir -p out && cp src/* out';
  const build: Build = {
    name: 'the sample',
    command: ['sh', '-c', script, root],
    inputs: ['src/**'],
    settings: ['SAMPLE_SETTING'],
    output: 'out',
  };
  const path = (name: string) => join(root, name);
  async function rebuilds() {
    write('log', '');
    await buildIfStale(root, build);
    return readFileSync(path('log'), 'utf8') === 'x';
  }
  await rebuilds();
  return { path, write, rebuilds };
}

type Change = (project: Awaited<ReturnType<typeof builtProject>>) => unknown;

test.for<[string, Change]>([
  ['a source is edited', ({ write }) => write('src/a.ts', 'two')],
  ['a source is added', ({ write }) => write('src/b.ts', '')],
  ['a source is renamed', ({ path }) => renameSync(path('src/a.ts'), path('src/b.ts'))],
  ['a setting changes', () => vi.stubEnv('SAMPLE_SETTING', 'other')],
  ['the output is deleted', ({ path }) => rmSync(path('out'), { recursive: true })],
  ['the output is overwritten', ({ write }) => write('out/a.ts', 'by hand')],
])('it builds once more when %s', async ([, change]) => {
  const project = await builtProject();
  change(project);
  expect(await project.rebuilds()).toBe(true);
  expect(await project.rebuilds()).toBe(false);
});

test.for<[string, Change]>([
  ['a source is only touched', ({ path }) => utimesSync(path('src/a.ts'), 1, 1)],
  ['a test is added', ({ write }) => write('src/a.test.ts', '')],
])('it does not build when %s', async ([, change]) => {
  const project = await builtProject();
  change(project);
  expect(await project.rebuilds()).toBe(false);
});

test('a failed build is tried again', async () => {
  const { path, write, rebuilds } = await builtProject();
  write('src/a.ts', 'two');
  write('broken', '');
  await expect(rebuilds()).rejects.toThrow('exit code 1');
  rmSync(path('broken'));
  expect(await rebuilds()).toBe(true);
});
