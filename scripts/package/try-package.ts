import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import manifest from '../../package.json' with { type: 'json' };
import { createMember, upload } from '../harness/member.ts';
import { startInstalledServer, type RunningServer } from '../harness/running-server.ts';
import { announce } from '../progress.ts';
import { projectRoot } from '../project-paths.ts';

const execute = promisify(execFile);

/** Lays the tarball out as npm would, with only the dependencies that it declares in reach. */
async function install(folder: string): Promise<string> {
  const pack = ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder];
  const { stdout: tarball } = await execute('npm', pack, { cwd: projectRoot });
  await execute('tar', ['-xzf', tarball.trim()], { cwd: folder });
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(projectRoot, 'node_modules', name), link);
  }
  return join(folder, 'package');
}

/** A library that does not survive bundling would otherwise fail only on its first use. */
async function loadEveryPart(folder: string): Promise<void> {
  const parts = (await readdir(folder)).filter((name) => /-\w+\.js$/.test(name));
  const imports = parts.map((name) => `await import('./${name}');`).join('');
  await execute(process.execPath, ['--input-type=module', '--eval', imports], { cwd: folder });
}

async function visitAsMember(server: RunningServer): Promise<void> {
  for (const path of ['/', '/console/', '/api/docs']) {
    const reply = await fetch(server.url + path);
    assert.equal(reply.status, 200, `${path} is not served.`);
    assert.match(await reply.text(), /<html/);
  }
  const member = await createMember(server);
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  await upload(member, { id: randomUUID(), purpose: 'avatar' }, await picture.png().toBuffer());
  const download = await fetch((await member.api('POST /api/me/export')).url);
  assert.match(await download.text(), /^PK.*checklist\.csv/s);
}

/** Packs what `bundleCommand` made, and runs the command far from the source and its tools. */
export async function tryPackage(): Promise<void> {
  announce('Trying the packed command');
  const folder = await mkdtemp(join(tmpdir(), 'tidy-package-'));
  try {
    const installed = await install(folder);
    const bin = join(installed, manifest.bin['home-tidying-organizer']);
    const command = async (args: string[], DATA_DIR = 'data'): Promise<string> => {
      const env = { PATH: process.env.PATH, DATA_DIR };
      return (await execute(bin, args, { cwd: folder, env })).stdout;
    };
    assert.equal(await command(['--version']), `${manifest.version}\n`);
    await loadEveryPart(join(installed, 'dist/server/src'));

    const server = await startInstalledServer(bin, folder);
    try {
      await visitAsMember(server);
      assert.match(await command(['check'], server.dataDir), /^ok +settings/);
      await command(['backup', 'tidy.tar.gz'], server.dataDir);
    } finally {
      await server.stop();
    }
    await command(['restore', 'tidy.tar.gz', '--yes']);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
