import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { itemChange, newTidier } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer({ env: { PHOTO_QUOTA_MB: '1' } });
/** 4,000 units, so 125 of them are 1 MB. */
const NOTES = '👍🏽'.repeat(1000);

it('counts the text of all journeys against one quota with photos, and refuses only what adds text', async () => {
  const { token, item, sync } = await newTidier(server);
  const note = (notes) => itemChange(server, item.id, { notes });
  const noted = () =>
    itemChange(server, randomUUID(), {
      subCategoryId: item.subCategoryId,
      title: 'Box',
      notes: NOTES,
    });
  const refusals = async (changes) => (await sync(changes).expect(200)).body.refused;
  const announcePhoto = () =>
    server.call('POST /api/uploads', { token, body: { id: randomUUID(), purpose: 'avatar' } });

  expect(await refusals([note(NOTES), ...Array.from({ length: 99 }, noted)])).toEqual([]);
  await announcePhoto().expect(200);
  const [refusal] = await refusals(Array.from({ length: 30 }, noted));
  expect(refusal).toMatchObject({
    code: 'journey_full',
    message: expect.stringContaining('photos and text'),
  });

  const params = { id: randomUUID() };
  await server.call('POST /api/journeys', { token, body: params }).expect(200);
  const { body: second } = await server.call('GET /api/journeys/:id', { token, params });
  const changes = [
    itemChange(server, second.categories[0].subCategories[0].items[0].id, { notes: NOTES }),
  ];
  const { body } = await server.call('POST /api/journeys/:id/sync', {
    token,
    params,
    body: { cursor: null, changes },
  });
  expect(body.refused).toMatchObject([{ code: 'journey_full' }]);
  expect(await refusals([itemChange(server, item.id, { done: true }), note('Shorter')])).toEqual(
    [],
  );
});

it('refuses a photo when text has used the quota up', async () => {
  const { token, journeyId } = await newTidier(server);
  await server.db.manager.query(
    `UPDATE journeys SET totals = totals || '{"textLength": 500000}' WHERE id = $1`,
    [journeyId],
  );
  const body = { id: randomUUID(), purpose: 'avatar' };
  await server.call('POST /api/uploads', { token, body }).expect(409, /quota_exceeded/);
});
