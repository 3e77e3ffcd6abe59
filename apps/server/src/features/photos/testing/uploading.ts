import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join, relative } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import type { TestServer } from '../../../testing/test-server.ts';
import { smallJpeg } from './images.ts';

interface Person {
  token: string;
  userId: string;
  item: { id: string };
}

export const put = (url: string, body: Buffer) =>
  fetch(url, { method: 'PUT', body: new Uint8Array(body) });

/** The status with the error's code, such as `409 no_room`. */
export async function outcome(request: Response | Promise<Response>) {
  const reply = await request;
  return reply.ok ? String(reply.status) : `${reply.status} ${(await reply.json()).error.code}`;
}

export const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** A PUT whose body the test sends piece by piece. */
export function openPut(url: string, length?: number) {
  const sending = request(url, {
    method: 'PUT',
    headers: length === undefined ? {} : { 'Content-Length': length },
  });
  const reply = new Promise((resolve) => {
    sending.on('response', (response) => resolve(json(response))).on('error', resolve);
  });
  sending.flushHeaders();
  onTestFinished(() => void sending.destroy());
  return { sending, reply };
}

/** The photo routes as one person uses them, for the before photos of their first item. */
export function photosOf({ call }: Pick<TestServer, 'call'>, { token, userId, item }: Person) {
  const announce = (details: object = {}) =>
    call('POST /api/uploads', {
      token,
      body: { id: randomUUID(), purpose: 'item', itemId: item.id, phase: 'before', ...details },
    });
  const get = (id: string) => call('GET /api/photos/:id', { token, params: { id } });

  async function begin(details: object = {}) {
    const id = randomUUID();
    return { id, url: String((await announce({ id, ...details }).expect(200)).body.url) };
  }

  return {
    announce,
    begin,
    get,
    async add(image?: Buffer, details: object = {}) {
      const { id, url } = await begin(details);
      expect(await outcome(put(url, image ?? (await smallJpeg())))).toBe('204');
      const shown: { url: string; thumbnailUrl: string } = (await get(id).expect(200)).body;
      return { id, uploadUrl: url, ...shown };
    },
    /** The files that these photos should have. */
    keys: (...ids: string[]) =>
      ids
        .flatMap((id) => [`${id}.jpg`, `${id}.thumb.jpg`])
        .map((name) => `u/${userId}/items/${item.id}/${name}`)
        .toSorted(),
  };
}

/** One user's files, and everyone's unfinished ones. */
export async function filesOf(dataDir: string, { userId }: Pick<Person, 'userId'>) {
  const root = join(dataDir, 'media');
  return (await readdir(root, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)))
    .filter((key) => !/^(u|content)\//.test(key) || key.startsWith(`u/${userId}/`))
    .toSorted();
}
