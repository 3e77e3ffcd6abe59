/** Where a browser keeps the language chosen in Settings. */
export const LANGUAGE_KEY = 'language';

/**
 * Runs in the web app's page, so that the reader's catalog travels beside the app's code and not
 * after it. The build writes it into the page, and the server's security policy allows its hash.
 */
export const CATALOG_PRELOAD = `{
const urls = JSON.parse(document.currentScript.dataset.catalogs);
const tags = [localStorage.getItem('${LANGUAGE_KEY}') ?? '', ...navigator.languages, 'en'];
const href = tags.map((tag) => urls[tag.split('-')[0]]).find(Boolean);
document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}`;
