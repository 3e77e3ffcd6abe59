import { describe, expect, it, vi } from 'vitest';
import { newPhotographer } from '../features/photos/testing/photographer.ts';
import { itemChange } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';
import { inPlace } from './testing/in-place.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const { media } = server;
const { backUp, putBack, read } = inPlace(server);

describe('a backup', () => {
  it('holds the moment at which it began, while requests go on being answered', async () => {
    const ada = await newPhotographer(server);
    await ada.add();
    const backup = await backUp({
      ...media,
      async open(key) {
        await ada.sync([itemChange(server, ada.item.id, { done: true })]).expect(200);
        return media.open(key);
      },
    });
    expect((await ada.clothes())[0]?.done).toBe(true);
    await putBack(backup);
    const journey = await read(ada, 'GET /api/journeys/:id', ada.journeyId);
    expect(journey.categories[0].doneCount).toBe(0);
  });

  it('counts the files that the store lacks, and fails when the store does', async () => {
    await (await newPhotographer(server)).add();
    const { files } = await backUp();
    expect(await backUp({ ...media, open: async () => null })).toMatchObject({
      files: 0,
      missingFiles: files,
    });
    const broken = { ...media, open: () => Promise.reject(new Error('The disk is gone.')) };
    await expect(backUp(broken)).rejects.toThrow('was not made: The disk is gone.');
  });
});
