// Builds the installable web app into the folder given, or dist/.
import { execFileSync } from 'node:child_process';
import { cp, glob, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// The highest level takes twenty times as long and saves a few percent.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
    // The HEIC decoder outweighs the whole app, so only a browser that has needed it keeps it.
    globIgnores: ['**/heic-decoder*.js'],
    runtimeCaching: [
      {
        urlPattern: /\/heic-decoder[^/]*\.js$/,
        handler: 'CacheFirst',
        options: { cacheName: 'heic-decoder', expiration: { maxEntries: 1 } },
      },
    ],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    importScripts: ['/push-worker.js'],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|console|health|ready|config|\.well-known)(\/|\?|$)/],
    // A new version waits until a page calls it: open tabs may still need the old lazy chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await brotli(bytes, BROTLI));
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
}

const given = process.argv[2];
const outDir = given ? path.resolve(process.env.INIT_CWD ?? '.', given) : path.resolve('dist');

// Expo exports only into the project, and a failed build should leave the last good one in place.
await mkdir('.expo', { recursive: true });
const staging = await mkdtemp('.expo/web-');
try {
  execFileSync('expo', ['export', '--platform', 'web', '--output-dir', staging], {
    stdio: 'inherit',
  });
  await rm(path.join(staging, 'metadata.json'), { force: true });
  await addServiceWorker(staging);
  const texts = await Array.fromAsync(glob(`${staging}/**/*.{html,js,css,ttf,svg,webmanifest}`));
  await Promise.all(texts.map(precompress));
  await rm(path.join(outDir, '_expo'), { recursive: true, force: true });
  await cp(staging, outDir, { recursive: true });
} finally {
  await rm(staging, { recursive: true, force: true });
}
console.log(`Built the web app in ${outDir}`);
