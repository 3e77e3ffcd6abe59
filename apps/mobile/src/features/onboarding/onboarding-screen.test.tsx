import { screen } from '@testing-library/react-native';
import { accountOf, fill, pickDay, press, renderApp, setOnline } from '@/testing';

async function open() {
  const account = accountOf('new@example.com');
  await renderApp('/', { as: account });
  await screen.findByText('Plan your journey');
  return account;
}

const previewed = () => screen.getAllByText(/^\d+ (Mar|Apr|May)$/).map((day) => day.props.children);

test('the preview begins from today and follows the start date', async () => {
  await open();
  expect(previewed()).toEqual(['8 Mar', '15 Mar', '22 Mar', '29 Mar', '5 Apr']);
  await pickDay('Start date', '2027-04-01');
  expect(previewed()).toEqual(['8 Apr', '15 Apr', '22 Apr', '29 Apr', '6 May']);
});

test('the answers begin a journey and lead to the Dashboard', async () => {
  const account = await open();
  await fill('Your name', '  Mina ');
  await fill('Your ideal life (optional)', 'A clear desk');
  expect(screen.getByText('Visible to other members on your profile.')).toBeOnTheScreen();
  await press('Keep my goal private', 'switch');
  await press('Start my journey');
  await press('Not now');

  expect(await screen.findByText('Good morning, Mina')).toBeOnTheScreen();
  expect(account.user).toMatchObject({
    displayName: 'Mina',
    idealLifeGoal: 'A clear desk',
    goalsPrivate: true,
    startDate: '2027-03-01',
    timeZone: 'Europe/London',
  });
});

test.each([
  ['Your name', '   ', /blank/],
  ['Your name', '👩‍👩‍👧', /at least 2 characters/],
  ['Your name', 'n'.repeat(41), /40 characters/],
  ['Your ideal life (optional)', 'g'.repeat(301), /300 characters/],
])('bad text in %s is explained and nothing is sent (%#)', async (label, text, message) => {
  const account = await open();
  await fill('Your name', 'Mina');
  await fill(label, text);
  await press('Start my journey');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(account.server).toBeNull();
});

test('offline, every answer survives the failure and a restart', async () => {
  await open();
  await fill('Your name', 'Mina');
  await fill('Your ideal life (optional)', 'A clear desk');
  await press('Keep my goal private', 'switch');
  await setOnline(false);
  await press('Start my journey');
  await screen.findByText(/Try again shortly/);

  await renderApp('/');
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mina');
  expect(screen.getByLabelText('Your ideal life (optional)')).toHaveDisplayValue('A clear desk');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('the preview follows the pace, and an impossible one is not sent', async () => {
  const account = await open();
  await fill('Your name', 'Mina');
  await press('By a date', 'radio');
  await pickDay('Finish date', '2027-02-01');
  await press('Start my journey');
  expect(screen.getByText(/That day has passed/)).toBeOnTheScreen();
  expect(account.server).toBeNull();

  await pickDay('Finish date', '2027-05-30');
  await press('Sun', 'checkbox');
  expect(previewed().at(-1)).toBe('29 May');
  await press('Start my journey');
  await press('Not now');
  expect(await screen.findByText('Ends 29 May')).toBeOnTheScreen();
});
