import { untilInstalled } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { card, openFeed, postsOf, radio, writePost } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { aPhoto, firstItem, shownWidth, uploadPhoto } from '../testing/photos.ts';
import { button, choose, field, heading, text } from '../testing/screens.ts';

const heart = (page, words) => card(page, words).getByRole('checkbox');

async function postPair(member, words) {
  const { id } = await firstItem(member);
  for (const phase of ['after', 'before']) await uploadPhoto(member, id, phase);
  const photoIds = (await firstItem(member)).photos.map((photo) => photo.id);
  return writePost(member, words, { photoIds, categoryKind: 'clothing' });
}

test('check 8, encouraging twice restores the count and notifies the author once', async ({
  server,
  member,
  phone,
  openDevice,
}) => {
  const { id } = await writePost(member, 'The wardrobe closes again');
  const ben = await openDevice(await createMember(server, { displayName: 'Ben' }));
  await openFeed(ben);
  // Both taps come before the first one's reply.
  const slowReply = Promise.withResolvers();
  await ben.route('**/encouragement', (route) => slowReply.promise.then(() => route.continue()));
  const takenBack = ben.waitForResponse((reply) => reply.request().method() === 'DELETE');

  await heart(ben, 'closes again').click();
  await expect(heart(ben, 'closes again')).toHaveText('1');
  await heart(ben, 'closes again').click();
  await expect(heart(ben, 'closes again')).toHaveText('0');
  slowReply.resolve();
  await takenBack;

  await expect(heart(ben, 'closes again')).not.toBeChecked();
  expect(await member.api('GET /api/posts/:id', { params: { id } })).toMatchObject({
    encourageCount: 0,
  });
  const { items } = await member.api('GET /api/notifications', { query: {} });
  expect(items).toMatchObject([{ kind: 'encourage', refId: id }]);
  await openFeed(phone, 'Following');
  await phone
    .getByRole('group', { name: 'New for you' })
    .getByText('Ben encouraged your post')
    .click();
  await expect(phone).toHaveURL(`/posts/${id}`);
});

test('a draft with its photo survives a restart, and a retry after a lost reply posts it once', async ({
  member,
  phone,
}) => {
  await phone.goto('/posts/new');
  await field(phone, 'A few words').fill('Two bags out');
  await button(phone, 'Add photo').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  await (await chooser).setFiles(await aPhoto());
  await button(phone, 'Photo 1').click();
  await button(phone, 'Label as after').click();
  await phone.reload();
  await expect.poll(() => shownWidth(button(phone, 'Photo 1, After'))).toBe(480);

  await phone.route('**/api/posts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(phone, 'Post to the community').click();
  await button(phone, 'Agree and post').click();
  await button(phone, 'Retry').click();

  await expect(card(phone, 'Two bags out')).toBeVisible();
  expect(await postsOf(member)).toMatchObject([
    { text: 'Two bags out', photos: [{ phase: 'after' }] },
  ]);
  await button(phone, 'New post').click();
  await expect(field(phone, 'A few words')).toHaveValue('');
});

test('a refresh at the top of a long feed shows what is new', async ({ server, member, phone }) => {
  const authors = [await createMember(server), await createMember(server)];
  for (const { id } of authors) await member.api('PUT /api/users/:id/follow', { params: { id } });
  for (let nth = 1; nth <= 8; nth++) await writePost(authors[nth % 2], `Drawer ${nth}`);
  await openFeed(phone, 'Following');
  await card(phone, 'Drawer 8').waitFor();
  for (const room of ['Kitchen', 'Hall', 'Attic']) await writePost(member, room);
  await button(phone, 'Refresh').click();
  await expect(card(phone, 'Attic')).toBeInViewport({ ratio: 1 });
  await expect(radio(phone, 'All')).toBeInViewport();
});

test('markup in a name, a post and a comment stays text', async ({ server, phone }) => {
  const markup = '<img src=x onerror="document.title=1"> **bold** <script>throw 1</script>';
  const author = await createMember(server, { displayName: '<b>Eve</b>' });
  await phone.goto(`/posts/${(await writePost(author, markup)).id}`);
  await field(phone, 'Add a comment').fill(markup);
  await button(phone, 'Send').click();
  await button(phone, 'Agree and post').click();
  await expect(card(phone, markup)).toHaveCount(2);
  await expect(text(phone, '<b>Eve</b>')).toBeVisible();
  await expect(phone.getByRole('article').locator('img, b, script')).toHaveCount(0);
});

test('offline, the feed and its pictures are there after a restart, and posting is off', async ({
  member,
  phone,
}) => {
  await postPair(member, 'Seen before the tunnel');
  await untilInstalled(phone);
  await phone.goto('/community');
  await expect.poll(() => shownWidth(button(phone, 'Before photo 1'))).toBe(480);
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('before the tunnel'));
  await phone.context().setOffline(true);
  await phone.reload();

  await expect(text(phone, "You're offline")).toBeVisible();
  await expect.poll(() => shownWidth(button(phone, 'Before photo 1'))).toBe(480);
  await expect(button(phone, 'New post')).toBeDisabled();
  await expect(heart(phone, 'tunnel')).toBeDisabled();

  await writePost(member, 'Written meanwhile');
  await phone.context().setOffline(false);
  await expect(card(phone, 'Written meanwhile')).toBeVisible();
  await expect(button(phone, 'New post')).toBeEnabled();
});

test('deleting an item photo that was posted offers to delete the post too', async ({
  member,
  phone,
}) => {
  await postPair(member, 'Second thoughts');
  await phone.goto(`/items/${(await firstItem(member)).id}`);
  await button(phone, 'Before photo 1').click();
  await button(phone, 'Delete photo').click();
  await button(phone, 'Delete the post too').click();
  await expect.poll(() => postsOf(member)).toEqual([]);
});

for (const { name, ...look } of LOOKS) {
  test(`the community's screens are accessible on ${name}`, async ({
    server,
    member,
    openDevice,
  }) => {
    test.slow();
    const author = await createMember(server, { displayName: 'Mina' });
    await writePost(author, 'Does anyone keep appliance manuals?', {
      type: 'question',
      categoryKind: 'papers',
    });
    await postPair(author, `One Saturday, three boxes out, on ${name}`);
    const page = await openDevice(member, look);

    await openFeed(page, 'Following');
    await heading(page, 'People to follow').waitFor();
    await expectAccessible(page, 'an empty feed');
    await radio(page, 'Everyone').click();
    const post = card(page, `out, on ${name}`);
    await post.getByRole('checkbox').click();
    const [before, after] = await Promise.all(
      ['Before', 'After'].map((phase) => button(post, `${phase} photo 1`).boundingBox()),
    );
    expect([before.y, before.x < after.x]).toEqual([after.y, true]);
    await expectAccessible(page, 'the feed');
    await button(post, 'Before photo 1').click();
    await button(page, 'Next photo').click();
    await heading(page, 'After photo 1').waitFor();
    await expectAccessible(page, 'the viewer');
    await button(page, 'Close').click();

    await post.getByRole('link', { name: '0 comments' }).click();
    await field(page, 'Add a comment').fill('That looks so calm');
    await button(page, 'Send').click();
    await expectAccessible(page, 'the rules');
    await button(page, 'Agree and post').click();
    await card(page, 'so calm').waitFor();
    await expectAccessible(page, 'a post');
    await choose(page, 'Mina’s post', 'Report');
    await radio(page, 'Unkind').click();
    await expectAccessible(page, 'the report sheet');
    await page.goto('/posts/new');
    await field(page, 'A few words').fill('A start');
    await expectAccessible(page, 'a new post');
    await page.goto(`/posts/${member.id}`);
    await heading(page, 'No longer available').waitFor();
    await expectAccessible(page, 'a missing post');
  });
}
