import { screen, waitFor } from '@testing-library/react-native';
import { currentSession } from '@/data/session';
import {
  addMember,
  backend,
  fill,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';

const LINE = 'Thank you for the long winters';
const DAY = 24 * 3_600_000;
const KEPT = [{ line: LINE, photo: { id: expect.any(String) } }];
const albumOf = ({ server }) => server.journey().farewells;

async function openAlbum() {
  const ada = addMember();
  await renderApp('/farewells', { as: ada });
  await screen.findByText(/Before a dear thing goes/);
  return ada;
}

async function write() {
  await press('Add a farewell');
  await fill('One line', LINE);
  await press('Add photo');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Change the photo', disabled: false });
}

async function add() {
  await write();
  await press('Keep in my album');
  await screen.findByText('Kept in your farewell album');
}

test('a draft outlives a restart, and a farewell made offline goes up by itself', async () => {
  const ada = await openAlbum();
  await setOnline(false);
  await write();
  await renderApp('/');
  await pass(1000);
  jest.setSystemTime(Date.now() + 2 * DAY);
  await renderApp('/farewells/new');
  expect(await screen.findByLabelText('One line')).toHaveDisplayValue(LINE);
  await press('Keep in my album');
  await renderApp('/farewells');
  await screen.findByText('Pending');
  expect(albumOf(ada)).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(albumOf(ada)).toMatchObject(KEPT));
  await press('Add a farewell');
  expect(await screen.findByLabelText('One line')).toHaveDisplayValue('');
});

test('its line can be changed, and deleting it can be undone', async () => {
  const ada = await openAlbum();
  await add();
  await waitFor(() => expect(albumOf(ada)).toMatchObject(KEPT));
  await press(new RegExp(LINE));
  await press('Edit the line');
  await fill('One line', 'Goodbye');
  await press('Save');
  await press('Delete this farewell');
  await waitFor(() => expect(albumOf(ada)).toEqual([]));
  await screen.findByText('Farewell deleted');
  await press('Undo');
  await waitFor(() => expect(albumOf(ada)).toMatchObject([{ ...KEPT[0], line: 'Goodbye' }]));
});

test.each([
  ['never uploads its photo', [], async () => {}],
  ['and brought back uploads it', KEPT, () => press('Undo')],
])('one that is deleted offline %s', async (_, album, then) => {
  const ada = await openAlbum();
  await setOnline(false);
  await add();
  await press(new RegExp(LINE));
  await press('Delete this farewell');
  await screen.findByText('Farewell deleted');
  await then();
  await setOnline(true);
  await pass(20_000);
  await waitFor(() => expect(albumOf(ada)).toMatchObject(album));
  expect(backend.uploads.size).toBe(album.length);
});

test('a refused upload says why, and Retry sends it', async () => {
  const ada = await openAlbum();
  refuse('POST /api/uploads', 'quota_exceeded');
  await add();
  await press(new RegExp(LINE));
  await screen.findByText(/Your photo storage is full/);
  mockApi.resetHandlers();
  await press('Retry');
  await waitFor(() => expect(albumOf(ada)).toMatchObject(KEPT));
});

test.each(['album', 'account'])(
  'it returns to a restored server that lacks the %s',
  async (lost) => {
    const ada = await openAlbum();
    const backup = ada.server.stored();
    await add();
    await waitFor(() => expect(albumOf(ada)).toMatchObject(KEPT));
    await pass(1000);
    ada.server.restore(backup);
    if (lost === 'account') backend.accounts.clear();
    backend.sessions.clear();
    await renderApp();
    await waitFor(() => expect(currentSession()).toBeNull());
    await signInByLink(ada.user.email);
    if (lost === 'account') {
      await press('Bring it back');
      await press('Start my journey');
      await press('Not now');
    }
    await waitFor(() => expect(albumOf(backend.accounts.get(ada.user.email))).toMatchObject(KEPT));
  },
);
