import { screen } from '@testing-library/react-native';
import { itemsOf, setItemDueDate, tickItem } from '@tidy/domain';
import { addMember, pass, pickDay, press, renderApp, setOnline } from '@/testing';

const clothes = ({ server }) => itemsOf(server.journey().categories[0]);

test('a re-plan shows its dates first, keeps a hand-set one, and can be undone', async () => {
  const ada = addMember({ startDate: '2027-02-01' });
  ada.server.edit(setItemDueDate(clothes(ada)[0], '2027-06-01'));
  await renderApp('/', { as: ada });
  await press('Re-plan from today');

  expect(await screen.findByText('Instead of 8 February')).toBeOnTheScreen();
  expect(screen.getByText('1 item keeps the date that you gave it.')).toBeOnTheScreen();
  expect(screen.getByText('As it stands, it ends on 8 March.')).toBeOnTheScreen();
  await press('Use these dates');
  expect(await screen.findByText('As it stands, it ends on 5 April.')).toBeOnTheScreen();
  expect(screen.queryByText('Use these dates')).toBeNull();
  await press('Undo');
  expect(await screen.findByText('As it stands, it ends on 8 March.')).toBeOnTheScreen();
});

test('a pace that was chosen offline outlasts a restart and reaches the server', async () => {
  const ada = addMember();
  await renderApp('/settings', { as: ada });
  await press(/Your plan/);
  await setOnline(false);
  await press('About six months', 'radio');
  await press('Sun', 'checkbox');
  await press('Use these dates');
  await screen.findByText('As it stands, it ends on 28 August.');

  await renderApp('/plan');
  expect(await screen.findByRole('radio', { name: 'About six months' })).toBeChecked();
  await setOnline(true);
  await pass(5000);
  expect(ada.server.journey()).toMatchObject({ pace: 'sixMonths', weekdays: [1, 2, 3, 4, 5, 6] });
});

test('an impossible plan says why, and cannot be used', async () => {
  await renderApp('/plan', { as: addMember() });
  await press('By a date', 'radio');
  await pickDay('Finish date', '2027-02-01');
  expect(screen.getByRole('alert')).toHaveTextContent(/That day has passed/);
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) await press(day, 'checkbox');
  expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one day of the week.');
  expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
});

test('nothing reads as late during a pause, which can be ended early', async () => {
  const ada = addMember({ startDate: '2027-02-15' });
  await renderApp('/plan', { as: ada });
  await press(/Take a pause/);
  await pickDay('Last day', '2027-02-20');
  await press('Pause my plan');
  expect(screen.getByRole('alert')).toHaveTextContent(/can’t come before the first/);
  await pickDay('Last day', '2027-03-14');
  await press('Pause my plan');
  await screen.findByText('As it stands, it ends on 5 April.');

  for (const path of ['/checklists', '/checklists/clothing', '/']) {
    await renderApp(path);
    await screen.findAllByText(/due after your pause/i);
    expect(screen.queryAllByText(/was due|slipped past/i)).toEqual([]);
  }
  expect(await screen.findByText('Paused until 14 March')).toBeOnTheScreen();
  await press('End the pause');
  expect(await screen.findByText('10 items slipped past their date')).toBeOnTheScreen();
  expect(screen.getByText('Ends 22 March')).toBeOnTheScreen();
});

test('the forecast appears once there is a week of work to go on', async () => {
  const ada = addMember({ startDate: '2027-02-20' });
  const ticks = clothes(ada).slice(0, 7);
  ada.server.edit(ticks.flatMap((item, nth) => tickItem(item, new Date(2027, 1, 23 + nth, 8))));
  await renderApp('/plan', { as: ada });
  expect(await screen.findByText('Lately you have done about 7 items a week.')).toBeOnTheScreen();
});

test('new dates that ask for far more than the user’s own pace say so', async () => {
  const ada = addMember({ startDate: '2027-01-01' });
  const ticks = clothes(ada).slice(0, 7);
  ada.server.edit(ticks.flatMap((item, nth) => tickItem(item, new Date(2027, 1, 23 + nth, 8))));
  await renderApp('/plan', { as: ada });
  expect(await screen.findByText(/^It was to end on 5 February/)).toBeOnTheScreen();
  expect(screen.getByText('These dates ask for about 22 items a week')).toBeOnTheScreen();
  await press('About six months', 'radio');
  expect(screen.queryByText(/^These dates ask for/)).toBeNull();
});
