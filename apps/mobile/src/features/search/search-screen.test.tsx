import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findItem, itemsOf, setHome, writeNotes } from '@tidy/domain';
import { addMember, pass, press, renderApp } from '@/testing';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function withHomes() {
  const ada = addMember();
  const [first, second] = itemsOf(ada.server.journey().categories[0]);
  ada.server.edit([...setHome(first, 'Étagère'), ...writeNotes(second, 'Lent to Zoë')]);
  return { ada, first, second };
}

test('search finds homes and notes without their accents, and opens the item', async () => {
  const { ada, second } = withHomes();
  await renderApp('/checklists', { as: ada });
  await press('Search');
  expect(await screen.findByText('Étagère')).toBeOnTheScreen();

  await type('Items, notes and homes', 'ETAGERE');
  expect(screen.getByText('Where it lives: Étagère')).toBeOnTheScreen();
  await type('Items, notes and homes', 'zebra');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  await type('Items, notes and homes', 'zoe');
  await press(/Lent to Zoë/);
  expect(await screen.findByRole('heading', { name: second.title })).toBeOnTheScreen();
});

test('a chosen home fills the field, and results that have gone stay out of sight', async () => {
  await renderApp('/checklists', { as: withHomes().ada });
  await press('Search');
  await press(/Étagère/);
  expect(screen.getByLabelText('Items, notes and homes')).toHaveDisplayValue('Étagère');
  expect(screen.getByText('Where it lives: Étagère')).toBeOnTheScreen();
  expect(screen.queryByText('Where things live')).toBeNull();

  const rows = () => screen.queryAllByRole('button', { name: /^(Clothing|Books|Papers|Komono)/ });
  await type('Items, notes and homes', 'e');
  await press('Show more');
  expect(rows()).toHaveLength(36);
  await type('Items, notes and homes', 'a');
  expect(rows()).toHaveLength(6);
  await type('Items, notes and homes', 'zoe');
  expect(rows()).toHaveLength(1);
  await type('Items, notes and homes', '');
  expect(rows()).toHaveLength(0);
  expect(screen.getByText('Where things live')).toBeOnTheScreen();
});

test('a home keeps its space through a pause in typing, and a used one takes one press', async () => {
  const { ada, second } = withHomes();
  await renderApp(`/items/${second.id}`, { as: ada });
  await type('Where it lives', 'eta ');
  await pass(1000);
  expect(screen.getByLabelText('Where it lives')).toHaveDisplayValue('eta ');

  await press('Étagère', 'radio');
  await waitFor(() => expect(findItem(ada.server.journey(), second.id).item.home).toBe('Étagère'));
});
