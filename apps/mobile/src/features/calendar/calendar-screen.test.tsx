import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { addMember, press, refuse, renderApp } from '@/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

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
  const { calendarUrl } = await turnOn();
  await press('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith(calendarUrl);
  await press('Add to my calendar');
  expect(open).toHaveBeenCalledWith(calendarUrl.replace('https:', 'webcal:'));
  expect(await screen.findByText(/Copy the address instead/)).toBeOnTheScreen();
});

test('it is renewed and turned off, each after a question', async () => {
  const ada = await turnOn();
  const first = ada.calendarUrl;
  await press('Get a new address');
  await press('Replace it');
  await screen.findByText('Your new address is ready');
  expect(ada.calendarUrl).not.toBe(first);
  await screen.findByText(ada.calendarUrl);

  await press('Turn off the calendar');
  await press('Turn off');
  await screen.findByText('Turn on the calendar');
  expect(ada.calendarUrl).toBeNull();
});

test('a failure to turn it off is shown, with the address that still works', async () => {
  const { calendarUrl } = await turnOn();
  refuse('DELETE /api/journeys/:id/calendar', 'rate_limited');
  await press('Turn off the calendar');
  await press('Turn off');
  await screen.findByText(/Try again in a little while/);
  expect(screen.getByText(calendarUrl)).toBeOnTheScreen();
});
