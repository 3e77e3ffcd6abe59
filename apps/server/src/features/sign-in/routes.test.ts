import { beforeEach, describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../durations.ts';
import { mailingServer } from '../../services/mail/testing/mailing-server.ts';
import { askForMail, newAddress, signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const requestMail = (email: string) => server.call('POST /api/sign-in', { body: { email } });
const redeem = (body: object) => server.call('POST /api/sessions', { body });
const outcomeOf = async (body: object) => (await redeem(body)).body.error?.code ?? 'signed in';

/** Tries a code that no mail to this address holds. */
function guess(email: string) {
  const mailed = server.mails.filter(({ to }) => to === email).map(({ code }) => code);
  return outcomeOf({ email, code: ['000000', '000001'].find((code) => !mailed.includes(code)) });
}

const atOnce = <T>(count: number, act: () => PromiseLike<T>) =>
  Promise.all(Array.from({ length: count }, act));

describe('a sign-in mail', () => {
  it('signs one account in, however its address is typed', async () => {
    const first = await signIn(server, 'robin@example.com');
    await requestMail('  Robin@Example.COM ').expect(204);
    const reply = await redeem({ email: 'ROBIN@example.com ', code: server.mails.at(-1)?.code });
    expect(reply.body.user).toMatchObject({ id: first.userId, displayName: null, journeyId: null });
  });

  it.each([
    ['max@xn--mller-kva.example', 'Max@Müller.example'],
    ['ana@example.com', 'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
  ])('signs %s in as %s', async (ascii, email) => {
    const { userId } = await signIn(server, ascii);
    await requestMail(email).expect(204);
    const reply = await redeem({ email, code: server.mails.at(-1)?.code });
    expect(reply.body.user).toMatchObject({ id: userId, email: ascii });
  });

  it('carries its target in the link, and only one inside the app', async () => {
    const ask = (target: string) =>
      server.call('POST /api/sign-in', { body: { email: newAddress(), target } });
    await ask('/join#token=abc').expect(204);
    expect(server.mails.at(-1)?.link).toMatch(/#token=[\w-]+&to=%2Fjoin%23token%3Dabc$/);
    await ask('//evil.example').expect(400);
  });

  it('works once, by code or by link, even when both arrive together', async () => {
    const { email, code, linkToken } = await askForMail(server);
    const outcomes = await atOnce(5, () =>
      Promise.all([{ email, code }, { linkToken }].map(outcomeOf)),
    );
    expect(outcomes.flat().filter((outcome) => outcome === 'signed in')).toHaveLength(1);
    expect(await outcomeOf({ email, code })).toBe('code_expired');
    expect(await outcomeOf({ linkToken })).toBe('link_expired');
  });

  it('can be looked at for 10 minutes without being spent', async () => {
    const { email, code, linkToken } = await askForMail(server);
    const look = () => server.call('POST /api/sign-in/link', { body: { linkToken } });
    await look().expect(200, { email });
    server.advance(10 * MINUTE - 1);
    await look().expect(200, { email });
    server.advance(1);
    await look().expect(400);
    expect(await outcomeOf({ email, code })).toBe('code_expired');
    expect(await outcomeOf({ linkToken })).toBe('link_expired');
  });

  it('does not cancel earlier ones', async () => {
    const { email, linkToken } = await askForMail(server);
    const { code } = await askForMail(server, email);
    await askForMail(server, email);
    expect(await outcomeOf({ linkToken })).toBe('signed in');
    expect(await outcomeOf({ email, code })).toBe('signed in');
  });

  it('is stored without its secrets, and forgotten once no rule counts it', async () => {
    const { email, code, linkToken } = await askForMail(server);
    const stored = () => server.rows('SELECT * FROM sign_ins WHERE email = $1', email);
    server.advance(DAY);
    await server.runJob('purge-expired');
    expect(await stored()).toHaveLength(1);
    expect(JSON.stringify(await stored())).not.toMatch(new RegExp(`"${code}"|${linkToken}`));
    server.advance(10 * MINUTE);
    await server.runJob('purge-expired');
    expect(await stored()).toEqual([]);
  });
});

describe('a code', () => {
  it('still works on the fifth try', async () => {
    const { email, code } = await askForMail(server);
    expect(await atOnce(4, () => guess(email))).toEqual(Array(4).fill('wrong_code'));
    expect(await outcomeOf({ email, code })).toBe('signed in');
  });

  it('allows five tries in all when thirty come at once, and leaves the link working', async () => {
    const { email, code, linkToken } = await askForMail(server);
    const outcomes = await atOnce(30, () => guess(email));
    expect(outcomes.filter((outcome) => outcome === 'wrong_code')).toHaveLength(5);
    expect(await outcomeOf({ email, code })).toBe('too_many_tries');
    expect(await outcomeOf({ linkToken })).toBe('signed in');
  });

  it('stops for a day after 20 wrong ones, while links go on', async () => {
    const email = newAddress();
    for (let round = 0; round < 4; round += 1) {
      await askForMail(server, email);
      expect(await atOnce(5, () => guess(email))).toEqual(Array(5).fill('wrong_code'));
    }
    server.advance(23 * HOUR);
    const { code, linkToken } = await askForMail(server, email);
    expect(await outcomeOf({ email, code })).toBe('codes_paused');
    expect(await outcomeOf({ linkToken })).toBe('signed in');

    server.advance(2 * HOUR);
    expect(await outcomeOf({ email, code: (await askForMail(server, email)).code })).toBe(
      'signed in',
    );
  });

  it('does not open another address', async () => {
    const { code } = await askForMail(server);
    expect(await outcomeOf({ email: newAddress(), code })).toBe('code_expired');
  });

  it.each([
    [{ email: 'a@b.co', code: '12' }, 'code must be 6 digits.'],
    [{ email: 'nobody', code: '123456' }, 'email must be an e-mail address.'],
    [{ email: 'a@b.co' }, 'The request body must hold either email and code, or linkToken.'],
  ])('sent as %j is refused with the cause', async (body, message) => {
    expect((await redeem(body).expect(400)).body.error.message).toBe(message);
  });
});

describe('the limit per address', () => {
  it('says that mail is stuck, and not that a link works, while the relay is down', async () => {
    const { call, smtp, drain } = await mailingServer(server);
    await smtp.close();
    const body = { email: newAddress() };
    await atOnce(5, () => call('POST /api/sign-in', { body }).expect(204));
    await drain();
    server.advance(MINUTE);
    await drain();
    const refused = await call('POST /api/sign-in', { body }).expect(503);
    expect(refused.body.error).toMatchObject({ code: 'mail_delayed', field: 'email' });
  });

  it('is five mails an hour, and one more whenever no link works', async () => {
    const email = newAddress();
    const replies = await atOnce(8, () => requestMail(email));
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
    const refused = await requestMail(email).expect(429).expect('Retry-After', '600');
    expect(refused.body.error.field).toBe('email');
    expect(refused.body.error.message).toMatch(/link still works\. Try again in 10 minutes\.$/);

    server.advance(10 * MINUTE);
    await requestMail(email).expect(204);
    await requestMail(email).expect(429);
    server.advance(50 * MINUTE);
    await requestMail(email).expect(204);
    await requestMail(email).expect(204);
  });
});

describe('the limit per IP', () => {
  beforeEach(() => server.rows('DELETE FROM rate_limits'));

  async function statusesFrom(env: Record<string, string>, forwardedFor: string[]) {
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '2', ...env });
    const statuses = [];
    for (const header of forwardedFor) {
      const request = call('POST /api/sign-in', { body: { email: newAddress() } });
      statuses.push((await request.set('X-Forwarded-For', header)).status);
    }
    return statuses;
  }

  it('ignores X-Forwarded-For by default, and holds across servers', async () => {
    expect(await statusesFrom({}, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
      204, 204, 429,
    ]);
    expect(await statusesFrom({}, ['192.0.2.4'])).toEqual([429]);
  });

  it('believes only what a trusted proxy added', async () => {
    const headers = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    expect(await statusesFrom({ TRUST_PROXY: '1' }, headers)).toEqual([204, 204, 429, 204]);
  });

  it('covers codes and links too', async () => {
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '1' });
    const body = { linkToken: 'unknown' };
    await call('POST /api/sign-in/link', { body }).expect(400);
    await call('POST /api/sessions', { body }).expect(400);
    await call('POST /api/sessions', { body }).expect(429);
  });

  it('lets a member in behind an unnamed proxy whose limits a stranger has used up', async () => {
    const { email, userId } = await signIn(server);
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '3' });
    const ask = (address: string) => call('POST /api/sign-in', { body: { email: address } });
    await atOnce(3, () => ask(newAddress()));
    await atOnce(6, () => call('POST /api/sessions', { body: { linkToken: 'guess' } }));

    const sent = server.mails.length;
    const [member, stranger] = [await ask(email), await ask(newAddress())];
    expect([member.status, member.body]).toEqual([stranger.status, stranger.body]);
    expect(server.mails.slice(sent).map(({ to }) => to)).toEqual([email]);
    const body = { linkToken: server.mails.at(-1)?.link.replace(/.*#token=/, '') };
    await call('POST /api/sign-in/link', { body }).expect(200, { email });
    expect((await call('POST /api/sessions', { body })).body.user.id).toBe(userId);
  });

  it('lets no later reply tell who was sent a mail past it', async () => {
    const { email, userId } = await signIn(server);
    await server.rows('DELETE FROM sign_ins WHERE email = $1', email);
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '1' });
    const ask = (address: string) => call('POST /api/sign-in', { body: { email: address } });
    await ask(newAddress());

    for (const address of [email, newAddress()]) {
      await atOnce(5, () => ask(address).expect(429));
      expect(await guess(address)).toBe('code_expired');
      await requestMail(address).expect(204);
    }
    const { code } = server.mails.filter(({ to }) => to === email).at(-2);
    expect((await redeem({ email, code })).body.user.id).toBe(userId);
  });

  it('allows a code that was sent past it no more tries than any other', async () => {
    const { email } = await signIn(server);
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '1' });
    await call('POST /api/sign-in', { body: { email: newAddress() } });
    await call('POST /api/sign-in', { body: { email } }).expect(429);
    const { to, code } = server.mails.at(-1);
    expect(to).toBe(email);
    await atOnce(5, () => guess(email));
    expect(await outcomeOf({ email, code })).toBe('code_expired');
  });

  it('mails nobody for a caller on the internet who is past it', async () => {
    const { email } = await signIn(server);
    const { call } = await server.another({ SIGN_IN_LIMIT_PER_IP: '1', TRUST_PROXY: '1' });
    const ask = () =>
      call('POST /api/sign-in', { body: { email } }).set('X-Forwarded-For', '192.0.2.1');
    await ask().expect(204);
    const sent = server.mails.length;
    await ask().expect(429);
    expect(server.mails).toHaveLength(sent);
  });

  it('has its rows purged once they expire', async () => {
    await server.rows(
      `INSERT INTO rate_limits VALUES ('old', 1, 0), ('new', 1, $1)`,
      server.clock() + 1,
    );
    await server.runJob('purge-expired');
    expect(await server.rows('SELECT key FROM rate_limits')).toEqual([{ key: 'new' }]);
  });
});
