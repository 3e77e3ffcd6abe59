// The benchmark's bare app is released through this too, so that both are stored and sent alike.
import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW, type GenerateSWOptions } from 'workbox-build';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

interface WebRelease {
  readonly project: string;
  readonly outDir: string;
  /** Changes the exported files before the service worker lists them. */
  readonly amend?: (folder: string) => Promise<void>;
  readonly worker?: Partial<GenerateSWOptions>;
}

async function addServiceWorker(folder: string, options: WebRelease['worker']): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    // A new version waits until a page calls it: open tabs may still need the old lazy chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    ...options,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // The highest level saves 8% and takes twenty times as long, so only the first load gets it.
  const quality = path.basename(file).startsWith('entry-') ? 11 : 9;
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await brotli(bytes, { params }));
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
}

/** Exports an Expo project for the web, with a service worker and compressed copies of its files. */
export async function releaseWeb({ project, outDir, amend, worker }: WebRelease): Promise<void> {
  // Expo exports only into the project, and a failed build should leave the last good one in place.
  await mkdir(path.join(project, '.expo'), { recursive: true });
  const staging = await mkdtemp(path.join(project, '.expo/web-'));
  try {
    execFileSync('expo', ['export', '--platform', 'web', '--output-dir', staging], {
      cwd: project,
      stdio: 'inherit',
    });
    await rm(path.join(staging, 'metadata.json'), { force: true });
    await amend?.(staging);
    await addServiceWorker(staging, worker);
    const texts = globSync(`${staging}/**/*.{html,js,css,ttf,svg,webmanifest}`);
    await Promise.all(texts.map(precompress));
    await rm(path.join(outDir, '_expo'), { recursive: true, force: true });
    await cp(staging, outDir, { recursive: true });
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
