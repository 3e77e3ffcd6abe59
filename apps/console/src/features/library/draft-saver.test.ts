import { ApiError, UnreachableError } from '@tidy/api';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDraftSaver } from './draft-saver.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUp() {
  const server = { item: { version: 0, draft: null }, losesReply: false };
  const browser = { copy: undefined };
  async function api(name, { body }) {
    if (name.endsWith('/publication')) return (server.published = server.item);
    if (body && JSON.stringify(body.draft) !== JSON.stringify(server.item.draft)) {
      if (body.version !== server.item.version) throw new ApiError('edit_conflict', '');
      server.item = { version: body.version + 1, draft: body.draft };
    }
    if (server.losesReply) throw new UnreachableError();
    return server.item;
  }
  const open = () =>
    createDraftSaver({
      id: 'a',
      api,
      copy: browser.copy,
      keepCopy: (copy) => (browser.copy = copy ?? undefined),
    });
  return { server, browser, open };
}

it('takes its own save, whose reply was lost, for no conflict, also after a reload', async () => {
  const { server, browser, open } = setUp();
  const saver = open();
  server.losesReply = true;
  saver.edit({ title: 'One' });
  expect(await saver.save()).toBe(false);
  saver.edit({ title: 'One two' });

  server.losesReply = false;
  expect(await open().save()).toBe(true);
  expect([server.item.draft.title, browser.copy]).toEqual(['One two', undefined]);
});

it('saves what was typed while a save was on its way', async () => {
  const { server, open } = setUp();
  const saver = open();
  saver.edit({ title: 'One' });
  const saving = saver.save();
  await Promise.resolve();
  saver.edit({ title: 'One two' });
  await saving;
  await vi.runAllTimersAsync();
  expect(server.item.draft.title).toBe('One two');
});

it("never lets the server's version replace unsaved writing", async () => {
  const { server, browser, open } = setUp();
  const saver = open();
  saver.edit({ title: 'Mine' });
  server.item = { version: 1, draft: { title: 'Theirs' } };
  saver.receive(server.item);
  await vi.runAllTimersAsync();
  expect([server.item.draft.title, browser.copy.draft.title]).toEqual(['Theirs', 'Mine']);
});

it('publishes with the picture that was still uploading, and takes no edit meanwhile', async () => {
  const { server, open } = setUp();
  const saver = open();
  const upload = Promise.withResolvers();
  saver.edit({ title: 'One' });
  void saver.addPicture(upload.promise);
  const publishing = saver.publish({});
  saver.edit({ title: 'One tw' });
  await vi.runAllTimersAsync();
  expect(server.published).toBeUndefined();
  upload.resolve('picture');
  expect(await publishing).toBe(true);
  expect(server.published.draft).toMatchObject({ title: 'One', imageId: 'picture' });
});

it('publishes nothing when the picture that it waited for fails', async () => {
  const { server, open } = setUp();
  const saver = open();
  saver.edit({ title: 'One' });
  void saver.addPicture(Promise.reject(new UnreachableError()));
  await expect(saver.publish({})).rejects.toBeInstanceOf(UnreachableError);
  expect(server.published).toBeUndefined();
});

it('keeps of my version only the fields that I changed, also after a reload', async () => {
  const { server, open } = setUp();
  const before = open();
  before.edit({ title: 'One', bodyMarkdown: 'Text' });
  await before.save();
  server.item = { version: 2, draft: { ...server.item.draft, title: 'Their title' } };
  before.edit({ bodyMarkdown: 'My text' });

  const saver = open();
  expect(await saver.save()).toBe(false);
  saver.settleConflict('mine');
  await saver.save();
  expect(server.item.draft).toMatchObject({ title: 'Their title', bodyMarkdown: 'My text' });
});
