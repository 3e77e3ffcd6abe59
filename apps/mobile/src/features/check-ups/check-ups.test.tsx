import { screen, waitFor } from '@testing-library/react-native';
import { addDays, DAY_MS, itemsOf, localDay, markAllDone } from '@tidy/domain';
import { addMember, press, renderApp } from '@/testing';

const QUESTION = 'Is it still as you left it?';

async function openAMonthOn(path) {
  const ada = addMember();
  const clothing = () => ada.server.journey().categories[0];
  const completedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
  ada.server.edit(markAllDone(clothing(), new Date(completedAt)));
  ada.server.edit([{ type: 'category', id: clothing().id, set: { completedAt } }]);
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
