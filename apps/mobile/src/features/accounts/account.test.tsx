import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  accountOf,
  addGuest,
  addMember,
  backend,
  fill,
  pass,
  pickDay,
  press,
  refuse,
  renderApp,
  setOnline,
} from '@/testing';
import { preferences } from '@/testing/native/stores';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));

const keptOf = ({ user }) => [...preferences.keys()].filter((key) => key.includes(user.id));

async function confirmDeletion() {
  await press('Delete account');
  await screen.findByText('Within 28 days');
  await press('I know this cannot be undone', 'switch');
  await press('Delete my account');
}

test('deleting wipes the device, but only once the server has agreed', async () => {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await screen.findByText('All sent');
  await setOnline(false);
  await confirmDeletion();
  await screen.findByText(/Try again shortly/);
  expect(keptOf(ada)).not.toEqual([]);

  await setOnline(true);
  await press('Delete my account');
  await screen.findByText('Your account is deleted');
  expect(backend.accounts.size).toBe(0);
  expect(keptOf(ada)).toEqual([]);
});

test('an owner with guests is told that they lose the journey', async () => {
  const ada = addMember();
  addGuest(ada, addMember({ email: 'ben@example.com', displayName: 'Ben' }), 'helper');
  await renderApp('/settings', { as: ada });
  await press(/Delete account/);
  expect(await screen.findByText('Your guests lose your journey')).toBeOnTheScreen();
});

test('an account can be deleted without finishing Onboarding', async () => {
  await renderApp('/', { as: accountOf('mina@example.com') });
  await confirmDeletion();
  await screen.findByText('Your account is deleted');
  expect(backend.accounts.size).toBe(0);
});

test('the download says what it would lack, and goes to the system’s browser', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/settings', { as: addMember() });
  await screen.findByText('All sent');
  refuse('POST /api/journeys/:id/sync', 'unavailable');
  await press(/Start date/);
  await pickDay('Start date', '2027-04-01');
  await press('Save');
  await press('Download everything');
  await screen.findByText('1 change or photo would be missing');
  await press('Download my data');
  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith('http://localhost:3000/api/export?signature=1'),
  );
});

test('a change of address outlasts a restart and a wrong code', async () => {
  const ada = addMember();
  await renderApp('/account/address', { as: ada });
  await fill('New e-mail address', ' New@Example.com');
  await press('Send me a code');
  await screen.findByLabelText('Six-digit code');
  await renderApp('/account/address');
  await fill('Six-digit code', '000000');
  await screen.findByText(/not the code we sent/);
  expect(ada.user.email).toBe('ada@example.com');

  await fill('Six-digit code', backend.mails[0].code);
  await waitFor(() => expect(ada.user.email).toBe('new@example.com'));
  await renderApp('/settings');
  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('coming back after the code has expired starts from the address that was typed', async () => {
  await renderApp('/account/address', { as: addMember() });
  await fill('New e-mail address', 'new@example.com');
  await press('Send me a code');
  await screen.findByLabelText('Six-digit code');
  await pass(10 * 60 * 1000);
  await renderApp('/account/address');
  expect(await screen.findByLabelText('New e-mail address')).toHaveDisplayValue('new@example.com');
});

test('a refused address is marked in its field until it is edited', async () => {
  await renderApp('/account/address', { as: addMember() });
  refuse('POST /api/me/address', 'invalid_input', 'email');
  await fill('New e-mail address', 'ada@example.com');
  await press('Send me a code');
  await screen.findByText('Refused with invalid_input.');
  expect(screen.queryByText('A code goes there, to check that it is yours.')).toBeNull();
  await fill('New e-mail address', 'new@example.com');
  expect(screen.queryByText('Refused with invalid_input.')).toBeNull();
});

test('the day’s limit on codes says how long it lasts, on Resend too', async () => {
  await renderApp('/account/address', { as: addMember() });
  await fill('New e-mail address', 'new@example.com');
  await press('Send me a code');
  await screen.findByLabelText('Six-digit code');
  refuse('POST /api/me/address', 'rate_limited');
  await press('Resend');
  await screen.findByText(/Try again in a day/);
  await press('Change address');
  await press('Send me a code');
  expect(await screen.findByText(/Try again in a day/)).toBeOnTheScreen();
});
