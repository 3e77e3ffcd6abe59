import { randomBytes, randomUUID } from 'node:crypto';
import { createClient, type Api } from '@tidy/api';
import type { Edit } from '@tidy/domain';
import sharp from 'sharp';
import { createMember, upload, type Member, type Newcomer } from '../scripts/harness/member.ts';
import type { RunningServer } from '../scripts/harness/running-server.ts';

/** A member who may post and is sent pushes, and who can turn to any server. */
export interface Tidier extends Pick<Member, 'id' | 'token' | 'journeyId'> {
  readonly subCategoryId: string;
}

export async function createTidier(server: RunningServer, who?: Newcomer): Promise<Tidier> {
  const member = await createMember(server, who);
  await member.api('PATCH /api/me', { body: { rulesAccepted: true } });
  // No gateway is set, so pushes to it are printed.
  const token = randomBytes(32).toString('hex');
  await member.api('PUT /api/device-token', { body: { platform: 'ios', token } });
  const [first] = (await member.category('clothing')).subCategories;
  if (!first) throw new Error('Clothing has no sub-category.');
  return {
    id: member.id,
    token: member.token,
    journeyId: member.journeyId,
    subCategoryId: first.id,
  };
}

export function createTidiers(
  server: RunningServer,
  length: number,
  who?: Newcomer,
): Promise<Tidier[]> {
  return Promise.all(Array.from({ length }, () => createTidier(server, who)));
}

export function apiOf({ url }: RunningServer, { token }: Tidier): Api {
  return createClient({ baseUrl: url, token: () => token });
}

/** Returns the cursor for the next call. */
export async function sendEdits(
  api: Api,
  { journeyId: id }: Tidier,
  edits: Edit[],
  cursor: string | null = null,
): Promise<string> {
  const changes = edits.map((edit) => ({ ...edit, at: Date.now() }));
  const reply = await api('POST /api/journeys/:id/sync', {
    params: { id },
    body: { cursor, changes },
  });
  if (reply.refused[0]) throw new Error(`A change was refused: ${reply.refused[0].message}`);
  return reply.cursor;
}

export async function addItem(api: Api, tidier: Tidier, notes = ''): Promise<string> {
  const id = randomUUID();
  const set = { subCategoryId: tidier.subCategoryId, title: 'A box', notes };
  await sendEdits(api, tidier, [{ type: 'item', id, set }]);
  return id;
}

export async function addPost(api: Api): Promise<string> {
  const body = { id: randomUUID(), type: 'question', text: 'Where do the scarves go?' } as const;
  return (await api('POST /api/posts', { body })).id;
}

export async function addPhoto(api: Api, itemId: string, side: number): Promise<string> {
  const id = randomUUID();
  const raw = { width: side, height: side, channels: 3 } as const;
  const noise = sharp(randomBytes(side * side * 3), { raw }).jpeg();
  await upload({ api }, { id, purpose: 'item', itemId, phase: 'before' }, await noise.toBuffer());
  return id;
}
