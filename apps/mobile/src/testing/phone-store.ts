import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { reloadSession } from '@/data/session/session-state';
import { disk } from './native/files';
import { dumpDatabases, loadDatabases } from './native/sqlite';
import { keychain, preferences } from './native/stores';

const FILE = 'phone-store.json.gz';

/** Saves all that the app has stored on the phone. */
export function savePhoneStore(folder: string): void {
  const store = {
    databases: dumpDatabases(),
    keychain: [...keychain],
    preferences: [...preferences],
    files: [...disk.files].map(([uri, bytes]) => [uri, [...bytes]]),
  };
  writeFileSync(join(folder, FILE), gzipSync(JSON.stringify(store)));
}

export function loadPhoneStore(folder: string): void {
  const store = JSON.parse(String(gunzipSync(readFileSync(join(folder, FILE)))));
  loadDatabases(store.databases);
  for (const [key, text] of store.keychain) keychain.set(key, text);
  for (const [key, text] of store.preferences) preferences.set(key, text);
  for (const [uri, bytes] of store.files) disk.files.set(uri, Uint8Array.from(bytes));
  reloadSession();
}
