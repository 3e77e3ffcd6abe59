import { findCategory, findItem, itemsOf, type CategoryKind, type Journey } from '@tidy/domain';
import { openReplica, type ReplicaStorage, type Send } from '../device/index.ts';
import type { Sender } from '../server/index.ts';
import { countingIds } from './ids.ts';
import { memoryServer } from './memory-server.ts';
import { memoryStorage } from './memory-storage.ts';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const YEAR = 365 * 24 * HOUR;

function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Error('It is not in the journey.');
  return value;
}

export const categoryOf = (journey: Journey, kind: CategoryKind) =>
  found(findCategory(journey, kind));
export const itemOf = (journey: Journey, id: string) => found(findItem(journey, id)).item;
export const clothes = (journey: Journey) => itemsOf(categoryOf(journey, 'clothing'));
export const wardrobe = (journey: Journey) =>
  found(categoryOf(journey, 'clothing').subCategories[0]);

/** A server and the devices of its members, on a clock that only the test moves. */
export function household() {
  const time = { now: Date.parse('2027-03-01T09:00:00Z'), serverError: 0 };
  const server = memoryServer({ now: () => time.now + time.serverError });
  let devices = 0;

  async function addDevice(
    clockError = 0,
    storage: ReplicaStorage = memoryStorage(),
    sender?: Sender,
  ) {
    devices += 1;
    const newId = countingIds(devices);
    const direct: Send = async (request) => server.sync(request, sender);
    const link = { clockError, send: direct };
    const open = () =>
      openReplica({
        storage,
        newId,
        now: () => time.now + link.clockError,
        send: (request) => link.send(request),
      });
    let replica = await open();
    await replica.sync();
    return {
      link,
      direct,
      storage,
      newId,
      replica: () => replica,
      journey: () => found(replica.snapshot().journey),
      edit: (...edits: Parameters<typeof replica.edit>) => replica.edit(...edits),
      sync: () => replica.sync(),
      restart: async () => {
        replica = await open();
      },
    };
  }

  return { time, server, addDevice };
}

export const noon = new Date('2027-03-01T12:00:00Z');
export const titles = (device) => clothes(device.journey()).map(({ title }) => title);
export const lostTexts = (device) =>
  device
    .replica()
    .snapshot()
    .failedChanges.map(({ text }) => text);

export async function twoDevices() {
  const home = household();
  const phone = await home.addDevice();
  const tablet = await home.addDevice();
  const syncBoth = async () => {
    for (const device of [phone, tablet, phone]) await device.sync();
  };
  return { ...home, phone, tablet, syncBoth, items: clothes(phone.journey()) };
}
