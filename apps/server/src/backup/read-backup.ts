import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { areKnown } from '../db/data-source.ts';
import { unlessMissing } from '../services/missing-file.ts';
import { photoIn, tablesIn } from './backups-folder.ts';
import {
  fromNewerRelease,
  inspect,
  readParts,
  type Contents,
  type Part,
  type Progress,
} from './format.ts';

export interface CheckedBackup extends Contents {
  /** An archive, or the folder of an automatic backup. */
  path: string;
}

async function archiveOf(path: string): Promise<string> {
  return (await stat(path)).isDirectory() ? tablesIn(path) : path;
}

/** Rejects unless it is a whole backup that this release can restore. */
export async function checkBackup(path: string, progress: Progress): Promise<CheckedBackup> {
  const contents = await inspect(createReadStream(await archiveOf(path)), path, progress);
  if (!areKnown(contents.migrations)) throw fromNewerRelease(path);
  return { ...contents, path };
}

/** A folder reads like one archive: its photos take the place of those listed as missing. */
export async function* partsOf(path: string, progress: Progress): AsyncIterable<Part> {
  const archive = await archiveOf(path);
  for await (const part of readParts(createReadStream(archive), path, progress)) {
    const isBeside = part.kind === 'missing' && archive !== path;
    const content = isBeside && (await unlessMissing(readFile(photoIn(path, part.key))));
    yield content ? { kind: 'file', key: part.key, content } : part;
  }
}
