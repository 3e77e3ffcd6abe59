import { execFileSync } from 'node:child_process';
import { build } from 'esbuild';
import { expect, it } from 'vitest';
import { temporaryTree } from '../testing/temporary-tree.ts';
import { lazyImportsKeepNames } from './lazy-imports.ts';

it('gives lazy imports what Node gives them, in our own code and in a dependency', async () => {
  const { root } = temporaryTree({
    'node_modules/agent/index.js': `
      console.log('loaded');
      Object.defineProperty(exports, '__esModule', { value: true });
      exports.Agent = 'an agent';
      exports.delete = 'a reserved word';`,
    'node_modules/client/index.js': `exports.agent = async () => (await import('agent')).Agent;`,
    'node_modules/modern/package.json': '{ "type": "module", "main": "index.js" }',
    'node_modules/modern/index.js': `export default 'its own default';`,
    'main.mjs': `
      import client from 'client';
      console.log('started');
      console.log(await client.agent());
      const agent = await import('agent');
      console.log(agent.delete);
      console.log(agent.default.Agent);
      console.log((await import('modern')).default);
      console.log((await import('node:path')).sep);`,
  });
  await build({
    absWorkingDir: root,
    entryPoints: ['main.mjs'],
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    plugins: [lazyImportsKeepNames],
  });
  const outputOf = (file) => String(execFileSync(process.execPath, [file], { cwd: root }));

  const expected = 'started\nloaded\nan agent\na reserved word\nan agent\nits own default\n/\n';
  expect([outputOf('main.mjs'), outputOf('dist/main.mjs')]).toEqual([expected, expected]);
});
