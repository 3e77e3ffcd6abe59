import { screen, waitFor } from '@testing-library/react-native';
import { addMember, backend, fill, mockApi, press, refuse, renderApp } from '@/testing';
import { disk } from '@/testing/native/files';
import { storedJourneyList } from '../storage/journey-list';
import { afterRestoreSignIn, firstItem, tidy, WORK } from './testing/tidying';

test('a photo that the restored server lacks is uploaded again', async () => {
  const ada = addMember();
  const backup = ada.server.stored();
  await tidy(ada);
  const [{ id }] = firstItem(ada).photos;
  ada.server.restore(backup);
  await afterRestoreSignIn(ada);
  await waitFor(() => expect(firstItem(ada)).toMatchObject({ ...WORK, photos: [{ id }] }));
});

test.each([
  ['account', () => backend.accounts.clear()],
  [
    'journey',
    (ada) => Object.assign(ada, { server: null, user: { ...ada.user, journeyId: null } }),
  ],
])('the work of any %s that the restored server lacks goes into the new one', async (_, lose) => {
  const ada = addMember();
  await tidy(ada);
  // As after any switch back to it.
  const list = storedJourneyList(ada.user.id);
  list.write({ ...list.read(), shownId: ada.user.journeyId });
  lose(ada);
  await afterRestoreSignIn(ada);
  await screen.findByText('Your work is still on this device');
  await press('Start my journey');
  await press('Not now');

  const again = backend.accounts.get(ada.user.email);
  await waitFor(() => expect(firstItem(again)).toMatchObject(WORK));
  expect([...disk.files.keys()].filter((uri) => !uri.includes(again.user.id))).toEqual([]);
});

test('a journey begun after the backup is begun again, and the earlier one stays as it was', async () => {
  const ada = addMember();
  const backup = { ...ada, user: { ...ada.user }, earlier: [] };
  await renderApp('/journeys', { as: ada });
  await press('Begin a new journey');
  await fill('Name (optional)', 'Harbour Road');
  await press('Start the new journey');
  await screen.findByText(/^Good morning/);
  await tidy(ada);
  Object.assign(ada, backup);
  await afterRestoreSignIn(ada);

  await waitFor(() => expect(firstItem(ada)).toMatchObject(WORK));
  expect(backend.journeyNames.get(ada.user.journeyId)).toBe('Harbour Road');
  expect(firstItem(backup)).toMatchObject({ notes: '', photos: [] });
});

test('an app too old for the server says so, and keeps its queue', async () => {
  const ada = addMember();
  await renderApp(`/items/${firstItem(ada).id}`, { as: ada });
  await screen.findByLabelText('Notes');
  refuse('POST /api/journeys/:id/sync', 'app_too_old');
  await fill('Notes', 'Kept for later');
  await screen.findByText('This app needs an update');
  await renderApp();
  await screen.findByText(/Get the new version from your app store/);

  mockApi.resetHandlers();
  await renderApp();
  await waitFor(() => expect(firstItem(ada).notes).toBe('Kept for later'));
});
