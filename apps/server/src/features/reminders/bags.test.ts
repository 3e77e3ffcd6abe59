import { expect, it } from 'vitest';
import { newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { addBag, write } from '../../testing/finishing.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const goTo = (time: string) => server.advance(Date.parse(time) - server.clock());

async function runOn(day: string) {
  goTo(`${day}T09:00Z`);
  await server.runJob('send-reminders');
}

/** Someone with no item due for years. */
async function tidier() {
  goTo('2027-03-20T12:00Z');
  const member = await newMember(server);
  await member.ok('PATCH /api/me', '', { timeZone: 'UTC', startDate: '2040-01-01' });
  return { ...member, phone: await addPhone(server, member) };
}

it('reminds on the day, then gently, and no more once the bag is gone', async () => {
  const ada = await tidier();
  const id = await addBag(server, ada, { label: 'Coats' });
  for (const day of [21, 22, 23, 24, 25, 26]) {
    await runOn(`2027-03-${day}`);
    await ada.phone.received();
  }
  await write(server, ada, 'bag', id, { goneAt: new Date(server.clock()).toISOString() });
  await runOn('2027-03-29');

  const entries = await ada.notifications();
  const bag = { label: 'Coats', destination: 'donate' };
  expect(entries).toMatchObject([
    { createdAt: '2027-03-25T09:00:00.000Z', payload: { reason: 'overdue', count: 1, bag } },
    { createdAt: '2027-03-22T09:00:00.000Z', payload: { reason: 'due', count: 1, bag } },
  ]);
  expect(await ada.phone.received()).toMatchObject([
    {
      title: 'Ready to leave today',
      data: { kind: 'bags', refId: null, notificationId: entries[1].id },
    },
    { title: 'Still by the door', body: '“Coats” can go along on your next trip out.' },
  ]);
});

it.each([
  ['sell', 'Not sold yet?'],
  ['notSure', 'Time for another look'],
])('words the day of a nameless bag to %s and lists it as bags', async (destination, title) => {
  const ada = await tidier();
  const id = await addBag(server, ada, { destination });
  await runOn('2027-03-22');
  expect(await ada.phone.received()).toMatchObject([{ title }]);
  expect(await ada.notifications()).toMatchObject([
    { kind: 'bags', refId: null, payload: { bag: { id, label: '', destination } } },
  ]);
});

it('makes one entry for all bags, beside the one for items', async () => {
  const ada = await tidier();
  await write(server, ada, 'item', ada.item.id, { dueDate: '2027-03-22' });
  for (const label of ['Coats', 'Shoes']) await addBag(server, ada, { label });
  await runOn('2027-03-22');
  expect((await ada.phone.received()).map(({ title }) => title).toSorted()).toEqual([
    '2 bags are ready to leave',
    'One small step today',
  ]);
});

it('is silent in a pause and with reminders off, and drops the push of a bag that just left', async () => {
  const [paused, muted, quick] = [await tidier(), await tidier(), await tidier()];
  for (const each of [paused, muted]) await addBag(server, each, {});
  const id = await addBag(server, quick, {});
  await write(server, paused, 'plan', paused.journeyId, {
    pause: { from: '2027-03-22', until: '2027-03-22' },
  });
  await muted.ok('PATCH /api/me', '', { notifyPrefs: { reminders: false } });
  await runOn('2027-03-22');
  await write(server, quick, 'bag', id, { goneAt: new Date(server.clock()).toISOString() });

  expect([await paused.notifications(), await muted.notifications()]).toEqual([[], []]);
  expect(await quick.notifications()).toHaveLength(1);
  expect(await quick.phone.received()).toEqual([]);
});
