import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../durations.ts';
import { signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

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

it('is stored without its token, and not written again within a day', async () => {
  const person = await signIn(server);
  const before = await rowsOf(person);
  server.advance(23 * HOUR);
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
