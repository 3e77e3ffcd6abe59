import { statfs } from 'node:fs/promises';

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

export const megabytes = (bytes: number): string =>
  `${Math.round(bytes / 1e6).toLocaleString('en')} MB`;
