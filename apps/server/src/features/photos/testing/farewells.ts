import { randomUUID } from 'node:crypto';
import { write } from '../../../testing/finishing.ts';
import type { newTidier } from '../../../testing/people.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import { photosOf } from './uploading.ts';

/** A page of someone's album, with its photo. `upload` asks for that place again. */
export async function addFarewell(
  server: TestServer,
  tidier: Awaited<ReturnType<typeof newTidier>>,
  line = 'Thank you, old friend',
) {
  const set = { planId: tidier.journeyId, line, madeAt: '2027-02-27T23:30:00.000Z' };
  const id = await write(server, tidier, 'farewell', randomUUID(), set);
  const upload = { purpose: 'farewell', farewellId: id, itemId: undefined, phase: undefined };
  return { id, upload, photo: await photosOf(server, tidier).add(undefined, upload) };
}
