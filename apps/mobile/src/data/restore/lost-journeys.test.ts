import { screen, waitFor } from '@testing-library/react-native';
import { itemsOf, setHome } from '@tidy/domain';
import {
  addGuest,
  addInvitation,
  addMember,
  backend,
  fill,
  leaveAndReturn,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
} from '@/testing';
import { disk } from '@/testing/native/files';
import { afterRestoreSignIn, firstItem, tidy, WORK } from './testing/tidying';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));

const backupOf = (account) => ({ ...account, earlier: [] });

async function beginAnew(account, name) {
  await renderApp('/journeys', { as: account });
  await press('Begin a new journey');
  await fill('Name (optional)', name);
  await press('Start the new journey');
  await screen.findByText(/^Good morning/);
}

/** The name, note and number of photos of each of its journeys, the current one first. */
const workOf = ({ server, earlier = [] }) =>
  [server, ...earlier].map((each) => {
    const { notes, photos } = firstItem({ server: each });
    return [backend.journeyNames.get(each.journeyId), notes, photos.length];
  });

test('every journey begun since the backup comes back, the ended ones as ended', async () => {
  const ada = addMember();
  const backup = backupOf(ada);
  await beginAnew(ada, 'Harbour Road');
  await tidy(ada, 'By the sea');
  const lostIds = [ada.user.journeyId];
  await beginAnew(ada, 'Mill Lane');
  await tidy(ada, 'By the river');
  lostIds.push(ada.user.journeyId);
  Object.assign(ada, backup);
  await afterRestoreSignIn(ada);

  await waitFor(() =>
    expect(workOf(ada)).toEqual([
      ['Mill Lane', 'By the river', 1],
      ['Harbour Road', 'By the sea', 1],
      [undefined, '', 0],
    ]),
  );
  expect([...disk.files.keys()].filter((uri) => lostIds.some((id) => uri.includes(id)))).toEqual(
    [],
  );
  await renderApp('/journeys');
  await screen.findByText('Harbour Road');
  expect(screen.getAllByRole('button', { name: /overall|Open now/ })).toHaveLength(3);
});

test('an account that the server lost gets its ended journey back too', async () => {
  const ada = addMember();
  await tidy(ada, 'The first home');
  await beginAnew(ada, 'Mill Lane');
  await tidy(ada, 'By the river');
  backend.accounts.clear();
  await afterRestoreSignIn(ada);
  await press('Start my journey');
  await press('Not now');

  await waitFor(() =>
    expect(workOf(backend.accounts.get(ada.user.email))).toEqual([
      ['Mill Lane', 'By the river', 1],
      [null, 'The first home', 1],
    ]),
  );
});

test('a journey that could not be begun again at once is, later, with its drafts', async () => {
  const ada = addMember();
  const backup = backupOf(ada);
  await beginAnew(ada, 'Harbour Road');
  await tidy(ada);
  await renderApp('/import');
  await fill('Paste from your notes', 'Oilskins');
  Object.assign(ada, backup);
  refuse('POST /api/journeys', 'rate_limited');
  await afterRestoreSignIn(ada);
  await pass(2000);
  expect(ada.earlier).toEqual([]);

  mockApi.resetHandlers();
  await leaveAndReturn();
  await waitFor(() => expect(firstItem(ada)).toMatchObject(WORK));
  await renderApp('/import');
  expect(await screen.findByLabelText('Paste from your notes')).toHaveDisplayValue('Oilskins');
});

test('a helper whose account was lost keeps unsent work, and sends it after a new link', async () => {
  const ada = addMember();
  const ben = addMember({ email: 'ben@example.com', displayName: 'Ben' });
  addGuest(ada, ben, 'helper');
  await renderApp('/journeys', { as: ben });
  await press(/Ada’s journey/);
  await screen.findByText(/^Good morning/);
  await setOnline(false);
  await renderApp(`/items/${firstItem(ada).id}`);
  await fill('Notes', WORK.notes);
  await press('Add photo, before');
  await press('Choose from library');
  await pass(2000);

  backend.accounts.delete(ben.user.email);
  backend.visits.length = 0;
  ada.server.restore(ada.server.stored());
  backend.sessions.clear();
  await setOnline(true);
  await afterRestoreSignIn(ben);
  await screen.findByText('Your work is still on this device');
  await renderApp(`/join#token=${addInvitation(ada, 'helper').token}`);
  await fill('Your name', 'Ben');
  await press('Join this journey');
  await press('Not now');

  await waitFor(() => expect(firstItem(ada)).toMatchObject(WORK));
  const own = backend.accounts.get(ben.user.email).server.journey();
  expect(own.categories.flatMap(itemsOf).filter(({ notes }) => notes)).toEqual([]);
});

test('a home that differs from the one that another device brought back is offered back', async () => {
  const ada = addMember();
  await renderApp(`/items/${firstItem(ada).id}`, { as: ada });
  ada.server.edit(setHome(firstItem(ada), 'Hall cupboard'));
  await pass(60_000);
  const { server, user } = addMember({ email: 'begun-again@example.com' });
  Object.assign(ada, { server, user: { ...user, id: ada.user.id, email: ada.user.email } });
  backend.accounts.delete(user.email);
  server.edit(setHome(firstItem(ada), 'Attic'));
  await afterRestoreSignIn(ada);
  await pass(2000);

  await renderApp(`/items/${firstItem(ada).id}`);
  expect(await screen.findByText('Hall cupboard')).toBeOnTheScreen();
  expect(firstItem(ada).home).toBe('Attic');
});
