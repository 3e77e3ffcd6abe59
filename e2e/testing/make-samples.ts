// Makes a new folder of samples/ with the release that is checked out. It needs the built web app.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { itemsOf, tickItem, writeNotes } from '@tidy/domain';
import { launchOptions, PHONE, signIn, untilInstalled } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { projectRoot } from '../../scripts/project-paths.ts';
import { ownServer } from './own-server.ts';
import { aPhoto, choosePhotos, firstItem, uploadPhoto } from './photos.ts';
import { button, field } from './screens.ts';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the samples after the release, such as 0.2.0.');
const samples = join(projectRoot, 'samples', name);
await mkdir(samples);

async function fillServer(server) {
  const ada = await createMember(server, { email: 'ada@example.com' });
  const bo = await createMember(server, { email: 'bo@example.com', displayName: 'Bo' });
  const [first, second] = itemsOf(await ada.category('clothing'));
  if (!first || !second) throw new Error('The default checklist has too little clothing.');
  await ada.edit([...tickItem(second, new Date()), ...writeNotes(second, 'Two bags 🧦')]);
  await uploadPhoto(ada, first.id, 'before');

  for (const { api } of [ada, bo]) await api('PATCH /api/me', { body: { rulesAccepted: true } });
  const params = { id: randomUUID() };
  await ada.api('POST /api/posts', { body: { ...params, type: 'progress', text: 'One drawer' } });
  const body = { id: randomUUID(), text: 'Well done' };
  await bo.api('POST /api/posts/:id/comments', { params, body });
  await bo.api('PUT /api/users/:id/follow', { params: { id: ada.id } });
  return ada;
}

async function browserWithUnsentWork(server, member) {
  await using browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: PHONE });
  await signIn(page, server, member.email);
  await untilInstalled(page);
  await page.context().setOffline(true);
  await page.goto(`${server.url}/items/${(await firstItem(member)).id}`);
  await field(page, 'Notes').fill('Written offline');
  await choosePhotos(page, 'after', await aPhoto());
  await button(page, 'After photo 1, Pending').waitFor();
  return await page.context().storageState({ indexedDB: true });
}

const LOG_PAGE = 8192;
const CHECKPOINT_IN_CONTROL_FILE = 32;

/** The real folder, less what a start never reads: the templates, and the log before its checkpoint. */
async function packed(dataDir: string) {
  const control = await readFile(join(dataDir, 'database/global/pg_control'));
  const checkpoint = control.readUInt32LE(CHECKPOINT_IN_CONTROL_FILE);
  const logPath = join(dataDir, 'database/pg_wal/000000010000000000000001');
  const log = await readFile(logPath);
  await writeFile(
    logPath,
    log.fill(0, LOG_PAGE, checkpoint - log.length - (checkpoint % LOG_PAGE)),
  );

  const unread = ['base/1', 'base/4', 'pg_internal.init'].map((path) => `--exclude=${path}`);
  const tar = execFileSync('tar', ['-cf', '-', ...unread, '-C', dataDir, 'database'], {
    maxBuffer: 2 ** 28,
  });
  return brotliCompressSync(tar, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } });
}

await using site = await ownServer();
const server = await site.start();
const browser = await browserWithUnsentWork(server, await fillServer(server));
await writeFile(join(samples, 'web-store.json.gz'), gzipSync(JSON.stringify(browser)));
await server.stop();
await site.command('backup', join(samples, 'backup.tar.gz'));
await writeFile(join(samples, 'database.tar.br'), await packed(server.dataDir));

execFileSync('npx', ['jest', '--selectProjects', 'iOS', '--testMatch', '**/make-phone-sample.ts'], {
  cwd: join(projectRoot, 'apps/mobile'),
  env: { ...process.env, SAMPLES: samples },
  stdio: 'inherit',
});
