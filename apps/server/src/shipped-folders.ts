import { resolve } from 'node:path';

// The bundle puts all of the server's code in `dist/server/src`, beside copies of these folders. So
// these paths hold for both the source and the bundle, as long as this file is directly in `src`.
const apps = resolve(import.meta.dirname, '../..');

export const WEB_APP_FOLDER = resolve(apps, 'mobile/dist');
export const CONSOLE_FOLDER = resolve(apps, 'console/dist');

/** The server reads the app's own catalogs, so that the default checklist is translated once. */
export const CATALOGS_FOLDER = resolve(apps, 'mobile/src/locales');
