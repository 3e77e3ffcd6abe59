import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { addMember, fill, press, renderApp, setOnline } from '@/testing';

const PASTE = 'Paste from your notes';

const ownItems = (member) =>
  member.server
    .journey()
    .categories.flatMap(({ kind, subCategories }) =>
      subCategories.flatMap(({ name, items }) =>
        items.filter(({ isCustom }) => isCustom).map((item) => ({ kind, name, ...item })),
      ),
    );

async function chooseFile(content, size?) {
  const bytes = new Uint8Array(Buffer.from(content));
  const result = { size: size ?? bytes.length, bytes: async () => bytes };
  Object.assign(File, { pickFileAsync: async () => ({ canceled: false, result }) });
  await press('Choose a CSV or Excel file');
}

test('a list pasted offline is previewed, added once, and taken out again later', async () => {
  const ada = addMember();
  await renderApp('/checklists', { as: ada });
  await press('Bring your list');
  await setOnline(false);
  const list = '# Loft\n- [ ] Ski suit\n- [x] Wetsuit\n---';
  await fill(PASTE, list);
  await press('Preview');
  await screen.findByText('Clothing · Loft');
  await screen.findByText('Line 4: ---');
  await press('Add 2 items');
  await screen.findByText('2 items added');
  await setOnline(true);
  await waitFor(() =>
    expect(ownItems(ada)).toMatchObject([
      { name: 'Loft', title: 'Ski suit', done: false },
      { name: 'Loft', title: 'Wetsuit', done: true },
    ]),
  );

  await renderApp('/import');
  await fill(PASTE, list);
  await press('Preview');
  await screen.findByText('Nothing new · 2 are already there · 1 is left out');
  expect(screen.getAllByText('Clothing · Loft')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
  await press('Back');
  await screen.findByText('Your last import added 2 items');
  await press('Undo that import');
  await screen.findByText('2 items taken out');
  await waitFor(() => expect(ownItems(ada)).toEqual([]));
});

test('an ambiguous date is asked about, and a locked category stays locked', async () => {
  const ada = addMember();
  await renderApp('/import', { as: ada });
  await chooseFile('Kategorie;Aufgabe;Fällig am;Preis\nBücher;Krimis;04.05.2027;3');
  await screen.findByText('Which day is 04.05.2027?');
  await screen.findByText('1 item goes into a locked category');
  await screen.findByText('Preis → Not read');
  expect(screen.getByRole('button', { name: 'Choose the date first' })).toBeDisabled();
  await press('5 April 2027', 'radio');
  await press('Add 1 item');
  await waitFor(() =>
    expect(ownItems(ada)).toMatchObject([
      { kind: 'books', title: 'Krimis', dueDate: '2027-04-05' },
    ]),
  );
  expect(ada.server.journey().categories[1].status).toBe('locked');
  await press('Undo');
  await waitFor(() => expect(ownItems(ada)).toEqual([]));
});

test('what is too large, too long or no list is refused with its cause', async () => {
  await renderApp('/import', { as: addMember() });
  await press('Preview');
  await screen.findByText('There are no items in this list.');
  await chooseFile('', 2_000_001);
  await screen.findByText(/larger than 2 MB/);
  await chooseFile('PK\x03\x04\0\0');
  await screen.findByText(/^We read CSV, text and Excel/);
  await chooseFile(`Item\n${'Box\n'.repeat(6000)}`);
  await screen.findByText(/more than the 5,000 items/);
  await chooseFile(Array.from({ length: 5000 }, (_, nth) => `Box ${nth}`).join('\n'));
  await screen.findByText('This list doesn’t fit');
  expect(screen.getByRole('button', { name: 'Add 5,000 items' })).toBeDisabled();
});

test('a table with unknown headings is shown with samples, and the user says what each column is', async () => {
  const ada = addMember();
  await renderApp('/import', { as: ada });
  await chooseFile('Pièce,Chose\nEntrée,Chapeaux\nGrenier,Skis');
  await screen.findByText('3 new items');
  await press('The columns have headings', 'switch');
  await screen.findByText('Chapeaux · Skis');
  await press(/^Chose → Notes/);
  await press('Item', 'radio');
  await press(/^Pièce → Notes/);
  await press('Sub-category', 'radio');
  await press('Add 2 items');
  await waitFor(() =>
    expect(ownItems(ada)).toMatchObject([
      { name: 'Entrée', title: 'Chapeaux', notes: '' },
      { name: 'Grenier', title: 'Skis', notes: '' },
    ]),
  );
});

test('a heading is made an item, and an item a heading', async () => {
  const ada = addMember();
  await renderApp('/import', { as: ada });
  await fill(PASTE, 'Capes\n  Waders\nLoft\nSkis');
  await press('Preview');
  await screen.findByText('Clothing · Capes');
  await press('Capes');
  await press('Make it an item');
  await screen.findByText('4 new items');
  await press('Loft');
  await press('Make it a heading');
  await press('Add 3 items');
  await waitFor(() =>
    expect(ownItems(ada)).toMatchObject([
      { name: 'My list', title: 'Capes' },
      { name: 'My list', title: 'Waders' },
      { name: 'Loft', title: 'Skis' },
    ]),
  );
});

test('undoing an import leaves the item that was worked on, and says so first', async () => {
  const ada = addMember();
  await renderApp('/import', { as: ada });
  await fill(PASTE, 'Capes\nWaders');
  await press('Preview');
  await press('Add 2 items');
  await press('Capes', 'checkbox');
  await waitFor(() => expect(ownItems(ada)[0]).toMatchObject({ done: true }));
  await renderApp('/import');
  await screen.findByText('1 has been worked on since, and will stay.');
  await press('Undo that import');
  await waitFor(() => expect(ownItems(ada)).toMatchObject([{ title: 'Capes' }]));
});
