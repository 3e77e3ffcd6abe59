import { randomUUID } from 'node:crypto';
import type { Journey } from '@tidy/domain';
import type { TestServer } from './test-server.ts';

export const newAddress = () => `${randomUUID()}@example.com`;

export async function askForMail(server: TestServer, email = newAddress()) {
  await server.call('POST /api/sign-in', { body: { email } }).expect(204);
  const mail = server.mails.findLast(({ to }) => to === email);
  if (!mail) throw new Error(`No mail went to ${email}.`);
  return { email, code: mail.code, linkToken: mail.link.replace(/.*#token=/, '') };
}

export async function signIn(server: TestServer, email = newAddress()) {
  const { linkToken } = await askForMail(server, email);
  const { body } = await server.call('POST /api/sessions', { body: { linkToken } }).expect(200);
  return { email, token: String(body.token), userId: String(body.user.id) };
}

/** Someone signed in and onboarded, who starts on 1 March 2027. */
export async function newTidier(server: TestServer, displayName = 'Robin') {
  const person = await signIn(server);
  const { token } = person;
  const body = { displayName, timeZone: 'Europe/Paris', startDate: '2027-03-01' };
  const reply = await server.call('POST /api/onboarding', { token, body }).expect(200);
  const params = { id: String(reply.body.journeyId) };

  const view = async ({ call }: Pick<TestServer, 'call'> = server): Promise<Journey> =>
    (await call('GET /api/journeys/:id', { token, params }).expect(200)).body;
  const clothes = async () =>
    (await view()).categories.slice(0, 1).flatMap((c) => c.subCategories.flatMap((s) => s.items));
  const [item] = await clothes();
  if (!item) throw new Error('The default checklist has no clothing.');

  return {
    ...person,
    journeyId: params.id,
    /** The first item of the checklist, as it began. */
    item,
    view,
    clothes,
    sync: (
      changes: object[],
      cursor: string | null = null,
      { call }: Pick<TestServer, 'call'> = server,
    ) => call('POST /api/journeys/:id/sync', { token, params, body: { cursor, changes } }),
  };
}

/** A change to an item, stamped with the server's time. */
export function itemChange(server: TestServer, id: string, set: object) {
  return { type: 'item', id, at: server.clock(), set };
}
