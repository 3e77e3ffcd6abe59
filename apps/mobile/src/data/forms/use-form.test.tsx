import { screen, waitFor } from '@testing-library/react-native';
import { addFarewell, addItem, itemsOf } from '@tidy/domain';
import { addBag, changeBag } from '@tidy/domain/bags';
import { randomUUID } from 'node:crypto';
import {
  addMember,
  addPost,
  backend,
  fill,
  leaveAndReturn,
  pass,
  press,
  renderApp,
  tapSpot,
} from '@/testing';
import { asBeforeMigration } from '@/testing/phone';
import { accountStore } from '../storage/account-store';
import { journeyStorage } from '../storage/journey-storage';
import { countDrafts } from './form-drafts';

const LABEL = 'What’s in it (optional)';
const NOTICE = 'Draft from earlier';
const firstItem = (ada) => itemsOf(ada.server.journey().categories[0])[0];
const expectField = async (label, text) =>
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);

async function changeCoats() {
  await press('Options for Coats');
  await press('Change');
}

async function openBag() {
  const ada = addMember();
  const details = { label: 'Coats', destination: 'donate', leaveBy: '2027-03-08' };
  ada.server.edit(addBag(ada.server.journey(), randomUUID(), details));
  await renderApp('/bags', { as: ada });
  await changeCoats();
  return { ada, bag: () => ada.server.journey().bags[0] };
}

test('a sheet reopens on a draft that says it is one, and Discard brings the truth back', async () => {
  await openBag();
  await fill(LABEL, 'Boots');
  await press('Sell', 'radio');
  expect(screen.queryByText(NOTICE)).toBeNull();
  await renderApp('/bags');
  await changeCoats();
  await screen.findByText(NOTICE);
  expect(screen.getByRole('radio', { name: 'Sell' })).toBeChecked();

  await press('Discard');
  await expectField(LABEL, 'Coats');
  await press('Undo');
  await expectField(LABEL, 'Boots');
  await press('Discard');
  await press('Close');
  await changeCoats();
  await expectField(LABEL, 'Coats');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test.each([
  [
    'Rename',
    (ada) => {
      const [id, title] = [randomUUID(), 'Scarves'];
      ada.server.edit(addItem(ada.server.journey().categories[0].subCategories[0], id, title));
      return {
        path: `/items/${id}`,
        buttons: [`Options for ${title}`, 'Rename'],
        label: 'Title',
        stored: title,
      };
    },
  ],
  [
    'a farewell’s line',
    (ada) => {
      const farewell = { id: randomUUID(), line: 'Thank you', madeAt: new Date().toISOString() };
      ada.server.edit(addFarewell(ada.server.journey(), farewell));
      return {
        path: `/farewells/${farewell.id}`,
        buttons: ['Edit the line'],
        label: 'One line',
        stored: farewell.line,
      };
    },
  ],
])('%s says when it opens on a draft, which can be discarded', async (_, prepare) => {
  const ada = addMember();
  const { path, buttons, label, stored } = prepare(ada);
  await renderApp(path, { as: ada });
  for (const name of buttons) await press(name);
  await fill(label, 'Half a thought');
  expect(screen.queryByText(NOTICE)).toBeNull();

  await renderApp(path);
  for (const name of buttons) await press(name);
  await screen.findByText(NOTICE);
  await expectField(label, 'Half a thought');
  await press('Discard');
  await expectField(label, stored);
});

test('an open sheet does not write back a field that another device has changed', async () => {
  const { ada, bag } = await openBag();
  await fill(LABEL, 'Winter coats');
  ada.server.edit(changeBag(bag(), { destination: 'sell', leaveBy: '2027-04-01' }));
  await leaveAndReturn();
  await pass(2000);
  await press('Save');
  await waitFor(() => expect(bag().label).toBe('Winter coats'));
  expect(bag()).toMatchObject({ destination: 'sell', leaveBy: '2027-04-01' });
});

test('a draft from before another device’s rename says which text it was typed over', async () => {
  const { ada, bag } = await openBag();
  await fill(LABEL, 'Winter coats');
  ada.server.edit(changeBag(bag(), { label: 'Jackets' }));
  await leaveAndReturn();
  await pass(2000);
  const sync = jest.spyOn(ada.server, 'sync');
  await press('Save');
  await waitFor(() => expect(bag().label).toBe('Winter coats'));
  expect(sync.mock.calls.flatMap(([{ changes }]) => changes)).toMatchObject([
    { base: { label: 'Coats' } },
  ]);
});

test('saving the suggested due date makes it the user’s own', async () => {
  const ada = addMember();
  const { id, dueDate, title } = firstItem(ada);
  await renderApp(`/items/${id}`, { as: ada });
  await press(`Options for ${title}`);
  await press('Change due date');
  await press('Save');
  await waitFor(() => expect(firstItem(ada)).toMatchObject({ dueDate, dueDateEdited: true }));
});

test('a double tap on Mark done does not reopen the item', async () => {
  const ada = addMember();
  await renderApp(`/items/${firstItem(ada).id}`, { as: ada });
  await tapSpot('Mark done');
  await tapSpot('Mark not done');
  await pass(5000);
  expect(firstItem(ada).done).toBe(true);
});

test('the drafts that 0.2.0 stored open in their forms, but for an unsaved privacy switch', async () => {
  const ada = addMember({ goalsPrivate: true, rulesAccepted: true });
  const post = addPost(ada, { text: 'Out' });
  const tried = { id: randomUUID(), text: 'Well done' };
  const photo = { id: randomUUID(), farewellId: randomUUID(), width: 4, height: 3 };
  const store = accountStore(ada.user.id);
  const old = {
    post: '{"type":"question","text":"Manuals?","categoryKind":"papers"}',
    'post-photos': JSON.stringify([{ id: randomUUID(), phase: 'before' }]),
    'address.typed': 'ada@example.org',
    'profile.name': 'Ada L',
    'profile.bio': '{"not":"json to us"}',
    'profile.goal': 'Calm',
    'profile.audience': 'members',
    'onboarding.name': 'Ada',
    'farewell-line': 'Thank you',
    'farewell-photo': JSON.stringify(photo),
    [`new-bag.${ada.user.journeyId}`]: 'Boots',
    [`comment.${post.id}`]: tried.text,
    [`comment-try.${post.id}`]: JSON.stringify(tried),
  };
  for (const [name, text] of Object.entries(old)) store.set(`draft.${name}`, text);
  asBeforeMigration();

  await renderApp('/posts/new', { as: ada });
  await expectField('Your question', 'Manuals?');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  expect(countDrafts(store)).toBe(3);
  expect(countDrafts(journeyStorage(ada.user, ada.user.journeyId).store)).toBe(3);

  await renderApp('/account/address');
  await expectField('New e-mail address', 'ada@example.org');

  await renderApp('/farewells/new');
  await expectField('One line', 'Thank you');
  expect(screen.getByLabelText('Change the photo')).toBeOnTheScreen();
  await press('Discard');
  expect(screen.queryByLabelText('Change the photo')).toBeNull();

  await renderApp('/bags');
  await press('New bag');
  await expectField(LABEL, 'Boots');

  await renderApp(`/posts/${post.id}`);
  await press('Send');
  await waitFor(() => expect(backend.comments).toMatchObject([tried]));

  await renderApp('/profile/edit');
  await press('Save');
  await screen.findByText('Profile saved');
  expect(ada.user).toMatchObject({
    displayName: 'Ada L',
    bio: old['profile.bio'],
    idealLifeGoal: 'Calm',
    goalsPrivate: true,
  });
});
