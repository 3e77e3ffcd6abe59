import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import {
  addMember,
  addNotification,
  addPost,
  backend,
  mockApi,
  press,
  renderApp,
  setOnline,
} from '@/testing';
import { tapPush } from '@/testing/native/notifications';

const addMina = (fields = {}) =>
  addMember({ email: 'mina@example.com', displayName: 'Mina', ...fields });
const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test('a refresh keeps every page while offline, and starts from the top once it is answered', async () => {
  const ada = addMember();
  let first = addPost(ada, { text: 'First page' });
  const second = addPost(ada, { text: 'Second page' });
  const paged = http.get('*/api/feed', ({ request }) =>
    HttpResponse.json(
      request.url.includes('cursor=')
        ? { items: [second], nextCursor: null }
        : { items: [first], nextCursor: `1_${first.id}` },
    ),
  );
  mockApi.use(paged);
  await renderApp('/community', { as: ada });
  await press('Show more');
  await screen.findByText('Second page');

  mockApi.resetHandlers();
  await setOnline(false);
  await press('Refresh');
  await screen.findByText("You're offline");
  expect(screen.getByText('Second page')).toBeOnTheScreen();

  first = addPost(ada, { text: 'Newer' });
  mockApi.use(paged);
  await setOnline(true);
  await press('Refresh');
  expect(await screen.findByText('Newer')).toBeOnTheScreen();
});

test.each(['entry', 'push'])(
  "a comment's %s shows it, though the post was fetched a moment ago",
  async (way) => {
    const ada = addMember();
    const { id: postId, createdAt } = addPost(ada, { text: 'Three boxes out' });
    const { author } = addPost(addMina(), {});
    const target = { kind: 'comment', refId: postId, commentId: randomUUID() };
    addNotification({ kind: 'encourage', refId: postId, actor: author });
    addNotification({ ...target, actor: author });
    await renderApp('/notifications', { as: ada });
    await press(/^Mina encouraged/);
    await screen.findByText(/^No comments yet/);
    await press('Back');

    const comment = { postId, author, text: 'Lovely', held: false, canDelete: true, createdAt };
    backend.comments.push({ id: target.commentId, ...comment });
    await (way === 'entry'
      ? press(/^Mina commented/)
      : act(() => tapPush({ ...target, notificationId: backend.notifications[0].id })));
    expect(await screen.findByText('Lovely')).toBeOnTheScreen();
  },
);

test('the push of a comment that has gone says so', async () => {
  const ada = addMember();
  const { id: refId } = addPost(ada, { text: 'Three boxes out' });
  tapPush({ kind: 'comment', refId, commentId: randomUUID(), notificationId: randomUUID() });
  await renderApp('/', { as: ada });
  expect(await screen.findByText('That comment is no longer available')).toBeOnTheScreen();
});

test("deleting one's post on its own screen leads back to the feed", async () => {
  const ada = addMember();
  addPost(ada, { text: 'Three boxes out', canDelete: true });
  await renderApp('/community', { as: ada });
  await press('Three boxes out', 'link');
  await screen.findByText(/^No comments yet/);
  await press('Options for Ada’s post');
  await press('Delete');
  await screen.findByText('Delete this post?');
  await press('Delete');
  expect(await screen.findByRole('heading', { name: 'Community' })).toBeOnTheScreen();
  expect(screen.queryByText('No longer available')).toBeNull();
});

test('a refresh shows that the user is reinstated', async () => {
  const ada = addMember();
  ada.user.suspended = true;
  await renderApp('/community', { as: ada });
  await screen.findByText('Your part in the community is paused');
  await screen.findByText('Your own posts appear here too.');
  ada.user.suspended = false;
  await press('Refresh');
  await expectGone('Your part in the community is paused');
  expect(screen.getByRole('button', { name: 'New post' })).toBeEnabled();
});

test('someone who is unfollowed leaves the Following list', async () => {
  const [ada, mina] = [addMember(), addMina()];
  backend.follows.push([ada.user.id, mina.user.id]);
  await renderApp(`/users/${ada.user.id}/following`, { as: ada });
  await press('Unfollow');
  expect(await screen.findByText('Not following anyone yet')).toBeOnTheScreen();
});

test("only an editor's post carries the mark, whatever another member is called", async () => {
  addPost(addMina(), { text: 'Welcome' }).author.editor = true;
  addPost(addMember({ email: 'sam@example.com', displayName: 'Mina Editor' }), { text: 'Me too' });
  await renderApp('/community', { as: addMember() });
  await press('Switch to Everyone');
  await screen.findByText('Me too');
  expect(screen.getAllByRole('img', { name: 'Editor' })).toHaveLength(1);
});

test('a bio takes no more lines than it has words for', async () => {
  const { user } = addMina();
  user.bio = `Hello${'\n'.repeat(200)}there`;
  await renderApp(`/users/${user.id}`, { as: addMember() });
  expect((await screen.findByText(/^Hello/)).props.children).toBe('Hello\nthere');
});
