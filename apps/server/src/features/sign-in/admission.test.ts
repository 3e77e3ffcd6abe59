import { expect, it } from 'vitest';
import { readSettings } from '../../config/settings.ts';
import { newMember } from '../../testing/community.ts';
import { askForMail, newAddress } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { invite } from '../../testing/together.ts';

const open = await startTestServer();

/** A server on the same database, with this setting. */
async function serverWith(SIGN_UP: string) {
  const { call } = await open.another({ SIGN_UP, EDITOR_EMAILS: 'editor@example.com' });
  const redeem = (body: object) => call('POST /api/sessions', { body });
  /** The code that was mailed, if any. */
  async function codeFor(email: string, target?: string) {
    const sent = open.mails.length;
    await call('POST /api/sign-in', { body: { email, target } }).expect(204);
    return open.mails[sent]?.code;
  }
  async function letsIn(email: string, target?: string) {
    const code = await codeFor(email, target);
    if (code !== undefined) await redeem({ email, code }).expect(200);
    return code !== undefined;
  }
  return { call, redeem, codeFor, letsIn };
}

it('by invitation, lets in members and editors but no stranger, and says so to the app', async () => {
  const { call, letsIn } = await serverWith('invitation');
  expect(await letsIn((await newMember(open)).email)).toBe(true);
  expect(await letsIn('editor@example.com')).toBe(true);
  expect(await letsIn(newAddress())).toBe(false);
  expect(await letsIn(newAddress(), '/join#token=made-up')).toBe(false);
  expect((await call('GET /config')).body.signUpClosed).toBe(true);
});

it.each([
  ['ana@example.org', true],
  ['bo@example.org', false],
  ['kid@müller.example', true],
  ['gran@family.example', true],
  ['kid@sub.family.example', false],
  ['kid@notfamily.example', false],
])('with a list, answers whether %s may join with %s', async (email, admitted) => {
  const { letsIn } = await serverWith('Ana@example.org, @müller.example family.example');
  expect(await letsIn(email)).toBe(admitted);
});

it('gives a refused address the replies that a member gets', async () => {
  const { call, redeem } = await serverWith('invitation');
  async function repliesTo(email: string) {
    await open.rows('DELETE FROM sign_ins WHERE email = $1', email);
    const replies = [];
    for (let nth = 0; nth < 6; nth += 1) {
      replies.push(await call('POST /api/sign-in', { body: { email } }));
      replies.push(await redeem({ email, code: '000000' }));
    }
    return replies.map(({ status, body }) => [status, body]);
  }
  expect(await repliesTo(newAddress())).toEqual(await repliesTo((await newMember(open)).email));
});

it("admits one guest with a journey's invitation, who can then accept it", async () => {
  const { call, redeem, codeFor, letsIn } = await serverWith('invitation');
  const owner = await newMember(open);
  const { token } = await invite(owner);
  const target = `/join#token=${token}`;
  expect(await letsIn(owner.email, target)).toBe(true);
  const proofs = [];
  for (const email of [newAddress(), newAddress()]) {
    proofs.push({ email, code: await codeFor(email, target) });
  }

  const admitted = (await Promise.all(proofs.map(redeem))).filter(({ ok }) => ok);
  expect(admitted).toHaveLength(1);
  expect(await letsIn(newAddress(), target)).toBe(false);
  const guest = { token: admitted[0]?.body.token };
  await call('POST /api/onboarding', { ...guest, body: { displayName: 'Ben', timeZone: 'UTC' } });
  await call('POST /api/invitations/acceptance', { ...guest, body: { token } }).expect(200);
});

it('makes no account from a mail whose invitation was revoked, or that is older than the closing', async () => {
  const { redeem, codeFor } = await serverWith('invitation');
  const owner = await newMember(open);
  const { id, token } = await invite(owner);
  const email = newAddress();
  const code = await codeFor(email, `/join#token=${token}`);
  await owner.ok('DELETE /api/invitations/:id', id);
  expect((await redeem({ email, code })).body.error.code).toBe('code_expired');

  const { linkToken } = await askForMail(open);
  expect((await redeem({ linkToken })).body.error.code).toBe('link_expired');
});

it('does not start with a setting that it cannot read', () => {
  expect(() => readSettings({ SIGN_UP: 'closed' })).toThrow(/SIGN_UP must be open, .*"closed"/);
});
