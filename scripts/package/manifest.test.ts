import { execFileSync, spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import server from '../../apps/server/package.json' with { type: 'json' };
import manifest from '../../package.json' with { type: 'json' };
import { projectRoot } from '../project-paths.ts';

it('installs the same releases that the server is tested with', () => {
  expect(server.dependencies).toMatchObject(manifest.dependencies);
});

it('builds nothing after an install in a checkout', () => {
  const env = { PATH: process.env.PATH };
  const ran = spawnSync('sh', ['-c', manifest.scripts.prepare], { cwd: projectRoot, env });
  expect([ran.status, ran.output.join('')]).toEqual([0, '']);
});

it.each(['20.20.2', '22.17.1', '23.11.0'])('says what to install on Node %s', (value) => {
  const pretend = `Object.defineProperty(process.versions, 'node', { value: '${value}' })`;
  const args = ['--import', `data:text/javascript,${pretend}`, ...Object.values(manifest.bin)];
  expect(() => execFileSync(process.execPath, args, { cwd: projectRoot, stdio: 'pipe' })).toThrow(
    `and this is Node ${value}. Install Node 24`,
  );
});
