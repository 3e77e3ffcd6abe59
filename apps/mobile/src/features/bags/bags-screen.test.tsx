import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  addMember,
  addNotification,
  fill,
  pass,
  pickDay,
  press,
  renderApp,
  setOnline,
  tapSpot,
} from '@/testing';

async function addBag(label, destination = 'Donate', day = null) {
  await press('New bag');
  await userEvent.press(await screen.findByRole('radio', { name: destination }));
  await fill('What’s in it (optional)', label);
  if (day) await pickDay(destination === 'Not sure' ? 'Look again on' : 'Leave by', day);
  await press('Add bag');
}

async function openWithBag(...bag) {
  const ada = addMember();
  await renderApp('/bags', { as: ada });
  await addBag(...bag);
  return (expected) => waitFor(() => expect(ada.server.journey().bags).toMatchObject(expected));
}

test('a bag made offline waits on the Dashboard until it is gone, which can be undone', async () => {
  const ada = addMember();
  await renderApp('/checklists', { as: ada });
  await press('Out the door');
  await setOnline(false);
  await addBag('Coats');
  await screen.findByText('Donate · Leaves by 8 March');

  await renderApp('/');
  await press(/^Out the door.*1 bag/);
  await press('It’s gone');
  await screen.findByText('1 bag has gone');
  await pass(1000);
  await press('Undo');
  await press('It’s gone');
  await screen.findByText('1 bag has gone');
  await setOnline(true);
  await waitFor(() =>
    expect(ada.server.journey().bags).toMatchObject([
      { label: 'Coats', goneAt: expect.any(String) },
    ]),
  );
  await renderApp('/');
  await screen.findByText('Day 1 of your journey');
  expect(screen.queryByText('Out the door')).toBeNull();
});

test('a day in the past is refused beside its field', async () => {
  await openWithBag('Coats', 'Donate', '2027-02-28');
  expect(await screen.findByText('Choose today or a later day.')).toBeOnTheScreen();
});

test('what is unsold on its day is offered for donation', async () => {
  const expectStored = await openWithBag('Skis', 'Sell', '2027-03-01');
  await press('Donate it instead');
  await expectStored([{ destination: 'donate', leaveBy: '2027-03-08' }]);
});

test('the “not sure” box stays out of sight until its day', async () => {
  const expectStored = await openWithBag('', 'Not sure');
  await expectStored([{ destination: 'notSure', leaveBy: '2027-05-30' }]);
  expect(screen.queryByText('Let it go')).toBeNull();
  await renderApp('/');
  await screen.findByText('Day 1 of your journey');
  expect(screen.queryByText('Out the door')).toBeNull();
});

test('the Dashboard does not count that box among the bags', async () => {
  const expectStored = await openWithBag('', 'Not sure');
  await addBag('Coats', 'Donate');
  await expectStored([{}, {}]);
  await renderApp('/');
  expect(await screen.findByText(/^1 bag ·/)).toBeOnTheScreen();
});

test.each([
  [['Keep it'], []],
  [['More time'], [{ destination: 'notSure', leaveBy: '2027-03-31' }]],
  [['Let it go', 'Save'], [{ label: 'Letters', destination: 'donate', leaveBy: '2027-03-08' }]],
])('its review is answered with %s', async (buttons, bags) => {
  const expectStored = await openWithBag('Letters', 'Not sure', '2027-03-01');
  await expectStored([{ destination: 'notSure' }]);
  for (const button of buttons) await press(button);
  await expectStored(bags);
});

test('its reminder opens the bags, from the list and from a push', async () => {
  const bag = { id: 'a', label: '', destination: 'sell' };
  addNotification({ kind: 'bags', payload: { reason: 'due', count: 1, bag } });
  await renderApp('/notifications', { as: addMember() });
  await press(/^Not sold yet\?.*Things to sell/);
  expect(await screen.findByRole('heading', { name: 'Out the door' })).toBeOnTheScreen();
  await renderApp('/push/bags/a');
  expect(await screen.findByRole('heading', { name: 'Out the door' })).toBeOnTheScreen();
});

test('a double tap sends one bag out, and not the one that moves up', async () => {
  await openWithBag('Coats');
  await addBag('Boots');
  await screen.findByText('2 bags are waiting');
  await tapSpot('It’s gone');
  await screen.findByText('1 bag has gone');
  await tapSpot('It’s gone');
  await pass(1000);
  expect(screen.getByText('1 bag is waiting')).toBeOnTheScreen();
});
