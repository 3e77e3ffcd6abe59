import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DAY } from '../../../durations.ts';
import { postBody } from '../../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { newAddress, signIn } from '../../../testing/people.ts';
import { requestsOf } from '../../../testing/requests.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { askToMove } from '../../accounts/address-change/testing/codes.ts';

const server = await startTestServer(WITH_EDITOR);
const { userId: editorId } = await newEditor(server);
// This token outlasts the year that one test waits.
const editor = requestsOf(server, `test-${editorId}`);

const tagged = (email: string) => email.replace('@', `+${randomUUID().slice(0, 4)}@`);
const decide = (action: string, { userId }: { userId: string }) =>
  editor.ok('POST /api/editor/decisions', '', { action, targetType: 'profile', targetId: userId });

async function signUp(email: string) {
  const { token, userId } = await signIn(server, email);
  const { ok, send } = requestsOf(server, token);
  const { journeyId } = await ok('POST /api/onboarding', '', {
    displayName: 'Sam',
    timeZone: 'UTC',
  });
  await ok('PATCH /api/me', '', { rulesAccepted: true });
  return {
    userId,
    journeyId,
    ok,
    posting: async () => (await send('POST /api/posts', '', postBody())).body.error?.code ?? 'ok',
    async moveTo(address: string) {
      const code = await askToMove(server, token, address);
      await send('POST /api/me/address/confirmation', '', { code }).expect(200);
    },
  };
}

const postingAs = async (email: string) => (await signUp(email)).posting();

/** The address of a member who was suspended, and then deleted their account. */
async function leftBehind() {
  const email = newAddress();
  const sam = await signUp(tagged(email));
  await decide('suspend', sam);
  await sam.ok('DELETE /api/me');
  await server.runJob('purge-accounts');
  return email;
}

it('suspends whoever signs up again, with any tag, from the community alone', async () => {
  const email = await leftBehind();
  expect(JSON.stringify(await server.rows('TABLE suspended_addresses'))).not.toContain(
    email.split('@')[0],
  );
  const again = await signUp(email);
  expect([await again.posting(), await postingAs(tagged(email))]).toEqual([
    'suspended',
    'suspended',
  ]);
  expect((await again.ok('GET /api/journeys/:id', again.journeyId)).categories).toHaveLength(5);
  expect(await postingAs(`x${email}`)).toBe('ok');
});

it('suspends a second account of a mailbox whose first is suspended', async () => {
  const email = newAddress();
  await decide('suspend', await signUp(email));
  expect(await postingAs(tagged(email))).toBe('suspended');
});

it('keeps nothing of a member who leaves without being suspended', async () => {
  const before = await server.rows('TABLE suspended_addresses');
  await (await signUp(newAddress())).ok('DELETE /api/me');
  expect(await server.rows('TABLE suspended_addresses')).toEqual(before);
});

it('is not shed by changing the address, in either direction', async () => {
  const email = newAddress();
  const [sam, other] = [await signUp(email), await signUp(newAddress())];
  await decide('suspend', sam);
  await sam.moveTo(newAddress());
  await other.moveTo(email);
  expect(await other.posting()).toBe('suspended');
});

it('shows editors the new account, and reinstating it clears the address', async () => {
  const email = await leftBehind();
  const again = await signUp(email);
  const { items } = await editor.ok('GET /api/editor/cases', '', undefined, { view: 'suspended' });
  expect(items[0].targetId).toBe(again.userId);
  expect((await editor.ok('GET /api/editor/log')).items[0].action).toBe('suspend_again');
  await decide('reinstate', again);
  expect([await again.posting(), await postingAs(tagged(email))]).toEqual(['ok', 'ok']);
});

it('leaves no address suspended when the suspension is taken back', async () => {
  const [email, id] = [newAddress(), randomUUID()];
  const sam = await signUp(email);
  const suspension = { id, action: 'suspend', targetType: 'profile', targetId: sam.userId };
  await editor.ok('POST /api/editor/decisions', '', suspension);
  await sam.moveTo(newAddress());
  await editor.ok('DELETE /api/editor/decisions/:id', id);
  expect([await sam.posting(), await postingAs(email)]).toEqual(['ok', 'ok']);
});

it('lets an editor lift it by the address', async () => {
  const email = await leftBehind();
  const lift = () =>
    editor.ok('POST /api/editor/suspended-addresses/removal', '', { email: email.toUpperCase() });
  expect([await lift(), await lift()]).toEqual([{ lifted: true }, { lifted: false }]);
  expect(await postingAs(email)).toBe('ok');
});

it('forgets the address after a year', async () => {
  const [first, second] = [await leftBehind(), await leftBehind()];
  server.advance(364 * DAY);
  expect(await postingAs(first)).toBe('suspended');
  server.advance(DAY);
  expect(await postingAs(second)).toBe('ok');
  await server.runJob('purge-expired');
  expect(await server.rows('TABLE suspended_addresses')).toEqual([]);
});
