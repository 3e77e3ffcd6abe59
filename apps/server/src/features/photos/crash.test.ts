import { expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '../../testing/server-process.ts';
import { createStorage, onPostgres } from '../../testing/storage.ts';
import { quarterColours, smallJpeg, UPRIGHT } from './testing/images.ts';
import { download, filesOf, openPut, outcome, photosOf, put } from './testing/uploading.ts';

it(
  'keeps a confirmed photo through a SIGKILL, and finishes a half-sent one later',
  { timeout: 120_000 },
  async () => {
    const storage = await createStorage();
    onTestFinished(() => storage.remove());
    const first = spawnServer(storage.env);
    const { call, url } = await first.ready();
    const email = 'robin@example.com';
    await call('POST /api/sign-in', { body: { email } });
    const code = await first.printed(/code (\d{6})/);
    const { token, user } = (await call('POST /api/sessions', { body: { email, code } })).body;
    const body = { displayName: 'Robin', timeZone: 'UTC' };
    const params = { id: (await call('POST /api/onboarding', { token, body })).body.journeyId };
    const journey = (await call('GET /api/journeys/:id', { token, params })).body;
    const robin = { token, userId: user.id, item: journey.categories[0].subCategories[0].items[0] };
    const files = () => filesOf(storage.env.DATA_DIR, robin);

    const jpeg = await smallJpeg();
    const before = photosOf({ call }, robin);
    const [confirmed, halfSent] = [await before.add(jpeg), await before.begin()];
    openPut(halfSent.url, jpeg.length).sending.write(jpeg.subarray(0, 300));
    await expect.poll(files, { timeout: 20_000 }).toHaveLength(3);
    await first.stop('SIGKILL');

    const second = await spawnServer(storage.env).ready();
    const after = photosOf(second, robin);
    const leftToTheJob = onPostgres ? ['.scratch'] : [];
    const left = (await files()).map((key) => key.replace(/^\.scratch\/.*/, '.scratch'));
    expect(left).toEqual([...leftToTheJob, ...after.keys(confirmed.id)]);
    await after.get(halfSent.id).expect(404);

    expect(await outcome(put(halfSent.url.replace(url, second.url), jpeg))).toBe('204');
    for (const { id } of [confirmed, halfSent]) {
      expect(await quarterColours(await download((await after.get(id)).body.url))).toEqual(UPRIGHT);
    }
  },
);
