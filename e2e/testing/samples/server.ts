import { randomUUID } from 'node:crypto';
import { assignItem, itemsOf, tickItem, writeNotes } from '@tidy/domain';
import { everyKindOfEdit } from '@tidy/sync/testing';
import { addGuest, createMember, upload, type Member } from '../../../scripts/harness/member.ts';
import type { RunningServer } from '../../../scripts/harness/running-server.ts';
import { aPhoto, firstItem, uploadPhoto } from '../photos.ts';

/** Ada, after a first journey which Bo watched and which has ended. */
async function afterEarlierJourney(server: RunningServer, bo: Member) {
  const email = 'ada@example.com';
  const ada = await createMember(server, { email });
  await ada.edit(writeNotes(await firstItem(ada), 'In the old flat'));
  await addGuest(ada, bo, 'watcher');
  await ada.api('POST /api/journeys', { body: { id: randomUUID(), name: 'Harbour Road' } });
  return createMember(server, { email });
}

async function tidy(ada: Member, helper: Member) {
  const [first, second, third] = itemsOf(await ada.category('clothing'));
  await ada.edit([...tickItem(second, new Date()), ...writeNotes(second, 'Two bags 🧦')]);
  await ada.edit(assignItem(third, helper.id));
  for (const editsFor of everyKindOfEdit(new Date(), randomUUID)) {
    await ada.edit(editsFor(await ada.journey()));
  }
  await uploadPhoto(ada, first.id, 'before');
  const [{ id: farewellId }] = (await ada.journey()).farewells;
  await upload(ada, { id: randomUUID(), purpose: 'farewell', farewellId }, (await aPhoto()).buffer);
}

async function post(ada: Member, bo: Member) {
  for (const { api } of [ada, bo]) await api('PATCH /api/me', { body: { rulesAccepted: true } });
  const params = { id: randomUUID() };
  await ada.api('POST /api/posts', { body: { ...params, type: 'progress', text: 'One drawer' } });
  const body = { id: randomUUID(), text: 'Well done' };
  await bo.api('POST /api/posts/:id/comments', { params, body });
  await bo.api('PUT /api/users/:id/follow', { params: { id: ada.id } });
}

/** What people hold outside the app, and which must work after an upgrade. */
async function handOutLinks({ api, journeyId: id }: Member) {
  const body = { role: 'watcher' } as const;
  const invitation = await api('POST /api/journeys/:id/invitations', { params: { id }, body });
  const calendar = await api('PUT /api/journeys/:id/calendar', { params: { id } });
  return { madeAt: new Date().toISOString(), invitation: invitation.url, calendar: calendar.url };
}

export async function fillServer(server: RunningServer) {
  const bo = await createMember(server, { email: 'bo@example.com', displayName: 'Bo' });
  const ada = await afterEarlierJourney(server, bo);
  await addGuest(ada, bo, 'helper');
  await addGuest(bo, ada, 'helper');
  await tidy(ada, bo);
  await post(ada, bo);
  return { ada, bo, links: await handOutLinks(ada) };
}

export async function exportOf({ api }: Member) {
  const reply = await fetch((await api('POST /api/me/export')).url);
  if (!reply.ok) throw new Error(`The export answered ${reply.status}.`);
  return Buffer.from(await reply.arrayBuffer());
}
