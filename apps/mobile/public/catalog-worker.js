// Keeps the catalogs that this browser has used, and no others, through each new version.
// The build names them in catalog-urls.js.

const CATALOG_CACHE = 'catalogs';
const languageOf = (url) => /(\w+)-\w+\.js$/.exec(url)?.[1];

async function keptCatalogs() {
  const cache = await caches.open(CATALOG_CACHE);
  const paths = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  return { cache, paths };
}

async function fetchSuccessors() {
  const { cache, paths } = await keptCatalogs();
  const successors = new Set(paths.map((path) => self.CATALOG_URLS[languageOf(path)]));
  await cache.addAll([...successors].filter((path) => path && !paths.includes(path)));
}

async function dropOutdated() {
  const { cache, paths } = await keptCatalogs();
  const outdated = paths.filter((path) => self.CATALOG_URLS[languageOf(path)] !== path);
  await Promise.all(outdated.map((path) => cache.delete(path)));
}

self.addEventListener('install', (event) => event.waitUntil(fetchSuccessors()));
self.addEventListener('activate', (event) => event.waitUntil(dropOutdated()));
