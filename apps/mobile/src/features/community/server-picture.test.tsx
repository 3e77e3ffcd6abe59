import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/data/session/sign-out';
import { addMember, addPost, pass, renderApp, setOnline } from '@/testing';
import { imageCache } from '@/testing/native/image';

const shown = () => screen.queryAllByTestId('shown-image', { includeHiddenElements: true });
const expectShown = () => waitFor(() => expect(shown()).not.toHaveLength(0));

async function seeAPicture() {
  const ada = addMember();
  const url = 'https://example.com/photo?expires=1';
  const photo = {
    id: randomUUID(),
    phase: 'before',
    width: 4,
    height: 3,
    placeholder: '',
    url,
    thumbnailUrl: url,
  };
  const path = `/posts/${addPost(ada, { photos: [photo] }).id}`;
  await renderApp(path, { as: ada });
  await expectShown();
  await pass(1000);
  return { photo, path, keys: [...imageCache.keys] };
}

test('a picture is cached once whatever its URL, and apart for each account', async () => {
  const { photo, path, keys } = await seeAPicture();
  photo.url = photo.thumbnailUrl = 'https://example.com/photo?expires=2';
  await renderApp(path);
  await pass(20_000);
  await renderApp(path);
  await expectShown();
  await pass(1000);
  expect([...imageCache.keys]).toEqual(keys);
  expect(keys.join()).toContain(photo.id);

  await renderApp(path, { as: addMember({ email: 'bo@example.com' }) });
  await waitFor(() => expect(imageCache.keys.size).toBe(2 * keys.length));
});

test('a picture that the phone has let go comes back with the connection', async () => {
  const { path } = await seeAPicture();
  imageCache.keys.clear();
  await setOnline(false);
  await renderApp(path);
  await pass(1000);
  expect(shown()).toHaveLength(0);
  await setOnline(true);
  await expectShown();
});

test('signing out wipes every picture', async () => {
  await seeAPicture();
  await act(signOut);
  expect(imageCache.keys.size).toBe(0);
});

test('pictures that could not be wiped go at the next start', async () => {
  await seeAPicture();
  imageCache.clearable = false;
  await act(signOut);
  expect(imageCache.keys.size).not.toBe(0);
  imageCache.clearable = true;
  await renderApp('/');
  await waitFor(() => expect(imageCache.keys.size).toBe(0));
});
