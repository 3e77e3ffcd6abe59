import { screen, waitFor } from '@testing-library/react-native';
import {
  addMember,
  addPost,
  backend,
  fill,
  holdBack,
  loseReplies,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
} from '@/testing';

const texts = (writings) => writings.map(({ text }) => text);
const words = () => screen.findByLabelText('A few words');

async function write(text) {
  await renderApp('/community', { as: addMember({ rulesAccepted: true }) });
  await press('New post');
  await fill('A few words', text);
}

async function reconnect() {
  mockApi.resetHandlers();
  await pass(30_000);
}

test('a post cannot be changed while it is sent, so what is published is what shows', async () => {
  await write('Two bags');
  await press('Add photo');
  await press('Choose from library');
  const photo = await screen.findByRole('button', { name: /^Photo 1/ });
  const release = holdBack('POST /api/posts');
  await press('Post to the community');
  await fill('A few words', 'Two bags, and a lamp');
  expect(await words()).toHaveDisplayValue('Two bags');
  expect(photo).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Question' })).toBeDisabled();
  release();
  await screen.findByText('Posted');
  expect(texts(backend.posts)).toEqual(['Two bags']);
});

async function beginSecondPost() {
  const release = holdBack('POST /api/posts');
  await press('Post to the community');
  await press('Back');
  await press('New post');
  expect(await words()).toHaveDisplayValue('');
  await fill('A few words', 'Second');
  release();
}

test('a slow post that arrives leaves alone the one that was begun meanwhile', async () => {
  await write('First');
  await beginSecondPost();
  await screen.findByText('Posted');
  expect(await words()).toHaveDisplayValue('Second');
  await renderApp('/posts/new');
  expect(await words()).toHaveDisplayValue('Second');
});

test('a slow post that fails keeps its draft beside the one that was begun meanwhile', async () => {
  await write('First');
  refuse('POST /api/posts', 'rate_limited');
  await beginSecondPost();
  await screen.findByText('Your post was not sent');
  mockApi.resetHandlers();
  await press('Post to the community');
  await screen.findByText('Posted');
  await press('New post');
  expect(await words()).toHaveDisplayValue('First');
  expect(texts(backend.posts)).toEqual(['Second']);
});

test.each([
  ['Delete it and post this one', ['Two bags']],
  ['Keep it and discard this one', ['Tow bags']],
  ['Keep both', ['Two bags', 'Tow bags']],
])('a post that is corrected after its reply was lost asks each time: %s', async (answer, left) => {
  await write('Tow bags');
  loseReplies('POST /api/posts');
  await press('Post to the community');
  await screen.findByText('Your post was not sent');
  await reconnect();
  await fill('A few words', 'Two bags');
  await press('Retry posting');
  await press('Close');
  await press('Post to the community');
  await press(answer);
  await pass(2000);
  expect(texts(backend.posts)).toEqual(left);
  await renderApp('/posts/new');
  expect(await words()).toHaveDisplayValue('');
});

test('a comment that is corrected after its reply was lost is not doubled', async () => {
  const ada = addMember({ rulesAccepted: true });
  await renderApp(`/posts/${addPost(ada, { text: 'Out' }).id}`, { as: ada });
  await fill('Add a comment', 'Wel done');
  loseReplies('POST /api/posts/:id/comments');
  await press('Send');
  await screen.findByRole('button', { name: 'Retry' });
  await reconnect();
  await fill('Add a comment', 'Well done');
  await press('Retry');
  await screen.findByText('Already posted');
  expect(texts(backend.comments)).toEqual(['Wel done']);
});

test('nothing is posted when the rules are closed while they are being accepted', async () => {
  const ada = addMember();
  await renderApp('/posts/new', { as: ada });
  await fill('A few words', 'Half a tho');
  await press('Post to the community');
  const release = holdBack('PATCH /api/me');
  await press('Agree and post');
  await press('Close');
  release();
  await waitFor(() => expect(ada.user.rulesAccepted).toBe(true));
  await pass(2000);
  expect(backend.posts).toEqual([]);
});

test('under the Questions filter a new post is a question, and its draft stays one', async () => {
  await renderApp('/community', { as: addMember() });
  await press('Questions', 'radio');
  await press('New post');
  await fill('Your question', 'Keep the manuals?');
  await renderApp('/posts/new');
  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Keep the manuals?');
});

test('a post whose reply was lost is not taken for one written in the next journey', async () => {
  await write('First home');
  loseReplies('POST /api/posts');
  await press('Post to the community');
  await screen.findByRole('button', { name: 'Retry' });
  await reconnect();
  await renderApp('/journeys');
  await press('Begin a new journey');
  await press('Start the new journey');
  await screen.findByText(/^Good morning/);

  await renderApp('/posts/new');
  await fill('A few words', 'Second home');
  await press('Post to the community');
  await screen.findByText('Posted');
  expect(texts(backend.posts)).toEqual(['Second home', 'First home']);
});
