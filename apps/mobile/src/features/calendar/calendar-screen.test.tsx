import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { currentSession, sessionApi } from '@/data/session';
import { addMember, press, refuse, renderApp } from '@/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const addressOf = ({ calendars }) => calendars[0].url;

async function turnOn() {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await press('Calendar');
  await press('Turn on the calendar');
  await screen.findByText('Your private address');
  return ada;
}

test('the address is copied, or handed to the calendar app', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app'));
  const calendarUrl = addressOf(await turnOn());
  await press('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith(calendarUrl);
  await press('Add to my calendar');
  expect(open).toHaveBeenCalledWith(calendarUrl.replace('https:', 'webcal:'));
  expect(await screen.findByText(/Copy the address instead/)).toBeOnTheScreen();
});

test('it is renewed and turned off, each after a question', async () => {
  const ada = await turnOn();
  const first = addressOf(ada);
  await press('Get a new address');
  await press('Replace it');
  await screen.findByText('Your new address is ready');
  expect(addressOf(ada)).not.toBe(first);
  await screen.findByText(addressOf(ada));

  await press('Turn off the calendar');
  await press('Turn off');
  await screen.findByText('Turn on the calendar');
  expect(ada.calendars).toEqual([]);
});

test('a failure to turn it off is shown, with the address that still works', async () => {
  const calendarUrl = addressOf(await turnOn());
  refuse('DELETE /api/journeys/:id/calendar', 'rate_limited');
  await press('Turn off the calendar');
  await press('Turn off');
  await screen.findByText(/Try again in a little while/);
  expect(screen.getByText(calendarUrl)).toBeOnTheScreen();
});

test('the address of an earlier journey is listed, and can be turned off', async () => {
  const ada = await turnOn();
  const body = { id: randomUUID(), startDate: '2027-03-01' };
  await sessionApi(currentSession().token)('POST /api/journeys', { body });
  await renderApp('/calendar', { as: ada });
  await screen.findByText('Addresses of other journeys');
  await screen.findByText('This journey has ended, so its calendar is empty.');
  await press('Turn off');
  await userEvent.press(screen.getAllByRole('button', { name: 'Turn off' }).at(-1));
  await screen.findByText('The calendar is off');
  expect(ada.calendars).toEqual([]);
  expect(screen.queryByText('Addresses of other journeys')).toBeNull();
});
