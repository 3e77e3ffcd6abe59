import type { Settings } from '../config/settings.ts';
import type { Context } from '../context.ts';
import type { TroubleName } from '../db/troubles.ts';
import type { Readings } from './readings.ts';

/** What the checks look at, whether a running server asks or the `check` command does. */
export interface Site {
  settings: Settings;
  publicUrl: string;
  now: number;
  openMedia: () => Promise<Pick<Context, 'media' | 'scratch'>>;
  /** Missing while the database is away, or is not yet made or migrated. */
  readings: Readings | undefined;
  /** Late work is a fault only when a server is known to be running. */
  isServing: boolean;
}

export function troubleWith(
  { readings }: Site,
  name: TroubleName,
): Readings['troubles'][number] | undefined {
  return readings?.troubles.find((trouble) => trouble.name === name);
}

export const counted = (count: number, one: string, many: string): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const moment = (time: number): string =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' at ')} UTC`;
