import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { findProgram, foldersOnPath } from './find-program.ts';
import { freePort } from './free-port.ts';
import { cacheDir } from './project-paths.ts';

export interface ThrowAwayBucket {
  settings: Record<'S3_URL' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY', string>;
  /** Stops the server and deletes its data. */
  stop: () => Promise<void>;
}

export const cachedSeaweedDir = join(cacheDir, 'seaweedfs');

const host = '127.0.0.1';
const START_TRIES = 240;
const PAUSE_MS = 250;

export function findSeaweed(): string | undefined {
  return findProgram(['weed'], [...foldersOnPath(), join(cachedSeaweedDir, 'bin')]);
}

async function serverArguments(folder: string, s3Port: number): Promise<string[]> {
  const options = [
    `dir=${folder}`,
    // Without these it listens on the machine's outer address.
    `ip=${host}`,
    `ip.bind=${host}`,
    'master.telemetry=false',
    'master.volumeSizeLimitMB=64',
    'volume.max=32',
    'volume.minFreeSpace=0',
    's3',
    `s3.port=${s3Port}`,
    's3.port.iceberg=0',
    `s3.config=${join(folder, 's3.json')}`,
    ...['filer', 's3'].map((part) => `${part}.localSocket=${join(folder, `${part}.sock`)}`),
  ];
  for (const part of ['master', 'volume', 'filer'])
    options.push(`${part}.port=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3']) {
    options.push(`${part}.port.grpc=${await freePort()}`);
  }
  return ['server', ...options.map((option) => `-${option}`)];
}

/** Starts SeaweedFS on free loopback ports, with an empty bucket that only one key may use. */
export async function startSeaweed(): Promise<ThrowAwayBucket> {
  const weed = findSeaweed();
  if (!weed) throw new Error('SeaweedFS was not found. Install it and put `weed` on PATH.');
  // Imported late, since this file is loaded before anything is installed.
  const { S3mini } = await import('s3mini');

  const folder = await mkdtemp(join(tmpdir(), 'tidy-seaweed-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'tests', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const port = await freePort();
  const server = spawn(weed, await serverArguments(folder, port), {
    cwd: folder,
    env: {},
    stdio: 'ignore',
  });
  const exited = once(server, 'exit');
  async function stop(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const endpoint = `http://${host}:${port}/photos`;
  const bucket = new S3mini({
    endpoint,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  });
  const volumeCount = (): number => globSync('photos_*.dat', { cwd: folder }).length;
  for (let tries = 1; ; tries += 1) {
    try {
      if (!(await bucket.bucketExists())) await bucket.createBucket();
      // The bucket exists a little before there is a volume to write to.
      if (volumeCount() === 0) await bucket.putObject('ready', 'yes');
      // A new server pauses for 15 s before the other volumes, and writes meanwhile can stall.
      if (volumeCount() < 2) throw new Error('It is still warming up.');
      const settings = {
        S3_URL: endpoint,
        S3_ACCESS_KEY_ID: accessKey,
        S3_SECRET_ACCESS_KEY: secretKey,
      };
      return { settings, stop };
    } catch (cause) {
      if (tries === START_TRIES || server.exitCode !== null) {
        await stop();
        throw new Error('SeaweedFS did not start.', { cause });
      }
      await setTimeout(PAUSE_MS);
    }
  }
}
