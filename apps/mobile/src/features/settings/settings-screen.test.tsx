import { screen, waitFor } from '@testing-library/react-native';
import { itemsOf } from '@tidy/domain';
import {
  addMember,
  backend,
  pass,
  pickDay,
  press,
  renderApp,
  setOnline,
  signInByLink,
} from '@/testing';
import { keychain, preferences } from '@/testing/native/stores';

async function moveStartOffline() {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await screen.findByText('All sent');
  await setOnline(false);
  await press(/Start date/);
  await pickDay('Start date', '2027-04-01');
  await press('Save');
  await screen.findByText('1 waiting');
  return ada;
}

test('a start date changed offline survives a restart and is sent on reconnecting', async () => {
  const ada = await moveStartOffline();
  await renderApp('/settings');
  expect(await screen.findByText('1 April 2027')).toBeOnTheScreen();
  expect(ada.server.journey().startDate).toBe('2027-03-01');

  await setOnline(true);
  await screen.findByText('All sent');
  expect(ada.server.journey().categories[2].dueDate).toBe('2027-04-22');
});

test('a photo that has not been uploaded counts as waiting', async () => {
  const ada = addMember();
  const [item] = itemsOf(ada.server.journey().categories[0]);
  await renderApp(`/items/${item.id}`, { as: ada });
  await screen.findByRole('heading', { name: item.title });
  await setOnline(false);
  await press('Add photo, before');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Before photo 1, Pending' });
  await renderApp('/settings');
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});

test('with everything sent, signing out asks nothing and ends the session', async () => {
  await renderApp('/settings', { as: addMember() });
  await screen.findByText('All sent');
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
  await waitFor(() => expect(backend.sessions.size).toBe(0));
});

test('signing out warns of unsent work, and staying keeps it', async () => {
  await moveStartOffline();
  await press('Sign out');
  await screen.findByText('1 change has not reached the server yet, and would be lost.');
  await press('Stay signed in');
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

test('signing out offline wipes the device at once and ends the session later', async () => {
  const ada = await moveStartOffline();
  const [token] = backend.sessions.keys();
  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByLabelText('E-mail address');
  expect([...preferences.keys()].join()).not.toContain(ada.user.id);

  await renderApp('/');
  await pass(5000);
  expect(backend.sessions.has(token)).toBe(true);
  await setOnline(true);
  await waitFor(() => expect([...keychain.values()].join()).not.toContain(token));
  expect(backend.sessions.has(token)).toBe(false);

  await signInByLink(ada.user.email);
  expect(await screen.findByText('Day 1 of your journey')).toBeOnTheScreen();
  expect(ada.server.journey().startDate).toBe('2027-03-01');
});

const switchOf = (name) => screen.getByRole('switch', { name });

test('the hour and each switch are saved, and the last tap wins', async () => {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await press(/Reminder time/);
  await press('00:00', 'radio');
  for (const name of ['News', 'Community', 'News', 'Weekly mail']) await press(name, 'switch');
  await waitFor(() =>
    expect(ada.user).toMatchObject({
      reminderHour: 0,
      notifyPrefs: { reminders: true, social: false, news: true, weeklyMail: true },
    }),
  );
  expect(switchOf('Community')).not.toBeChecked();
});

test('switches changed offline go back and say so, and all can be saved again', async () => {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await screen.findByText('All sent');
  await setOnline(false);
  await press('News', 'switch');
  await press('Community', 'switch');
  await screen.findByText('Your change was not saved');
  await pass(1000);
  expect(switchOf('News')).toBeChecked();

  await setOnline(true);
  await press('Save again');
  await waitFor(() => expect(screen.queryByText('Your change was not saved')).toBeNull());
  expect(ada.user.notifyPrefs).toMatchObject({ news: false, social: false });
});
