import { File } from 'expo-file-system';

export interface ChosenFile {
  readonly size: number;
  readonly bytes: () => Promise<Uint8Array>;
}

/** Null when the user backs out. Any file can be chosen: phones disagree on the type of a CSV. */
export async function pickFile(_extensions: string): Promise<ChosenFile | null> {
  return (await File.pickFileAsync()).result;
}
