import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR } from '../../durations.ts';
import { newMember, type TestMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { write } from '../../testing/finishing.ts';
import { signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { joined } from '../../testing/together.ts';

const server = await startTestServer();

/** Of Ada's items, two are due tomorrow: the first is Sam's, who lives further west. */
async function household() {
  const ada = await newMember(server);
  const sam = await joined(server, ada);
  const far = { startDate: '2040-01-01' };
  await ada.ok('PATCH /api/me', '', { ...far, timeZone: 'UTC' });
  await sam.ok('PATCH /api/me', '', { ...far, timeZone: 'America/Bogota', reminderHour: 7 });
  const dueDate = new Date(server.clock() + 24 * HOUR).toISOString().slice(0, 10);
  const [first, second] = await ada.clothes();
  await write(server, ada, 'item', first.id, { dueDate, assigneeId: sam.userId });
  await write(server, ada, 'item', second.id, { dueDate });
  async function runAt(time: string) {
    server.advance(Date.parse(`${dueDate}T${time}Z`) - server.clock());
    await server.runJob('send-reminders');
  }
  return { ada, sam, first, second, runAt };
}

const remindersOf = async (member: TestMember) =>
  (await member.notifications()).flatMap(({ kind, payload }) =>
    kind === 'reminder' ? payload : [],
  );

it('reminds each of their own items, at their own hour', async () => {
  const { ada, sam, first, second, runAt } = await household();
  const phone = await addPhone(server, sam);
  const { journeyId } = ada;
  await runAt('09:00');
  expect(await remindersOf(ada)).toMatchObject([{ count: 1, next: { id: second.id }, journeyId }]);
  expect(await remindersOf(sam)).toEqual([]);

  await runAt('12:00');
  expect(await remindersOf(sam)).toMatchObject([{ count: 1, next: { id: first.id }, journeyId }]);
  expect(await phone.received()).toMatchObject([{ data: { refId: first.id, journeyId } }]);
  await sam.beRemoved();
  expect(await remindersOf(sam)).toEqual([]);
});

it.each(['has left', 'only watches'])('reminds the owner for someone who %s', async (how) => {
  const { ada, sam, first, runAt } = await household();
  await (how === 'has left' ? sam.leave() : sam.beMade('watcher'));
  await runAt('09:00');
  await runAt('12:00');
  expect(await remindersOf(ada)).toMatchObject([{ count: 2, next: { id: first.id } }]);
  expect(await remindersOf(sam)).toEqual([]);
});

it('reminds nobody of a journey once its owner has begun another', async () => {
  const { ada, sam, runAt } = await household();
  await ada.ok('POST /api/journeys', '', { id: randomUUID() });
  await runAt('09:00');
  await runAt('12:00');
  expect([await remindersOf(ada), await remindersOf(sam)]).toEqual([[], []]);
});

it('reminds of a dormant journey only once its owner has changed something in it', async () => {
  const { token } = await signIn(server);
  const body = { displayName: 'Cy', timeZone: 'UTC', startDate: '2020-01-01', dormant: true };
  await server.call('POST /api/onboarding', { token, body }).expect(200);
  async function entriesNextMorning() {
    const tomorrow = new Date(server.clock() + 24 * HOUR).toISOString().slice(0, 10);
    server.advance(Date.parse(`${tomorrow}T09:00Z`) - server.clock());
    await server.runJob('send-reminders');
    return (await server.call('GET /api/notifications', { token }).expect(200)).body.items;
  }
  expect(await entriesNextMorning()).toEqual([]);

  await server.call('PATCH /api/me', { token, body: { startDate: '2020-02-01' } }).expect(200);
  expect(await entriesNextMorning()).toMatchObject([{ payload: { reason: 'overdue' } }]);
});
