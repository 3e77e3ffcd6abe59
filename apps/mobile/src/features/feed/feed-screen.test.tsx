import { screen, waitFor } from '@testing-library/react-native';
import { addMember, addPost, backend, press, refuse, renderApp, setOnline } from '@/testing';

const heart = (count) => screen.findByRole('checkbox', { name: `Encourage, ${count} so far` });

async function openFeed(answers = {}) {
  const mina = addMember({ email: 'mina@example.com', displayName: 'Mina' });
  addPost(mina, { type: 'question', text: 'Keep the manuals?' });
  const post = addPost(mina, { text: 'Three boxes out', encourageCount: 4 });
  await renderApp('/community', { as: addMember(answers) });
  return post;
}

async function openEveryone() {
  const post = await openFeed();
  await press('Switch to Everyone');
  await screen.findByText('Three boxes out');
  return post;
}

test('an empty feed points to Everyone, whose chips narrow it down', async () => {
  await openEveryone();
  await press('Questions', 'radio');
  await screen.findByText('Keep the manuals?');
  expect(screen.queryByText('Three boxes out')).toBeNull();
});

test('a chip that leaves Following empty says so', async () => {
  await openFeed();
  await press('Questions', 'radio');
  expect(await screen.findByText('Nobody you follow has asked a question yet.')).toBeOnTheScreen();
});

test('offline, a post that is in the feed opens', async () => {
  await openEveryone();
  await setOnline(false);
  await press('Three boxes out', 'link');
  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
});

test('with Everyone turned off by the server, nothing points to it', async () => {
  backend.flags = { everyoneFeed: false };
  await openFeed();
  await screen.findByText('Follow people to see their posts');
  expect(screen.queryByText(/Everyone/)).toBeNull();
});

test('an encouragement reaches the server, and one that is refused is taken back', async () => {
  const post = await openEveryone();
  await press('Encourage, 4 so far', 'checkbox');
  await waitFor(() => expect(post.encourageCount).toBe(5));

  refuse('DELETE /api/posts/:id/encouragement', 'rate_limited');
  await press('Encourage, 5 so far', 'checkbox');
  await screen.findByText(/a lot in a short time/);
  expect(await heart(5)).toBeChecked();
});

test('offline, the posts stay and nothing can be sent, until the connection is back', async () => {
  await openEveryone();
  await setOnline(false);
  await screen.findByText("You're offline");
  expect(await heart(4)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled();
  await setOnline(true);
  await waitFor(() => expect(screen.getByRole('button', { name: 'New post' })).toBeEnabled());
});

test('a post that turns out to be gone leaves the feed', async () => {
  await openEveryone();
  backend.posts.shift();
  await press('Three boxes out', 'link');
  await screen.findByText('No longer available');
  refuse('GET /api/feed', 'unavailable');
  await press('Back');
  await screen.findByText('Keep the manuals?');
  await waitFor(() => expect(screen.queryByText('Three boxes out')).toBeNull());
});

test('a suspended member is told why they cannot post', async () => {
  await openFeed({ suspended: true });
  await screen.findByText('Your part in the community is paused');
  expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled();
});
