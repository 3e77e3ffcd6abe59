import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { projectRoot } from '../project-paths.ts';
import { temporaryTree } from '../testing/temporary-tree.ts';

const offenders = {
  'import.ts': `import 'expo-router/_ctx';`,
  'export.ts': `export * from '@lingui/core/dist/index.mjs';`,
  'lazy.ts': `void import('typeorm/driver/Query');`,
  'require.js': `require('react-native-web/dist/exports/Button');`,
  'relative.ts': `import '../node_modules/koa/lib/context.js';`,
  'mock.test.ts': `jest.mock('react-native/Libraries/AppState/AppState');`,
  'metro.config.js': `exports.resolveRequest = () => ({ type: 'empty' });`,
  'scripts/bundle.ts': `export const options = { alias: { uuid: './small.ts' } };`,
};

const sound = {
  'app.ts': `import 'koa'; import '@lingui/core'; import 'zustand/shallow'; import 'node:fs/promises';
    import '@tidy/domain/bags'; import '@/ui/form'; import './a/b'; export const state = { type: 'empty' };`,
  'app.test.ts': `jest.mock('expo-haptics');`,
};

test("the project's lint refuses each way into a library's private files, and nothing else", () => {
  const { stdout } = spawnSync(
    join(projectRoot, 'node_modules/.bin/oxlint'),
    ['--config', join(projectRoot, '.oxlintrc.json'), '--format', 'json'],
    { cwd: temporaryTree({ ...offenders, ...sound }).root, encoding: 'utf8' },
  );
  const refused = JSON.parse(stdout)
    .diagnostics.filter(({ code }) => code === 'tidy(no-private-files)')
    .map(({ filename }) => filename);

  expect(new Set(refused)).toEqual(new Set(Object.keys(offenders)));
});
