import { act } from '@testing-library/react-native';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import { addMember, pass, renderApp, signInByLink } from '@/testing';
import { disk } from '@/testing/native/files';
import { remoteClient } from '../remote/client';
import { openSeenPictures } from '../remote/seen-pictures';
import { accountStore, storedAccountIds } from '../storage/account-store';
import { storedJson } from '../storage/stored-json';
import { currentSession } from './session-state';
import { signOut } from './sign-out';

const JPEG = new Uint8Array([1, 2, 3]);

test('work that outlasts a wipe stores nothing, until the account signs in again', async () => {
  const ada = addMember();
  const { id, email } = ada.user;
  await renderApp('/', { as: ada });
  const { queries } = remoteClient(currentSession());
  const store = accountStore(id);
  const download = Promise.withResolvers();
  const pictures = openSeenPictures(
    openPhotoFiles(id, 'seen'),
    storedJson(store, 'seen-pictures'),
    () => download.promise,
  );
  const picture = pictures.find('late.full.jpg', 'https://example.com/late');

  await act(signOut);
  download.resolve(JPEG);
  await picture;
  queries.setQueryData(['late'], 'A private reply');
  store.set('draft.late', 'Private words');
  await expect(openPhotoFiles(id).write('late.full.jpg', JPEG)).rejects.toThrow(/wiped/);
  await pass(1000);
  expect(storedAccountIds()).not.toContain(id);
  expect([...disk.files.keys()].filter((uri) => uri.includes(id))).toEqual([]);

  await signInByLink(email);
  store.set('draft.new', 'Back again');
  await openPhotoFiles(id).write('new.full.jpg', JPEG);
  expect(store.get('draft.new')).toBe('Back again');
  expect(await openPhotoFiles(id).names()).toEqual(['new.full.jpg']);
});
