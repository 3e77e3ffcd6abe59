import { randomUUID } from 'node:crypto';
import { itemsOf } from '@tidy/domain';
import ICAL from 'ical.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newMember } from '../../testing/community.ts';
import { addBag, write } from '../../testing/finishing.ts';
import { itemChange } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();
const tokenIn = (url: string) => url.split('/').at(-2) ?? '';
const fetchFeed = (url: string) =>
  server.call('GET /api/calendars/:token/tidying.ics', { params: { token: tokenIn(url) } });

async function eventsAt(url: string) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, startDate, endDate } = new ICAL.Event(component);
    const link = new URL(String(component.getFirstPropertyValue('url')));
    // A time or a zone would show in these.
    const [start, end] = [String(startDate), String(endDate)];
    return { uid, summary, start, end, path: link.pathname, lines: description?.split('\n') };
  });
}

async function subscriber() {
  const member = await newMember(server);
  const url = String((await member.ok('PUT /api/journeys/:id/calendar', member.journeyId)).url);
  const set = (fields: object) => write(server, member, 'item', member.item.id, fields);
  const on = async (day: string) => (await eventsAt(url)).filter(({ start }) => start === day);
  return { ...member, url, set, on };
}

it.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'UTC'])(
  'shows an item due on 22 March as an all-day event on that day, in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const ada = await subscriber();
    await ada.ok('PATCH /api/me', '', { timeZone });
    await ada.set({ dueDate: '2027-03-22', notes: 'A private note', home: 'A private place' });

    const path = `/items/${ada.item.id}`;
    expect((await ada.on('2027-03-22')).filter((event) => event.path === path)).toMatchObject([
      { summary: 'Tidy: Tops and shirts', end: '2027-03-23', lines: [server.url + path] },
    ]);
    const { text, headers } = await fetchFeed(ada.url).expect(200);
    expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(text.replaceAll('\r\n ', '')).not.toContain('private');
  },
);

it('moves an event with its date, and drops it when the item is done', async () => {
  const ada = await subscriber();
  await ada.set({ dueDate: '2027-06-01' });
  const [event] = await ada.on('2027-06-01');
  await ada.set({ dueDate: '2027-06-02' });
  expect([await ada.on('2027-06-01'), await ada.on('2027-06-02')]).toMatchObject([
    [],
    [{ uid: event?.uid }],
  ]);
  await ada.set({ done: true });
  expect(await ada.on('2027-06-02')).toEqual([]);
});

it('makes one event of a hundred items that are due on one day', async () => {
  const ada = await subscriber();
  const fields = {
    subCategoryId: ada.item.subCategoryId,
    title: '<b>Sock</b>',
    dueDate: '2027-06-01',
  };
  await ada
    .sync(Array.from({ length: 100 }, () => itemChange(server, randomUUID(), fields)))
    .expect(200);
  const lines = [
    `${server.url}/journeys/${ada.journeyId}/clothing`,
    ...Array(20).fill('‹b›Sock‹/b›'),
    'and 80 more',
  ];
  expect(await ada.on('2027-06-01')).toMatchObject([
    { summary: 'Tidy Clothing: 100 items', lines },
  ]);
});

it('shows the bags that wait, and one event for many', async () => {
  const ada = await subscriber();
  await addBag(server, ada, { label: 'Coats', leaveBy: '2027-06-01' });
  await addBag(server, ada, { leaveBy: '2027-06-01', goneAt: '2027-03-01T09:00:00.000Z' });
  for (let count = 0; count < 4; count += 1) await addBag(server, ada, { leaveBy: '2027-06-02' });
  expect([await ada.on('2027-06-01'), await ada.on('2027-06-02')]).toMatchObject([
    [{ summary: 'Donate: Coats', path: `/journeys/${ada.journeyId}/bags` }],
    [{ summary: 'Out the door: 4 bags', path: `/journeys/${ada.journeyId}/bags` }],
  ]);
});

it.each([
  [String.raw`a;b,c\d\n"e": <i>`, String.raw`a;b,c\d\n"e": <i>`],
  ['x\r\nEND:VEVENT\r\nBEGIN:VEVENT', 'x END:VEVENT BEGIN:VEVENT'],
  ['bell\u0007next\u0085line', 'bell next line'],
  ['👨‍👩‍👧片'.repeat(40), '👨‍👩‍👧片'.repeat(40)],
])('keeps the title %j as text, in lines that the format allows', async (title, shown) => {
  const ada = await subscriber();
  await ada.set({ title, dueDate: '2027-06-01' });
  expect(await ada.on('2027-06-01')).toMatchObject([{ summary: `Tidy: ${shown}` }]);
  const lines = (await fetchFeed(ada.url)).text.split('\r\n');
  expect(
    lines.filter((line) => Buffer.byteLength(line) > 75 || /[\p{Cc}\uFFFD]/u.test(line)),
  ).toEqual([]);
});

it('still holds an event when everything is done', async () => {
  const ada = await subscriber();
  const items = (await ada.view()).categories.flatMap(itemsOf);
  await ada.sync(items.map(({ id }) => itemChange(server, id, { done: true }))).expect(200);
  expect(await eventsAt(ada.url)).toMatchObject([
    { start: '2027-03-01', path: `/journeys/${ada.journeyId}/home` },
  ]);
});

it('empties the calendar of an ended journey, and goes on listing its address', async () => {
  const { ok, journeyId, url } = await subscriber();
  const next = await ok('POST /api/journeys', '', { id: randomUUID() });
  server.advance(1);
  const nextAddress = await ok('PUT /api/journeys/:id/calendar', next.id);

  const calendar = new ICAL.Component(ICAL.parse((await fetchFeed(url).expect(200)).text));
  expect(calendar.getAllSubcomponents().map(({ name }) => name)).toEqual(['vtimezone']);
  expect(await eventsAt(nextAddress.url)).not.toEqual([]);
  expect((await ok('GET /api/calendars')).items).toEqual([
    { journeyId: next.id, url: nextAddress.url },
    { journeyId, url },
  ]);
});

it('answers 304 until the journey changes', async () => {
  const ada = await subscriber();
  const { etag = '' } = (await fetchFeed(ada.url)).headers;
  server.advance(60_000);
  await fetchFeed(ada.url).set('If-None-Match', etag).expect(304);
  await ada.set({ done: true });
  await fetchFeed(ada.url).set('If-None-Match', etag).expect(200);
});

it('keeps one address until it is renewed or turned off', async () => {
  const { ok, journeyId, url } = await subscriber();
  expect(await ok('PUT /api/journeys/:id/calendar', journeyId)).toEqual({ url });
  const renewed = await ok('POST /api/journeys/:id/calendar/renewal', journeyId);
  expect(await ok('GET /api/journeys/:id/calendar', journeyId)).toEqual(renewed);
  await fetchFeed(url).expect(404);
  await fetchFeed(renewed.url).expect(200);

  await ok('DELETE /api/journeys/:id/calendar', journeyId);
  await fetchFeed(renewed.url).expect(404);
  expect(await ok('GET /api/journeys/:id/calendar', journeyId)).toEqual({ url: null });
});

it('has its secret in no row or log, opens for nothing less, and ends with the account', async () => {
  const { ok, url } = await subscriber();
  const [id = '', secret = ''] = tokenIn(url).split('.');
  await fetchFeed(url).expect(200);
  for (const token of [id, `${id}.`, `${id}.${secret.slice(1)}`, `x.${secret}`]) {
    await fetchFeed(url.replace(tokenIn(url), token)).expect(404);
  }
  await ok('DELETE /api/me');
  await fetchFeed(url).expect(404);

  const traces = JSON.stringify([server.logLines, await server.rows('TABLE calendar_feeds')]);
  expect(traces).toContain('tidying.ics');
  expect(traces).not.toContain(secret);
});

it('allows an address 120 fetches an hour, and its successor as many', async () => {
  const { ok, journeyId, url } = await subscriber();
  for (let count = 0; count < 120; count += 1) await fetchFeed(url).expect(200);
  await fetchFeed(url).expect(429);
  await fetchFeed((await ok('POST /api/journeys/:id/calendar/renewal', journeyId)).url).expect(200);
}, 60_000);
