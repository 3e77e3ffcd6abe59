// Builds the installable web app into the folder given, or dist/.
import path from 'node:path';
import { SERVER_PATHS } from '@tidy/domain';
import { announceCatalogs } from './web-catalogs.mts';
import { releaseWeb } from './web-release.mts';

const given = process.argv[2];
const outDir = given ? path.resolve(process.env.INIT_CWD ?? '.', given) : path.resolve('dist');

await releaseWeb({
  project: path.join(import.meta.dirname, '..'),
  outDir,
  amend: announceCatalogs,
  worker: {
    // The HEIC decoder outweighs the whole app, so only a browser that has needed it keeps it.
    globIgnores: ['**/heic-decoder*.js'],
    runtimeCaching: [
      {
        urlPattern: /\/heic-decoder[^/]*\.js$/,
        handler: 'CacheFirst',
        options: { cacheName: 'heic-decoder', expiration: { maxEntries: 1 } },
      },
    ],
    importScripts: ['/push-worker.js'],
    navigateFallbackDenylist: [new RegExp(`^/(${SERVER_PATHS.join('|')})([/?]|$)`)],
  },
});
console.log(`Built the web app in ${outDir}`);
