// Makes a new folder of samples/ with the release that is checked out. It needs the built web app.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { projectRoot } from '../../../scripts/project-paths.ts';
import { ownServer } from '../own-server.ts';
import { browserWithUnsentWork } from './browser.ts';
import { packedDatabase } from './packed-database.ts';
import { exportOf, fillServer } from './server.ts';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the samples after the release, such as 0.2.0.');
const destination = join(projectRoot, 'samples', name);
if (existsSync(destination)) throw new Error(`samples/${name} exists, and a sample never changes.`);

// Gathered apart, so that a failure leaves no half of a folder for the tests to find.
await using site = await ownServer();
const folder = join(site.folder, 'samples');
await mkdir(folder);
const save = (file: string, content: string | Buffer) => writeFile(join(folder, file), content);

const server = await site.start();
const { ada, bo, links } = await fillServer(server);
await save('links.json', `${JSON.stringify(links, null, 2)}\n`);
await save('export.zip', await exportOf(ada));
const browser = await browserWithUnsentWork(server, ada, bo);
await save('web-store.json.gz', gzipSync(JSON.stringify(browser)));
await server.stop();
await site.command('backup', join(folder, 'backup.tar.gz'));
await save('database.tar.br', await packedDatabase(server.dataDir));

execFileSync('npx', ['jest', '--selectProjects', 'iOS', '--testMatch', '**/make-phone-sample.ts'], {
  cwd: join(projectRoot, 'apps/mobile'),
  env: { ...process.env, SAMPLES: folder },
  stdio: 'inherit',
});
await cp(folder, destination, { recursive: true });
