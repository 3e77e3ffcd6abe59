import { type } from 'arktype';
import { StartupError } from '../config/startup-error.ts';
import { errorReason } from '../error-facts.ts';
import { checkedKey } from '../services/media/media-store.ts';
import { unpackEntries, type Bytes, type Entry } from './archive.ts';

const PRODUCT = 'home-tidying-organizer';

/** Raise it when the archive's layout changes. A change of tables is a migration, and needs none. */
export const BACKUP_FORMAT = 1;

const parseHeading = type('string.json.parse').to({ product: `'${PRODUCT}'`, format: 'number' });

const parseManifest = type('string.json.parse').to({
  createdAt: 'string.date.iso',
  migrations: 'string[]',
  /** How many parts follow. */
  parts: 'number.integer',
});

export type Manifest = typeof parseManifest.infer;

export type Part =
  | { kind: 'manifest'; manifest: Manifest }
  | { kind: 'rows'; table: string; nth: number; json: string }
  | { kind: 'file'; key: string; content: Buffer }
  /** The database names this file, and the archive does not hold it. */
  | { kind: 'missing'; key: string };

export type Progress = (done: number, total: number) => void;

export function entryOf(part: Part): Entry {
  if (part.kind === 'file') return { name: `media/${part.key}`, content: part.content };
  if (part.kind === 'missing') return { name: `missing/${part.key}`, content: Buffer.alloc(0) };
  if (part.kind === 'rows') {
    return { name: `tables/${part.table}/${part.nth}.json`, content: Buffer.from(part.json) };
  }
  const manifest = { product: PRODUCT, format: BACKUP_FORMAT, ...part.manifest };
  return { name: 'manifest.json', content: Buffer.from(JSON.stringify(manifest, null, 2)) };
}

function partOf({ name, content }: Entry): Part {
  const [, table, nth] = /^tables\/(\w+)\/(\d+)\.json$/.exec(name) ?? [];
  if (table) return { kind: 'rows', table, nth: Number(nth), json: content.toString() };
  const [, folder, key = ''] = /^(media|missing)\/(.+)$/.exec(name) ?? [];
  if (folder === 'media') return { kind: 'file', key: checkedKey(key), content };
  return { kind: 'missing', key: checkedKey(key) };
}

export function fromNewerRelease(name: string): StartupError {
  return new StartupError(`${name} was made by a newer release. Upgrade this server first.`);
}

function manifestOf({ content }: Entry, name: string): Manifest {
  const text = content.toString();
  if (parseHeading.assert(text).format > BACKUP_FORMAT) throw fromNewerRelease(name);
  return parseManifest.assert(text);
}

/** The manifest and then the other parts. `name` is what a refusal calls the archive. */
export async function* readParts(
  bytes: Bytes,
  name: string,
  progress: Progress,
): AsyncIterable<Part> {
  let manifest: Manifest | undefined;
  let done = 0;
  try {
    for await (const entry of unpackEntries(bytes)) {
      yield manifest
        ? partOf(entry)
        : { kind: 'manifest', manifest: (manifest = manifestOf(entry, name)) };
      progress(done++, manifest.parts);
    }
    if (done - 1 !== manifest?.parts) throw new Error('some parts are missing');
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      manifest
        ? `${name} is cut short or damaged (${errorReason(error)}).`
        : `${name} is not a backup of Home Tidying Organizer, or its start is damaged.`,
    );
  }
}

export interface Contents extends Manifest {
  files: number;
  missingFiles: number;
  /** The sync epoch, which names the database that it was made of. */
  epoch: string;
  accountIds: string[];
}

const parseRows = type('string.json.parse').to(type({ id: 'string', 'email?': 'string' }).array());

/** Unreadable JSON gives no rows. The checksum at the archive's end then refuses the archive. */
function rowsIn(json: string): typeof parseRows.infer {
  const rows = parseRows(json);
  return rows instanceof type.errors ? [] : rows;
}

/**
 * The ids of the open accounts. A closed account has its id in place of an address, and the user
 * that owns the library's pictures has no real address either.
 */
const accountIdsIn = (json: string): string[] =>
  rowsIn(json).flatMap(({ id, email }) => (email === id || email?.includes('@') ? id : []));

/** Reads an archive to its end, and rejects unless it is whole. */
export async function inspect(bytes: Bytes, name: string, progress: Progress): Promise<Contents> {
  const contents: Contents = {
    createdAt: '',
    migrations: [],
    parts: 0,
    files: 0,
    missingFiles: 0,
    epoch: '',
    accountIds: [],
  };
  for await (const part of readParts(bytes, name, progress)) {
    if (part.kind === 'manifest') Object.assign(contents, part.manifest);
    if (part.kind === 'file') contents.files += 1;
    if (part.kind === 'missing') contents.missingFiles += 1;
    if (part.kind !== 'rows') continue;
    if (part.table === 'users') contents.accountIds.push(...accountIdsIn(part.json));
    if (part.table === 'sync_epoch') contents.epoch = rowsIn(part.json)[0]?.id ?? '';
  }
  return contents;
}
