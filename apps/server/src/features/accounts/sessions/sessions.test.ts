import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../../durations.ts';
import { askForMail, signIn } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer();
const me = ({ token }: { token: string }) => server.call('GET /api/me', { token });
const rowsOf = ({ userId }: { userId: string }) =>
  server.rows('SELECT * FROM sessions WHERE user_id = $1', userId);

it('lasts while it is used, ends after 90 idle days and is then purged', async () => {
  const person = await signIn(server);
  for (let round = 0; round < 3; round += 1) {
    server.advance(89 * DAY);
    await server.runJob('purge-expired');
    await me(person).expect(200);
  }
  server.advance(90 * DAY);
  await me(person).expect(401);
  await server.runJob('purge-expired');
  expect(await rowsOf(person)).toEqual([]);
});

it('is stored without its token, and not written again within an hour', async () => {
  const person = await signIn(server);
  const before = await rowsOf(person);
  server.advance(HOUR - 1);
  await me(person).expect(200);
  expect(await rowsOf(person)).toEqual(before);
  expect(JSON.stringify(before)).not.toContain(person.token);
});

it("is not ended by another device's signing in or out", async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  await server.call('DELETE /api/sessions/current', tablet).expect(204);
  await me(tablet).expect(401);
  await me(phone).expect(200);
});

it('is listed under its label, else its browser, with when it was last used', async () => {
  const { email, token } = await signIn(server);
  const FIREFOX =
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
  const signInAs = async (userAgent: string, details = {}) => {
    server.advance(HOUR);
    const { linkToken } = await askForMail(server, email);
    const request = server.call('POST /api/sessions', { body: { linkToken, ...details } });
    return (await request.set('User-Agent', userAgent).expect(200)).body;
  };
  const laptop = await signInAs(FIREFOX);
  await signInAs(FIREFOX, { deviceLabel: ' Pixel 9 ' });
  await signInAs('okhttp/4.12.0');
  server.advance(HOUR);
  await me(laptop).expect(200);
  const ago = (hours: number) => new Date(server.clock() - hours * HOUR).toISOString();

  expect((await server.call('GET /api/sessions', { token })).body.items).toMatchObject([
    { current: true, createdAt: ago(4), lastUsedAt: ago(0) },
    { current: false, label: 'Firefox on Windows', createdAt: ago(3), lastUsedAt: ago(0) },
    { current: false, label: null, lastUsedAt: ago(1) },
    { current: false, label: 'Pixel 9', lastUsedAt: ago(2) },
  ]);
});

it("can be ended from another of the user's devices, alone or with all the others", async () => {
  const phone = await signIn(server);
  const [tablet, laptop] = [await signIn(server, phone.email), await signIn(server, phone.email)];
  const [{ id }] = (await server.call('GET /api/sessions', tablet)).body.items;
  await server.call('DELETE /api/sessions/:id', { ...phone, params: { id } }).expect(204);
  expect((await me(tablet).expect(401)).body.error.code).toBe('unauthenticated');
  await me(laptop).expect(200);
  await server.call('DELETE /api/sessions/others', phone).expect(204);
  await me(laptop).expect(401);
  await me(phone).expect(200);
});
