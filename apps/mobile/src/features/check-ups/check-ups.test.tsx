import { screen, waitFor } from '@testing-library/react-native';
import { addDays, DAY_MS, itemsOf, localDay, markAllDone } from '@tidy/domain';
import { addMember, pass, press, renderApp, tapSpot } from '@/testing';

const QUESTION = 'Is it still as you left it?';

async function openAMonthOn(path, completed = 1, who = {}) {
  const ada = addMember(who);
  const clothing = () => ada.server.journey().categories[0];
  const completedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
  for (const category of ada.server.journey().categories.slice(0, completed)) {
    ada.server.edit(markAllDone(category, new Date(completedAt)));
    ada.server.edit([{ type: 'category', id: category.id, set: { completedAt } }]);
  }
  await renderApp(path, { as: ada });
  return { journey: ada.server.journey, clothing };
}

test('a check-up that is due shows on the Dashboard until it is answered', async () => {
  const { journey } = await openAMonthOn('/');
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  await press('Still tidy');
  await waitFor(() => expect(journey().checkUps).toMatchObject([{ answer: 'stillTidy' }]));
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('an item that has crept back returns to the list with a week to do it', async () => {
  const { journey, clothing } = await openAMonthOn('/');
  await press('Not quite');
  await press('Give one item another look');
  await press(itemsOf(clothing())[1].title);
  const dueDate = addDays(localDay(new Date()), 7);
  await waitFor(() => expect(itemsOf(clothing())[1]).toMatchObject({ done: false, dueDate }));
  expect(journey().checkUps).toMatchObject([{ answer: 'creptBack' }]);
});

test('Settings turns check-ups off', async () => {
  const { journey } = await openAMonthOn('/settings');
  await press('Check-ups', 'switch');
  await waitFor(() => expect(journey().checkUpsOn).toBe(false));
});

test('Undo of a reopened item keeps the day of completion, and so the check-up', async () => {
  const { clothing } = await openAMonthOn('/');
  const completedOn = localDay(new Date(clothing().completedAt));
  await press('Not quite');
  await press('Give one item another look');
  await press(itemsOf(clothing())[1].title);
  await waitFor(() => expect(clothing().status).toBe('active'));
  await press('Undo');
  await waitFor(() => expect(clothing().status).toBe('completed'));
  expect(localDay(new Date(clothing().completedAt))).toBe(completedOn);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('a double tap leaves the next category’s check-up unanswered', async () => {
  const { journey } = await openAMonthOn('/', 2);
  await screen.findByText(/^Check-up · Clothing/);
  await tapSpot('Still tidy');
  await screen.findByText(/^Check-up · Books/);
  await tapSpot('Still tidy');
  await pass(5000);
  expect(journey().checkUps).toHaveLength(1);
});

test('beside a check-up, komono’s questions wait and what slipped is one line', async () => {
  await openAMonthOn('/', 3, { startDate: '2026-12-01' });
  await screen.findByText(QUESTION);
  expect(screen.queryByText('Answer them')).toBeNull();
  expect(screen.queryByText(/^Move to/)).toBeNull();
  await press(/^Re-plan from today.*70 items slipped/);
  expect(await screen.findByText('If you re-plan from today')).toBeOnTheScreen();
});
