import type { JourneySummary } from '@tidy/api';
import type { GuestRole } from '@tidy/domain';
import { newMember, type TestMember } from './community.ts';
import type { TestServer } from './test-server.ts';

export async function invite(owner: TestMember, role: GuestRole = 'helper') {
  const { id, url } = await owner.ok('POST /api/journeys/:id/invitations', owner.journeyId, {
    role,
  });
  return { id: String(id), url: String(url), token: String(url).replace(/.*#token=/, '') };
}

export const accept = (member: TestMember, { token }: { token: string }) =>
  member.send('POST /api/invitations/acceptance', '', { token });

export const journeysOf = (member: TestMember) => member.list<JourneySummary>('GET /api/journeys');

/** Someone new who has joined the owner's journey. */
export async function joined(server: TestServer, owner: TestMember, role: GuestRole = 'helper') {
  const guest = await newMember(server, 'Sam');
  await accept(guest, await invite(owner, role)).expect(200);
  const { token, userId } = guest;
  const params = { id: owner.journeyId, userId };
  const byOwner = (method: string, body?: object) =>
    server.call(`${method} /api/journeys/:id/guests/:userId`, { token: owner.token, params, body });
  return {
    ...guest,
    syncShared: (changes: object[] = [], cursor: string | null = null) =>
      guest.send('POST /api/journeys/:id/sync', owner.journeyId, { cursor, changes }),
    leave: () => server.call('DELETE /api/journeys/:id/guests/:userId', { token, params }),
    beRemoved: () => byOwner('DELETE').expect(204),
    beMade: (newRole: GuestRole) => byOwner('PATCH', { role: newRole }).expect(200),
  };
}
