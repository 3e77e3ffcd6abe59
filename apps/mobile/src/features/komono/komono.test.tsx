import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { itemsOf, markAllDone } from '@tidy/domain';
import { addMember, press, renderApp } from '@/testing';

const user = userEvent.setup();
const answer = async (question, name) =>
  user.press(within(await screen.findByLabelText(question)).getByRole('radio', { name }));

async function openAtKomono(path) {
  const ada = addMember();
  for (const category of ada.server.journey().categories.slice(0, 3)) {
    ada.server.edit(markAllDone(category, new Date()));
  }
  await renderApp(path, { as: ada });
  return { ada, komono: () => ada.server.journey().categories[3] };
}

test('the Dashboard offers the questions, shows their effect first, and can undo it', async () => {
  const { komono } = await openAtKomono('/');
  const { itemCount } = komono();
  await press('Answer them');
  await answer('A garage?', 'Yes');
  await answer('Any pets?', 'No');
  expect(screen.getByText('Adds 4 items to do.')).toBeOnTheScreen();
  expect(screen.getByText('Marks 2 items “I don’t have any”.')).toBeOnTheScreen();
  await press('Update my list');
  await waitFor(() => expect(komono()).toMatchObject({ itemCount: itemCount + 4, doneCount: 2 }));
  expect(screen.queryByText('Answer them')).toBeNull();

  await press('Undo');
  await waitFor(() => expect(komono()).toMatchObject({ itemCount, doneCount: 0 }));
});

test('declined questions can be answered later from the options', async () => {
  const { ada } = await openAtKomono('/checklists/komono');
  await press('No thanks');
  await waitFor(() => expect(screen.queryByText('Answer them')).toBeNull());
  await press('Options for Komono');
  await user.press(await screen.findByText('Make it fit my home'));
  await answer('A garden?', 'Yes');
  await press('Update my list');
  await waitFor(() => expect(ada.server.journey().komonoAnswers).toEqual({ garden: true }));
});

test('an item splits into the lines that are typed, once each of them fits', async () => {
  const { komono } = await openAtKomono('/checklists/komono');
  await press('Options for Plates and bowls');
  await user.press(await screen.findByText('Split into smaller items'));
  const field = await screen.findByLabelText('Smaller items, one on each line');
  await press('Split');
  expect(screen.getByRole('alert')).toHaveTextContent(/Name at least one/);
  await fireEvent.changeText(field, `Plates\n${'x'.repeat(81)}`);
  expect(screen.getByRole('alert')).toHaveTextContent(/Item 2: This is too long/);

  await fireEvent.changeText(field, 'Plates\nBowls\n');
  await press('Split');
  const titles = () => itemsOf(komono()).map(({ title }) => title);
  await waitFor(() =>
    expect(titles().slice(0, 3)).toEqual(['Plates and bowls', 'Plates', 'Bowls']),
  );
});
