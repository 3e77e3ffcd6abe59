import { expect } from 'vitest';
import { newTidier } from '../../../testing/people.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import { filesOf, photosOf } from './uploading.ts';

export async function newPhotographer(server: TestServer) {
  const person = await newTidier(server);
  return {
    ...person,
    ...photosOf(server, person),
    files: () => filesOf(server.settings.dataDir, person),
    entries: async () => (await person.clothes())[0]?.photos ?? [],
    async setDeleted(type: string, id: string, deleted: boolean) {
      server.advance(1);
      const { body } = await person.sync([{ type, id, at: server.clock(), set: { deleted } }]);
      expect(body.refused).toEqual([]);
    },
  };
}
