import { act, screen, waitFor } from '@testing-library/react-native';
import { itemsOf, markAllDone, setHome } from '@tidy/domain';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { addMember, fill, pass, press, renderApp, setDiskFull, setOnline } from '@/testing';

const mockScreen = { awake: false };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockScreen.awake = true;
      return () => void (mockScreen.awake = false);
    }, []),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const MINUTE = 60_000;
const clothes = ({ server }) => itemsOf(server.journey().categories[0]);
const heading = (name) => screen.findByRole('heading', { name });
const later = (ms) => jest.setSystemTime(Date.now() + ms);

async function reachCounters(ada, item = clothes(ada)[1]) {
  await renderApp(`/items/${item.id}`, { as: ada });
  await press('Start tidying');
  await press('Begin');
  await press('Skip');
  await press('Next');
  await heading('Keep or let go');
}

test('the item on offer fits the time, and another can be picked; the screen stays awake until a pause', async () => {
  await renderApp('/', { as: addMember() });
  await press('Start tidying');
  expect(await screen.findByText('Clothing · about 1 h')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('1 h');

  await press('15 min', 'radio');
  await heading('Underwear, socks and tights');
  await press('Pick another');
  await press(/^Shoes and boots/);
  await heading('Shoes and boots');
  expect(screen.getByText('This may take more than one sitting')).toBeOnTheScreen();
  await press('Begin');
  expect(await screen.findByText('of 15 min')).toBeOnTheScreen();
  expect(screen.getByText('Shoes and boots')).toBeOnTheScreen();

  expect(mockScreen.awake).toBe(true);
  await press('Pause the timer');
  await waitFor(() => expect(mockScreen.awake).toBe(false));
});

test('going on from a home that is too long asks first', async () => {
  await reachCounters(addMember());
  await press('Skip');
  await fill('Where it lives', 'x'.repeat(89));
  await press('Next');
  await press('Keep editing');
  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it to 80 characters/);
  await press('Next');
  await press('Discard it');
  await waitFor(() => expect(screen.queryByLabelText('Where it lives')).toBeNull());
});

test('a home that lost to another device is offered back in its step', async () => {
  const ada = addMember();
  await reachCounters(ada);
  await press('Skip');
  await setOnline(false);
  await fill('Where it lives', 'Hall');
  await pass(5000);
  ada.server.edit(setHome(clothes(ada)[1], 'Loft'));
  await setOnline(true);
  await press('Use mine');
  await waitFor(() => expect(clothes(ada)[1].home).toBe('Hall'));
});

test('a whole sitting counts, notes a home, makes a bag and ticks the item', async () => {
  const ada = addMember();
  await reachCounters(ada);
  impactAsync.mockClear();
  for (const name of [/^Keep/, /^Let go/, /^Let go/, /^Keep/, 'Take one back']) await press(name);
  expect(impactAsync).toHaveBeenCalledTimes(5);
  later(12 * MINUTE);
  await press('Next');
  await fill('Where it lives', 'Top drawer');
  await press('Next');
  await press('Skip');
  expect(await screen.findByText('12 min')).toBeOnTheScreen();
  await press('Add a bag');
  await press('Add bag');
  expect(await screen.findByText('Ready to go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add another bag' })).toBeOnTheScreen();
  await press('Mark done');

  await screen.findByRole('button', { name: 'Mark not done' });
  await waitFor(() => expect(clothes(ada)[1]).toMatchObject({ done: true, home: 'Top drawer' }));
  const { sittings, bags } = ada.server.journey();
  expect(sittings).toMatchObject([{ itemId: clothes(ada)[1].id, kept: 1, letGo: 2 }]);
  expect(bags).toMatchObject([{ label: 'Jumpers and cardigans' }]);
});

test('a sitting forgotten overnight goes on from the Dashboard, without the night', async () => {
  const ada = addMember();
  await reachCounters(ada);
  await press(/^Let go/);
  later(14 * 60 * MINUTE);
  await renderApp('/');
  await heading('Jumpers and cardigans');
  expect(screen.queryByRole('button', { name: 'Start tidying' })).toBeNull();

  await press('Go on tidying');
  await screen.findByRole('button', { name: /^Let go\s*1$/ });
  expect(screen.getByText(/^30:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Time is up. Stop when you like.')).toBeOnTheScreen();

  for (const name of ['Next', 'Next', 'Skip', 'Stop for today']) await press(name);
  await screen.findByRole('button', { name: 'Start tidying' });
  await pass(5000);
  const [{ seconds }] = ada.server.journey().sittings;
  expect(Math.floor(seconds / 60)).toBe(30);
  expect(clothes(ada)[1].done).toBe(false);
});

test('the counts are kept when the item is ticked elsewhere', async () => {
  const ada = addMember();
  await reachCounters(ada);
  await press(/^Keep/);
  await renderApp('/');
  await press('Mark done');
  await waitFor(() => expect(ada.server.journey().sittings).toMatchObject([{ kept: 1 }]));
});

test('the counts are kept when a sitting with another item begins', async () => {
  const ada = addMember();
  await reachCounters(ada);
  await press(/^Keep/);
  await renderApp(`/sitting?item=${clothes(ada)[2].id}`);
  await screen.findByText('This ends your sitting with Jumpers and cardigans');
  await press('Begin');
  await heading('Take a before photo');
  await waitFor(() => expect(ada.server.journey().sittings).toMatchObject([{ kept: 1 }]));
});

test('a sitting that cannot be recorded stays under way', async () => {
  await reachCounters(addMember());
  for (const name of [/^Keep/, 'Next', 'Next', 'Skip']) await press(name);
  await pass(5000);
  setDiskFull(true);
  await press('Stop for today');
  await screen.findByText(/couldn’t save that/);
  setDiskFull(false);
  await renderApp('/sitting');
  expect(await heading('That was a good sitting')).toBeOnTheScreen();
});

test('a farewell is offered while deciding on something sentimental', async () => {
  const ada = addMember();
  const { categories } = ada.server.journey();
  ada.server.edit([
    ...categories.slice(0, 4).flatMap((category) => markAllDone(category, new Date())),
    { type: 'category', id: categories[4].id, set: { unlocked: true } },
  ]);
  await reachCounters(ada, itemsOf(categories[4])[0]);
  await press('Say farewell');
  await waitFor(() => expect(screen.queryByText('Keep or let go')).toBeNull());
});

test('an item with a sitting under way offers to go on with it', async () => {
  const ada = addMember();
  await reachCounters(ada);
  await press('Back');
  await press('Go on tidying');
  expect(await heading('Keep or let go')).toBeOnTheScreen();
});

test.each([
  ['the system’s Back', () => router.back()],
  ['a link to another screen', () => router.navigate('/bags')],
])('leaving by %s pauses the timer', async (_, leave) => {
  await reachCounters(addMember());
  later(2 * MINUTE);
  await act(leave);
  later(180 * MINUTE);
  await renderApp('/sitting');
  expect(await screen.findByRole('timer')).toHaveTextContent(/^2:\d\d$/);
});

test('each item’s new bag has a draft of its own', async () => {
  const ada = addMember();
  const [shirts, jumpers] = clothes(ada);
  const label = 'What’s in it (optional)';
  async function openBagFor(item) {
    await reachCounters(ada, item);
    for (const name of [/^Let go/, 'Next', 'Next', 'Skip', 'Add a bag']) await press(name);
    return screen.findByLabelText(label);
  }
  async function endSitting() {
    await press('Close');
    await press('Stop for today');
    await pass(1000);
  }

  await openBagFor(jumpers);
  await fill(label, 'Wool');
  await endSitting();
  expect(await openBagFor(shirts)).toHaveDisplayValue(shirts.title);
  await endSitting();
  expect(await openBagFor(jumpers)).toHaveDisplayValue('Wool');
});

test('a bag that was added is remembered over a restart', async () => {
  await reachCounters(addMember());
  for (const name of [/^Let go/, 'Next', 'Next', 'Skip', 'Add a bag', 'Add bag']) await press(name);
  await screen.findByText('Ready to go');
  await renderApp('/sitting');
  expect(await screen.findByText('Ready to go')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a bag' })).toBeNull();
});

test('a sitting is corrected while under way, and again from its item', async () => {
  const ada = addMember();
  await reachCounters(ada);
  for (const name of [/^Keep/, 'Next', 'Next', 'Skip']) await press(name);
  await press('Correct or discard this sitting');
  await fill('Minutes spent', '1.5');
  await press('Save');
  expect(screen.getByText('Enter a whole number from 0 to 1,440.')).toBeOnTheScreen();
  await fill('Minutes spent', '２０');
  await press('Save');
  await screen.findByText('20 min');
  await press('Stop for today');

  await press(/^1 sitting/);
  await fill('Things let go', '7');
  await press('Save');
  await pass(5000);
  expect(ada.server.journey().sittings).toMatchObject([{ seconds: 1200, kept: 1, letGo: 7 }]);
});

test.each([
  ['under way', ['Correct or discard this sitting']],
  ['that has ended', ['Next', 'Skip', 'Stop for today', /^1 sitting/]],
])('a sitting %s is discarded, and Undo brings it back', async (_, way) => {
  const ada = addMember();
  await reachCounters(ada);
  for (const name of [/^Keep/, 'Next', ...way, 'Discard this sitting']) await press(name);
  await screen.findByRole('button', { name: 'Start tidying' });
  await pass(2000);
  expect(ada.server.journey().sittings).toEqual([]);
  await press('Undo');
  await waitFor(() => expect(ada.server.journey().sittings).toMatchObject([{ kept: 1 }]));
});
