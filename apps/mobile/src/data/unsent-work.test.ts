import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addItem, deleteItem } from '@tidy/domain';
import { addMember, fill, pass, press, renderApp, sendMail, setOnline } from '@/testing';
import { firstItem } from './restore/testing/tidying';

const openItem = (ada) => renderApp(`/items/${firstItem(ada).id}`, { as: ada });

async function loseAConflict(ada) {
  await openItem(ada);
  await screen.findByLabelText('Notes');
  await setOnline(false);
  await fill('Notes', 'a'.repeat(600));
  await pass(5000);
  ada.server.edit([{ type: 'item', id: firstItem(ada).id, set: { notes: 'b'.repeat(600) } }]);
  await setOnline(true);
}

async function typeTooMuch(ada) {
  await openItem(ada);
  await fill('Notes', 'a'.repeat(1050));
}

async function pasteAList(ada) {
  await renderApp('/import', { as: ada });
  await fill('Paste from your notes', 'Oilskins');
}

async function beginAPost(ada) {
  await renderApp('/posts/new', { as: ada });
  await fill('A few words', 'Two bags');
}

async function beginASitting(ada) {
  await openItem(ada);
  await press('Start tidying');
  await press('Begin');
}

test.each([
  ['an unanswered conflict', '1 unsaved text', loseAConflict],
  ['an overlong note', '1 unsaved text', typeTooMuch],
  ['a post', '1 draft', beginAPost],
  ['a pasted list', '1 draft', pasteAList],
  ['a sitting', '1 sitting under way', beginASitting],
])('%s is counted, and both ways of signing out warn of it', async (_, words, work) => {
  await work(addMember());
  await pass(5000);
  await renderApp('/settings');
  await screen.findByText(words);
  expect(screen.queryByText('All sent')).toBeNull();
  const warning = `Unfinished work would be lost: ${words}.`;
  await press('Sign out');
  expect(await screen.findByText(warning)).toBeOnTheScreen();

  await renderApp(`/sign-in/link#token=${sendMail('bo@example.com').linkToken}`);
  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('a draft is not counted while its item is deleted', async () => {
  const ada = addMember();
  const id = randomUUID();
  ada.server.edit(addItem(ada.server.journey().categories[0].subCategories[0], id, 'Scarves'));
  await renderApp(`/items/${id}`, { as: ada });
  await press('Options for Scarves');
  await press('Rename');
  await fill('Title', 'Vests');
  ada.server.edit(deleteItem({ id }));
  await renderApp('/settings');
  expect(await screen.findByText('All sent')).toBeOnTheScreen();

  ada.server.edit([{ type: 'item', id, set: { deleted: false } }]);
  await renderApp('/settings');
  expect(await screen.findByText('1 draft')).toBeOnTheScreen();
});
