import { expect, it } from 'vitest';
import { MINUTE } from '../../../durations.ts';
import { askForMail, newAddress, signIn } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { askToMove } from './testing/codes.ts';

const server = await startTestServer();
const ask = (token: string, email: string) =>
  server.call('POST /api/me/address', { token, body: { email } });
async function confirm(token: string, code: string) {
  const { body } = await server.call('POST /api/me/address/confirmation', {
    token,
    body: { code },
  });
  return body.error?.code ?? body.email;
}

it('moves the account once the new address confirms, and tells the old one', async () => {
  const { token, email: old, userId } = await signIn(server);
  const { linkToken } = await askForMail(server, old);
  const email = newAddress();
  const code = await askToMove(server, token, email);
  expect((await server.call('GET /api/me', { token })).body.email).toBe(old);
  expect(server.mailsTo(old)).toEqual([]);

  expect(await confirm((await signIn(server)).token, code)).toBe('code_expired');
  expect(await confirm(token, code)).toBe(email);
  expect(await confirm(token, code)).toBe('code_expired');
  expect(JSON.stringify(server.mailsTo(old))).toContain(`now signs in with ${email}`);
  await server.call('POST /api/sessions', { body: { linkToken } }).expect(400);
  expect((await signIn(server, email)).userId).toBe(userId);
  expect((await signIn(server, old)).userId).not.toBe(userId);
});

it('says that an address has an account only to someone who has its code', async () => {
  const [{ token, email }, other] = [await signIn(server), await signIn(server)];
  const code = await askToMove(server, token, other.email);
  expect(await confirm(token, code === '000000' ? '000001' : '000000')).toBe('wrong_code');
  expect(await confirm(token, code)).toBe('address_taken');
  expect((await server.call('GET /api/me', { token })).body.email).toBe(email);
  expect(server.mailsTo(email)).toEqual([]);
});

it('allows a code five tries, however many arrive at once, and ten minutes', async () => {
  const { token } = await signIn(server);
  const code = await askToMove(server, token, newAddress());
  const wrong = code === '000000' ? '000001' : '000000';
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => confirm(token, wrong)));
  expect(outcomes.filter((outcome) => outcome === 'wrong_code')).toHaveLength(5);
  expect(await confirm(token, code)).toBe('too_many_tries');

  const late = await askToMove(server, token, newAddress());
  server.advance(10 * MINUTE);
  expect(await confirm(token, late)).toBe('code_expired');
});

it('refuses the present address, and a fifth code a day for one address', async () => {
  const { token, email: present } = await signIn(server);
  expect((await ask(token, present).expect(400)).body.error.field).toBe('email');
  const email = newAddress();
  for (let count = 0; count < 4; count += 1)
    await askToMove(server, (await signIn(server)).token, email);
  expect((await ask(token, email).expect(429)).body.error.message).toContain('in 24 hours');
});

it('gives no address to an account that was deleted while the request was under way', async () => {
  const { token, userId } = await signIn(server);
  const email = newAddress();
  const body = { code: await askToMove(server, token, email) };
  await server.call('DELETE /api/me', { token }).expect(204);
  // The tests' stand-in token outlives the account, as a request past the guard does.
  const late = { token: `test-${userId}`, body };
  const reply = await server.call('POST /api/me/address/confirmation', late);
  expect(reply.body.error?.code).toBe('account_deleted');
  expect((await signIn(server, email)).userId).not.toBe(userId);
});
