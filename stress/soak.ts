import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fetchImage, type Api } from '@tidy/api';
import { itemsOf, type Edit } from '@tidy/domain';
import { percentile } from '../bench/figures.ts';
import { residentMegabytes } from '../bench/memory.ts';
import {
  addItem,
  addPhoto,
  addPost,
  apiOf,
  createTidiers,
  sendEdits,
  type Tidier,
} from './cast.ts';
import type { Random } from './random.ts';
import type { Scenario } from './scenario.ts';
import type { DatabaseKind } from './stage.ts';

const MEMBERS = 20;
const SAMPLES = 60;
const REST_MS = 400;
const NOTES_PER_SYNC = 30;
const NOTE_LENGTH = 1000;
const PHOTO_SIDE = 400;
const MEMORY_GROWTH_ALLOWED = 1.1;
/** The log of writes, and the dead rows that gather between two rounds of upkeep. */
const WORKING_ROOM_MB = 128;
const BYTES_PER_BYTE_KEPT = 3;

async function megabytesIn(folder: string): Promise<number> {
  const names = await readdir(folder, { recursive: true });
  // The server deletes files while they are counted.
  const sizes = names.map((name) =>
    stat(join(folder, name)).then(
      ({ size }) => size,
      () => 0,
    ),
  );
  return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0) / 1e6;
}

const median = (values: number[]): number => percentile(values, 50);

/** What a member does, each as often as it is listed. Most writes replace what was there. */
async function habitsOf(
  api: Api,
  tidier: Tidier,
  random: Random,
  totals: { written: number },
): Promise<(() => Promise<unknown>)[]> {
  const journey = () => api('GET /api/journeys/:id', { params: { id: tidier.journeyId } });
  const items = (await journey()).categories.flatMap(itemsOf).slice(0, NOTES_PER_SYNC);
  let cursor: string | null = null;

  async function rewriteNotes(): Promise<void> {
    const edits = items.map(({ id }): Edit => {
      const notes = randomBytes(NOTE_LENGTH).toString('base64url').slice(0, NOTE_LENGTH);
      return { type: 'item', id, set: { notes } };
    });
    cursor = await sendEdits(api, tidier, edits, cursor);
    totals.written += edits.length * NOTE_LENGTH;
  }
  const feed = () => api('GET /api/feed', { query: { scope: 'everyone' } });
  async function takePart(): Promise<void> {
    if (random.chance(0.2)) await addPost(api);
    const { id, author } = random.pick((await feed()).items);
    if (author.id === tidier.id) return;
    await api('POST /api/posts/:id/comments', {
      params: { id },
      body: { id: randomUUID(), text: 'Well done.' },
    });
    await api('PUT /api/posts/:id/encouragement', { params: { id } });
    await api('PUT /api/users/:id/follow', { params: { id: author.id } });
  }
  async function takePhoto(): Promise<void> {
    if (!random.chance(0.2)) return;
    const id = await addPhoto(api, await addItem(api, tidier), PHOTO_SIDE);
    await fetchImage((await api('GET /api/photos/:id', { params: { id } })).url);
  }
  const inbox = () => api('GET /api/notifications', { query: {} });

  await addPost(api);
  return [
    rewriteNotes,
    rewriteNotes,
    rewriteNotes,
    feed,
    feed,
    feed,
    journey,
    inbox,
    takePart,
    takePhoto,
  ];
}

export const soak =
  (kind: DatabaseKind): Scenario =>
  async ({ stage, sizes, random }) => {
    const server = await stage.server(await stage.storage(kind));
    const tidiers = await createTidiers(server, MEMBERS);
    const folderAtStart = await megabytesIn(server.dataDir);
    const end = Date.now() + sizes.soakSeconds * 1000;
    const totals = { written: 0, actions: 0 };
    const memory: number[] = [];

    async function live(tidier: Tidier): Promise<void> {
      const habits = await habitsOf(apiOf(server, tidier), tidier, random, totals);
      for (; Date.now() < end; totals.actions += 1) {
        await random.pick(habits)();
        await setTimeout(random.below(2 * REST_MS));
      }
    }
    async function watch(): Promise<void> {
      while (Date.now() < end) {
        memory.push(residentMegabytes(server.pid));
        await setTimeout((sizes.soakSeconds * 1000) / SAMPLES);
      }
    }
    await Promise.all([watch(), ...tidiers.map(live)]);

    // The first third is for caches to fill.
    const third = Math.floor(memory.length / 3);
    const [middle, late] = [median(memory.slice(third, 2 * third)), median(memory.slice(-third))];
    const seen = `${totals.actions} actions; memory ${middle.toFixed(0)} MB in the middle third and ${late.toFixed(0)} MB in the last`;
    assert(late <= middle * MEMORY_GROWTH_ALLOWED, `Memory grew: ${seen}.`);
    if (kind === 'Postgres') return seen;

    const photos = await megabytesIn(join(server.dataDir, 'media'));
    const notes = (MEMBERS * NOTES_PER_SYNC * NOTE_LENGTH) / 1e6;
    const grown = (await megabytesIn(server.dataDir)) - folderAtStart - photos;
    const folder = `besides ${photos.toFixed(0)} MB of photos, the folder grew by ${grown.toFixed(0)} MB while ${(totals.written / 1e6).toFixed(0)} MB of notes were written over each other`;
    assert(grown <= WORKING_ROOM_MB + BYTES_PER_BYTE_KEPT * notes, `Too large: ${folder}.`);
    return `${seen}; ${folder}`;
  };
