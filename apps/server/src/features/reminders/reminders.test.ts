import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../durations.ts';
import { newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { itemChange } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const goTo = (time: string) => server.advance(Date.parse(time) - server.clock());

async function runAt(time: string) {
  goTo(time);
  await server.runJob('send-reminders');
}

/** Someone who signs up at `time`, whose first items are due on `days` and all others years later. */
async function tidier(time: string, days: string[], settings: object = {}) {
  goTo(time);
  const member = await newMember(server);
  await member.ok('PATCH /api/me', '', { timeZone: 'UTC', startDate: '2040-01-01', ...settings });
  const items = await member.clothes();
  const set = async (id: string, fields: object) => {
    server.advance(1);
    expect((await member.sync([itemChange(server, id, fields)])).body.refused).toEqual([]);
  };
  for (const [nth, dueDate] of days.entries()) await set(items[nth].id, { dueDate });
  const reminders = async () =>
    (await member.notifications())
      .filter(({ kind }) => kind === 'reminder')
      .map(
        ({ payload, createdAt }) => `${createdAt.slice(0, 16)} ${payload.reason} ${payload.count}`,
      )
      .toSorted();
  return { ...member, items, set, reminders, phone: await addPhone(server, member) };
}

it("reminds of the one item that is due at the user's hour, by name and without its notes", async () => {
  const ada = await tidier('2027-06-23T00:00Z', ['2027-06-24'], { timeZone: 'Pacific/Auckland' });
  await ada.set(ada.item.id, { notes: 'A private note' });
  await runAt('2027-06-23T20:59:59Z');
  expect(await ada.reminders()).toEqual([]);

  await runAt('2027-06-23T21:00Z');
  const [push, ...more] = await ada.phone.received();
  const entries = await ada.notifications();
  const next = { id: ada.item.id, title: 'Tops and shirts' };
  expect(entries).toMatchObject([{ refId: next.id, payload: { reason: 'due', count: 1, next } }]);
  expect(push).toEqual({
    to: { platform: 'ios', token: ada.phone.token, keys: null },
    title: 'One small step today',
    body: '“Tops and shirts” is next. Start by gathering it in one spot.',
    data: {
      kind: 'reminder',
      journeyId: ada.journeyId,
      refId: next.id,
      notificationId: entries[0].id,
    },
  });
  expect(more).toEqual([]);
});

it('is silent during a pause, and speaks again the day after', async () => {
  const ada = await tidier('2027-07-01T00:00Z', ['2027-07-01']);
  const set = { pause: { from: '2027-07-01', until: '2027-07-02' } };
  await ada.sync([{ type: 'plan', id: (await ada.view()).id, at: server.clock(), set }]);
  for (const day of ['01', '02', '03']) await runAt(`2027-07-${day}T09:00Z`);
  expect(await ada.reminders()).toEqual(['2027-07-03T09:00 overdue 1']);
});

it.each([
  ['a skipped hour', 'Australia/Sydney', 2, '2027-10-03', '2027-10-02T16:00'],
  ['a repeated hour', 'Europe/Paris', 2, '2027-10-31', '2027-10-31T00:00'],
  ['a half-hour zone', 'Asia/Kolkata', 9, '2027-10-03', '2027-10-03T03:30'],
])('reminds once, on the dot, in %s', async (_, timeZone, reminderHour, day, expected) => {
  const hour = Date.parse(`${expected}Z`);
  const at = (minutes: number) => new Date(hour + minutes * MINUTE).toISOString();
  const ada = await tidier(at(-180), [day], { timeZone, reminderHour });
  for (const minutes of [-60, -30, -1, 0, 1, 30, 60, 61, 120]) {
    await runAt(at(minutes));
    expect(await ada.phone.received()).toHaveLength(minutes < 0 ? 0 : 1);
  }
  expect(await ada.reminders()).toEqual([`${expected} due 1`]);
});

it('sends one summary of three overdue items when two workers run at once', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-09', '2027-03-02', '2027-03-09']);
  const workers = [server, await server.another()];
  goTo('2027-03-10T09:00Z');
  for (const job of ['send-reminders', 'push-ios']) {
    await Promise.all(workers.map(async ({ runJob }) => runJob(job)));
  }
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 overdue 3']);
  expect(await ada.phone.received()).toMatchObject([
    { body: expect.stringContaining('Give “Jumpers and cardigans”'), data: { refId: null } },
  ]);
});

it('counts a late item whose reminder is off, and never names it', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-02', '2027-03-11']);
  await ada.set(ada.item.id, { reminderOn: false });
  await runAt('2027-03-10T09:00Z');
  expect(await ada.phone.received()).toMatchObject([
    { body: 'One item is waiting, and there is no rush.', data: { refId: null } },
  ]);
  await runAt('2027-03-12T09:00Z');
  const entries = await ada.notifications();
  expect(entries.map(({ payload }) => [payload.count, payload.next?.title])).toEqual([
    [2, 'Jumpers and cardigans'],
    [1, undefined],
  ]);
});

it('reminds exactly once after a run that broke off halfway', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  await server.rows(
    `ALTER TABLE users ADD CONSTRAINT breaks CHECK (id <> '${ada.userId}') NOT VALID`,
  );
  await expect(runAt('2027-03-10T09:00Z')).rejects.toThrow('breaks');
  await server.rows('ALTER TABLE users DROP CONSTRAINT breaks');
  expect(await ada.reminders()).toEqual([]);
  await runAt('2027-03-10T09:01Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 1']);
  expect(await ada.phone.received()).toHaveLength(1);
});

it('sends one reminder for all that is due, beside the summary, and leaves out silenced items', async () => {
  const ada = await tidier('2027-03-10T08:00Z', [...Array(3).fill('2027-03-10'), '2027-03-09']);
  await ada.set(ada.item.id, { reminderOn: false });
  await runAt('2027-03-10T09:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 2', '2027-03-10T09:00 overdue 1']);
});

it.each([{ done: true }, { deleted: true }, { reminderOn: false }, { dueDate: '2027-03-11' }])(
  'says nothing of an item that was set to %o two days before',
  async (fields) => {
    const ada = await tidier('2027-03-08T12:00Z', ['2027-03-10']);
    await ada.set(ada.item.id, fields);
    await runAt('2027-03-10T09:00Z');
    expect(await ada.reminders()).toEqual([]);
  },
);

it('sends one summary each day while the app stays closed for a week', async () => {
  const ada = await tidier('2027-03-10T12:00Z', ['2027-03-09']);
  for (let passed = 0; passed < 7 * DAY; passed += 3 * HOUR) {
    server.advance(3 * HOUR);
    await server.runJob('send-reminders');
  }
  expect(await ada.reminders()).toEqual(
    [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-03-${day}T09:00 overdue 1`),
  );
});

it('keeps a locked category silent until it unlocks', async () => {
  const ada = await tidier('2027-03-10T08:00Z', []);
  const subCategoryId = (await ada.view()).categories[1].subCategories[0].id;
  await ada.set(randomUUID(), { subCategoryId, title: 'Atlases', dueDate: '2027-03-10' });
  await runAt('2027-03-10T09:00Z');
  await runAt('2027-03-11T09:00Z');
  expect(await ada.reminders()).toEqual([]);

  await ada.sync(ada.items.map(({ id }) => itemChange(server, id, { done: true })));
  await runAt('2027-03-12T09:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-12T09:00 overdue 1']);
});

it('follows a new start date', async () => {
  const ada = await tidier('2027-03-10T08:00Z', [], { startDate: '2027-03-03' });
  await runAt('2027-03-10T09:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 10']);
});

it.each([
  ['two hours', 9, '2027-03-10T11:00Z', ['2027-03-10T09:00 due 1']],
  ['longer', 9, '2027-03-10T11:00:01Z', []],
  ['past midnight', 23, '2027-03-11T00:30Z', ['2027-03-10T23:00 due 1']],
  ['days', 9, '2027-03-13T10:00Z', ['2027-03-13T09:00 overdue 1']],
])('catches up as far as it should after an outage of %s', async (_, reminderHour, back, made) => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10'], { reminderHour });
  await runAt(back);
  expect(await ada.phone.received()).toHaveLength(made.length);
  expect(await ada.reminders()).toEqual(made);
});

it('reminds again when the hour moves to later today, and not when it moves to earlier', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  await runAt('2027-03-10T09:00Z');
  await runAt('2027-03-10T14:30Z');
  await ada.ok('PATCH /api/me', '', { reminderHour: 14 });
  await runAt('2027-03-10T14:31Z');
  await ada.ok('PATCH /api/me', '', { reminderHour: 15 });
  await runAt('2027-03-10T15:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 1', '2027-03-10T15:00 due 1']);
});

it('does not repeat a reminder for someone who flies west', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  await runAt('2027-03-10T09:00Z');
  await ada.ok('PATCH /api/me', '', { timeZone: 'America/New_York' });
  await runAt('2027-03-10T14:00Z');
  await runAt('2027-03-11T14:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 1', '2027-03-11T14:00 overdue 1']);
});

it('keeps a reminder that is about to go when the same settings are saved again', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  goTo('2027-03-10T09:00:10Z');
  await ada.ok('PATCH /api/me', '', { timeZone: 'UTC', reminderHour: 9 });
  await runAt('2027-03-10T09:00:30Z');
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 1']);
});

it('makes neither entry nor push while reminders are off', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10'], {
    notifyPrefs: { reminders: false },
  });
  await runAt('2027-03-10T09:00Z');
  expect([await ada.reminders(), await ada.phone.received()]).toEqual([[], []]);
  await ada.ok('PATCH /api/me', '', { notifyPrefs: { reminders: true } });
  await runAt('2027-03-11T09:00Z');
  expect(await ada.reminders()).toEqual(['2027-03-11T09:00 overdue 1']);
});

it('does not push a reminder whose item was ticked meanwhile', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  await runAt('2027-03-10T09:00Z');
  await ada.set(ada.item.id, { done: true });
  expect(await ada.phone.received()).toEqual([]);
});

it('gives up on a push when the gateway is down for over two hours, and keeps the entry', async () => {
  const ada = await tidier('2027-03-10T08:00Z', ['2027-03-10']);
  await runAt('2027-03-10T09:00Z');
  const down = vi
    .spyOn(server.pusher, 'send')
    .mockResolvedValue({ status: 'failed', reason: '503' });
  await server.runJob('push-ios');
  down.mockRestore();
  goTo('2027-03-10T11:02Z');
  expect(await ada.phone.received()).toEqual([]);
  expect(await ada.reminders()).toEqual(['2027-03-10T09:00 due 1']);
});

it('prepares an agenda before its hour, and still heeds a tick that comes after that', async () => {
  const ada = await tidier('2029-03-08T10:00Z', ['2029-03-09', '2029-03-09']);
  const isStale = async (time: string) => {
    goTo(time);
    await server.runJob('prepare-agendas');
    const stale = 'SELECT agenda_stale FROM journeys WHERE id = $1';
    return (await server.rows(stale, ada.journeyId))[0].agenda_stale;
  };
  expect([await isStale('2029-03-09T07:50Z'), await isStale('2029-03-09T08:50Z')]).toEqual([
    true,
    false,
  ]);
  await ada.set(ada.item.id, { done: true });
  await runAt('2029-03-09T09:00Z');
  expect(await ada.reminders()).toEqual(['2029-03-09T09:00 due 1']);
});
