import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { addMember, addPost, backend, fill, mockApi, press, refuse, renderApp } from '@/testing';

const postButton = () => screen.findByRole('button', { name: 'Post to the community' });

async function openPost(fields = {}) {
  const post = addPost(addMember({ email: 'mina@example.com', displayName: 'Mina' }), {
    text: 'Three boxes out',
    ...fields,
  });
  await renderApp(`/posts/${post.id}`, { as: addMember({ rulesAccepted: true }) });
  return post;
}

test('a first post asks for the rules, and a failed one keeps its draft across a restart', async () => {
  await renderApp('/posts/new', { as: addMember() });
  await press('Question', 'radio');
  expect(await postButton()).toBeDisabled();
  await fill('Your question', 'Keep the manuals?');
  await press('Papers', 'radio');
  refuse('POST /api/posts', 'unavailable');
  await press('Post to the community');
  await press('Agree and post');
  await screen.findByText('Your post was not sent');
  await screen.findByRole('button', { name: 'Retry posting' });

  mockApi.resetHandlers();
  await renderApp('/posts/new');
  await press('Post to the community');
  await screen.findByText('Posted');
  expect(backend.posts).toMatchObject([
    { type: 'question', text: 'Keep the manuals?', categoryKind: 'papers' },
  ]);
});

test('a post that was changed after its first try arrived is not posted again', async () => {
  const ada = addMember({ rulesAccepted: true });
  const sent = [];
  mockApi.events.on('request:start', async ({ request }) => {
    if (request.url.endsWith('/api/posts')) sent.push(await request.clone().json());
  });
  await renderApp('/posts/new', { as: ada });
  await fill('A few words', 'Two bags');
  refuse('POST /api/posts', 'unavailable');
  await press('Post to the community');
  await screen.findByText('Your post was not sent');
  mockApi.resetHandlers();
  addPost(ada, { id: sent[0].id, text: 'Two bags' });

  await fill('A few words', 'Two bags out');
  await press('Retry posting');
  await screen.findByText(/was posted after all/);
  expect(backend.posts).toHaveLength(1);
  expect(screen.getByLabelText('A few words')).toHaveDisplayValue('Two bags out');
});

test('a comment shows beneath the post and empties its field', async () => {
  await openPost();
  await fill('Add a comment', 'Well done');
  await press('Send');
  await screen.findByText('1 comment');
  expect(screen.getByText('Well done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('another member’s post can be shared and reported, but not deleted', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { id } = await openPost();
  await press('Options for Mina’s post');
  expect(screen.queryByText('Delete')).toBeNull();
  await press('Share a link');
  expect(share).toHaveBeenCalledWith({
    [Platform.OS === 'ios' ? 'url' : 'message']: `http://localhost:3000/posts/${id}`,
  });

  await press('Options for Mina’s post');
  await press('Report');
  await press('Unkind', 'radio');
  await press('Send report');
  await waitFor(() =>
    expect(backend.reports).toMatchObject([{ targetType: 'post', targetId: id, reason: 'unkind' }]),
  );
});

test('the menu stays beneath the share sheet until that has closed', async () => {
  let closeSheet;
  jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise((done) => (closeSheet = done)));
  await openPost();
  await press('Options for Mina’s post');
  await press('Share a link');
  expect(screen.getByText('Share a link')).toBeOnTheScreen();
  await act(async () => closeSheet({ action: 'dismissedAction' }));
  expect(screen.queryByText('Share a link')).toBeNull();
});

test('a held post says why, takes no comments and can be deleted', async () => {
  await openPost({ held: true, canDelete: true });
  await screen.findByText('Waiting for an editor');
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
  await press('Options for Mina’s post');
  await press('Delete');
  await press('Delete');
  await screen.findByText('Post deleted');
  expect(backend.posts).toEqual([]);
});
