import { QueryClient } from '@tanstack/react-query';
import { deviceStore } from '@/platform/storage/device-store';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import { resetPhone } from '@/testing/phone';
import { storedJson } from '../storage/stored-json';
import { MAX_BYTES, MAX_PICTURES, openSeenPictures } from './seen-pictures';
import { keepCacheStored, MAX_CHARACTERS, MAX_REPLIES } from './stored-cache';

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
});

function start() {
  const client = new QueryClient();
  keepCacheStored(client, deviceStore);
  return client;
}

function remember(client, key, data) {
  client.setQueryData([key], data);
  jest.advanceTimersByTime(300);
}

test('a restart finds the newest replies, and the oldest are let go', () => {
  const client = start();
  for (let nth = 0; nth <= MAX_REPLIES; nth++) remember(client, nth, { nth });
  expect(client.getQueryCache().getAll()).toHaveLength(MAX_REPLIES);
  expect([0, 1].map((nth) => start().getQueryData([nth]))).toEqual([undefined, { nth: 1 }]);

  for (const key of ['older', 'newer']) remember(client, key, 'x'.repeat(MAX_CHARACTERS * 0.6));
  expect(
    start()
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([['newer']]);
});

test('a list that is scrolled far is still stored from its top', () => {
  const client = start();
  remember(client, 'feed', { pages: [1, 2, 3], pageParams: [[], ['a'], ['a', 'b']] });
  remember(client, 'feed', { pages: [2, 3], pageParams: [['a'], ['a', 'b']] });
  expect(start().getQueryData(['feed'])).toEqual({ pages: [1, 2], pageParams: [[], ['a']] });
});

test('pictures are kept up to a count and a size, and the longest unseen goes first', async () => {
  const files = openPhotoFiles('ada');
  const open = () =>
    openSeenPictures(
      files,
      storedJson(deviceStore, 'storedSizes'),
      async (url) => new Uint8Array(Number(url)),
    );
  for (let nth = 0; nth < MAX_PICTURES; nth++) await open().find(`${nth}`, '1');
  const pictures = open();
  await pictures.find('0', '1');
  await pictures.find('one more', '1');
  const names = await files.names();
  expect([names.length, names.includes('0'), names.includes('1')]).toEqual([
    MAX_PICTURES,
    true,
    false,
  ]);

  await pictures.find('huge', `${MAX_BYTES}`);
  expect(await files.names()).toEqual(['huge']);
});

test('a picture that a full device cannot keep is shown from memory, never by its URL', async () => {
  const full = { ...openPhotoFiles('bo'), write: () => Promise.reject(new Error('Full.')) };
  const storedSizes = storedJson(deviceStore, 'storedSizes');
  const pictures = openSeenPictures(full, storedSizes, async () => new Uint8Array([255, 216, 255]));
  expect(await pictures.find('1', 'https://example.com/1')).toBe('data:image/jpeg;base64,/9j/');
});
