import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Journey } from '@tidy/domain';
import { openJourneys } from '@/data/journeys/journeys';
import { currentSession, reloadSession } from '@/data/session/session-state';
import { Directory, disk } from './native/files';
import { dumpDatabases, loadDatabases } from './native/sqlite';
import { keychain, preferences } from './native/stores';

const FILE = 'phone-store.json.gz';

/** Each journey on the phone, read as after a restart. */
export function heldJourneys(): Promise<Journey[]> {
  const connections = openJourneys(currentSession()).held();
  return Promise.all(connections.map(async ({ load }) => (await load()).snapshot().journey));
}

/** Saves all that the app has stored on the phone, and the journeys that it made of that. */
export async function savePhoneStore(folder: string): Promise<void> {
  const store = {
    journeys: await heldJourneys(),
    databases: dumpDatabases(),
    keychain: [...keychain],
    preferences: [...preferences],
    files: [...disk.files].map(([uri, bytes]) => [uri, [...bytes]]),
  };
  writeFileSync(join(folder, FILE), gzipSync(JSON.stringify(store)));
}

/** Gives the journeys as they were saved, which the first release's sample lacks. */
export function loadPhoneStore(folder: string): Journey[] | undefined {
  const store = JSON.parse(String(gunzipSync(readFileSync(join(folder, FILE)))));
  loadDatabases(store.databases);
  for (const [key, text] of store.keychain) keychain.set(key, text);
  preferences.clear();
  for (const [key, text] of store.preferences) preferences.set(key, text);
  for (const [uri, bytes] of store.files) {
    new Directory(uri.slice(0, uri.lastIndexOf('/'))).create();
    disk.files.set(uri, Uint8Array.from(bytes));
  }
  reloadSession();
  return store.journeys;
}
