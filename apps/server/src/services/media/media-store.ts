import type { Readable } from 'node:stream';

export interface StoredFile {
  stream: Readable;
  bytes: number;
}

/** Keeps files under keys such as `u/<userId>/items/<itemId>/<photoId>.jpg`. */
export interface MediaStore {
  /** Readers see the whole file or none of it, and once this resolves it survives a crash. */
  put(key: string, content: Uint8Array): Promise<void>;
  open(key: string): Promise<StoredFile | null>;
  /** Does nothing when there is no such file. */
  remove(key: string): Promise<void>;
  /** Removes all that is under a folder such as `u/<userId>`, and the folder's own name. */
  removeFolder(folder: string): Promise<void>;
}

/** A store on another machine gave no answer, or refused this server. */
export class MediaOutage extends Error {}

const KEY = /^([\w-]+\/)+[\w-]+(\.\w+)+$/;
const FOLDER = /^[\w-]+(\/[\w-]+)+$/;

/** Every adapter calls this, so that no key can lead out of its store. */
export function checkedKey(key: string): string {
  if (!KEY.test(key)) throw new Error('That is not a key of the media store.');
  return key;
}

export function checkedFolder(folder: string): string {
  if (!FOLDER.test(folder)) throw new Error('That is not a folder of the media store.');
  return folder;
}
