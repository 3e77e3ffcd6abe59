import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { newTidier } from './people.ts';
import type { TestServer } from './test-server.ts';

type Tidier = Awaited<ReturnType<typeof newTidier>>;

/** Sets fields of any record, or creates it, and expects the server to accept that. */
export async function write(
  server: TestServer,
  tidier: Tidier,
  type: string,
  id: string,
  set: object,
) {
  server.advance(1);
  const { body } = await tidier.sync([{ type, id, at: server.clock(), set }]).expect(200);
  expect(body.refused).toEqual([]);
  return id;
}

export function addBag(server: TestServer, tidier: Tidier, fields: object) {
  const set = { planId: tidier.journeyId, destination: 'donate', leaveBy: '2027-03-22', ...fields };
  return write(server, tidier, 'bag', randomUUID(), set);
}

/** Plan settings, a home, a sitting, a bag and a check-up. Gives the ids of the last three. */
export async function addFinishingRecords(server: TestServer, tidier: Tidier, text: string) {
  const [clothing] = (await tidier.view()).categories;
  const pause = { from: '2027-04-01', until: '2027-04-09' };
  const startedAt = '2027-02-27T23:30:00.000Z';
  const sitting = { itemId: tidier.item.id, startedAt, seconds: 1500, kept: 12, letGo: 30 };
  const checkUp = { categoryId: clothing?.id, dueDate: '2027-04-07', answer: 'stillTidy' };
  await write(server, tidier, 'plan', tidier.journeyId, {
    pace: 'sixMonths',
    weekdays: [6, 2],
    pause,
  });
  await write(server, tidier, 'item', tidier.item.id, { home: text });
  return [
    await write(server, tidier, 'sitting', randomUUID(), sitting),
    await addBag(server, tidier, { label: text, goneAt: startedAt }),
    await write(server, tidier, 'checkUp', randomUUID(), checkUp),
  ];
}
