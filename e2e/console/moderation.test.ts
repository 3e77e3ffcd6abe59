import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sendImage } from '@tidy/api';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import {
  button,
  EDITOR,
  enterConsole,
  expect,
  field,
  openSection,
  test,
} from '../testing/console.ts';

const PHOTO = `${import.meta.dirname}/../../apps/server/src/features/library/starter/pictures/books.jpg`;

async function postAs(server, displayName, text) {
  const { api } = await createMember(server, { displayName });
  await api('PATCH /api/me', { body: { rulesAccepted: true } });
  const photoId = randomUUID();
  const { url } = await api('POST /api/uploads', { body: { id: photoId, purpose: 'post' } });
  await sendImage(url, new Uint8Array(await readFile(PHOTO)));
  return api('POST /api/posts', {
    body: { id: randomUUID(), type: 'progress', text, photoIds: [photoId] },
  });
}

const report = (member, { id }, note) =>
  member.api('POST /api/reports', {
    body: { id: randomUUID(), targetType: 'post', targetId: id, reason: 'spam', note },
  });
const sees = (member, { id }) =>
  member
    .api('GET /api/feed', { query: { scope: 'everyone' } })
    .then(({ items }) => items.some((post) => post.id === id));

test('an editor hides, restores, suspends and reinstates, and the log tells of it', async ({
  desk,
  server,
  member,
}) => {
  const markup = '<script>alert(1)</script>';
  const post = await postAs(server, '<i>Jo</i>', markup);
  await report(member, post, '<b>An advert</b>');
  await openSection(desk, 'Reports');
  const card = desk.getByRole('article', { name: 'Post by <i>Jo</i>' });
  const press = (name) => card.getByRole('button', { name }).click();
  const show = (name) => desk.getByRole('radio', { name }).check();
  await expect(card).toContainText(markup);
  await expect(card).toContainText('<b>An advert</b>');
  await expect(card).toContainText('Spam reported by Ada');

  await press('Hide');
  await expect(desk.getByText('Hidden · Post by <i>Jo</i>')).toBeVisible();
  await expect(card).toBeHidden();
  expect(await sees(member, post)).toBe(false);
  await show('Hidden');
  await expect(card.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await press('Suspend');
  await desk.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await press('Reinstate');
  await press('Restore');
  await expect.poll(() => sees(member, post)).toBe(true);

  await report(member, post, 'Again');
  await show('To review');
  await press('Dismiss');
  await expect(card).toBeHidden();
  await openSection(desk, 'Log');
  const entries = desk
    .getByRole('listitem')
    .filter({ hasText: markup })
    .filter({ hasText: EDITOR });
  await expect(entries).toContainText([
    'Reports dismissed',
    'Restored',
    'Member reinstated',
    'Member suspended',
    'Hidden',
  ]);
});

test('a double click decides one report, and Undo takes that back', async ({
  desk,
  server,
  member,
}) => {
  const posts = [await postAs(server, 'Jo', 'One'), await postAs(server, 'Sam', 'Two')];
  for (const post of posts) await report(member, post, 'An advert');
  const seen = () => Promise.all(posts.map((post) => sees(member, post)));
  await desk.clock.install();
  await openSection(desk, 'Reports');
  const { x, y } = await button(desk, 'Hide').first().boundingBox();
  const click = () => desk.mouse.click(x + 10, y + 10);

  // The page's time stands all but still, so the clicks are a double click on any machine.
  await desk.clock.pauseAt(Date.now() + 10_000);
  await click();
  await expect
    .poll(() => desk.clock.runFor(5).then(() => desk.getByRole('article').count()))
    .toBe(1);
  await desk.clock.runFor(200);
  await click();
  await desk.clock.resume();
  await button(desk, 'Hide').click({ trial: true });
  expect(await seen()).toEqual([false, true]);

  await button(desk, 'Undo').click();
  await expect(desk.getByRole('article')).toHaveCount(2);
  expect(await seen()).toEqual([true, true]);
});

test('a listed word holds a post until it is approved', async ({ desk, server, member }) => {
  await openSection(desk, 'Word list');
  await field(desk, 'Words or phrases').fill('crypto, buy now');
  await button(desk, 'Add').click();
  await expect(button(desk, 'Remove buy now')).toBeVisible();
  const post = await postAs(server, 'Mina', 'I found my CRYPTO wallet');
  expect(await sees(member, post)).toBe(false);
  await openSection(desk, 'Reports');
  const card = desk.getByRole('article', { name: 'Post by Mina' });
  await expect(card).toContainText('On the word list: crypto');
  const waiting = await desk.getByRole('article').count();
  await expect(desk.getByRole('link', { name: 'Reports' })).toHaveText(`Reports ${waiting}`);
  await card.getByRole('button', { name: 'Approve' }).click();
  await expect.poll(() => sees(member, post)).toBe(true);
});

test("the console opens beside the app's service worker, and turns a member away", async ({
  phone,
  server,
  member,
}) => {
  await phone.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.goto('/console/reports');
  await enterConsole(phone, server, member.email);
  await expect(phone.getByRole('heading')).toHaveText('This part is for editors');
  await expectAccessible(phone, 'the refusal');
});

for (const { name, viewport, colorScheme } of LOOKS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme });

    test('axe finds nothing in the console, and nothing is wider than the window', async ({
      page,
      server,
      member,
    }) => {
      async function check(screen) {
        await expect(page.getByRole('status', { name: 'Loading' })).toBeHidden();
        await expectAccessible(page, screen);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
          viewport.width,
        );
      }
      await report(
        member,
        await postAs(server, 'Sam', 'Three boxes out, and I can see the wall.'),
        'Selling things',
      );
      await page.goto('/console');
      await field(page, 'Email address').fill(EDITOR);
      await check('sign-in');
      await button(page, 'Send code').click();
      await field(page, 'Code').fill((await server.readMail(EDITOR)).code);
      await check('code');
      await button(page, 'Sign in').click();
      const starter = page.getByRole('link', { name: 'A shelf with room to breathe' });
      await starter.waitFor();
      await check('library');
      await starter.click();
      await field(page, 'Title').waitFor();
      await check('article');

      await openSection(page, 'Library');
      await button(page, 'New draft').click();
      await field(page, 'Title').fill('Later');
      await field(page, 'Text').fill('Not yet.');
      await button(page, 'Schedule').click();
      await check('schedule');
      await page.keyboard.press('Escape');

      await openSection(page, 'Quotes');
      await button(page, 'New quote').click();
      await field(page, 'Quote').fill(`A clear table is best in ${colorScheme}.`);
      await button(page, 'Save').click();
      await check('quote-form');
      await page.keyboard.press('Escape');
      await button(page, 'Cancel').click();
      await button(page, 'Import a file').click();
      const buffer = Buffer.from(
        `Quote,Book,Active\nA ${colorScheme} room can be a calm one.,Home,no\nNo book,,`,
      );
      await page
        .locator('input[type=file]')
        .setInputFiles({ name: 'quotes.csv', mimeType: 'text/csv', buffer });
      await button(page, 'Import 1 quote').waitFor();
      await check('import');
      await button(page, 'Import 1 quote').click();
      await page.getByRole('switch').first().waitFor();
      await check('quotes');

      for (const section of ['Reports', 'Word list', 'Log']) {
        await openSection(page, section);
        await check(section);
      }
    });
  });
}

test("a comment's card shows its post, and a suspension is lifted by its address", async ({
  desk,
  server,
  member,
}) => {
  const post = await postAs(server, 'Noor', 'The shelf is done');
  const sam = await createMember(server, { displayName: 'Sam' });
  await sam.api('PATCH /api/me', { body: { rulesAccepted: true } });
  const body = { id: randomUUID(), text: 'Still a mess' };
  await sam.api('POST /api/posts/:id/comments', { params: { id: post.id }, body });
  await member.api('POST /api/reports', {
    body: { id: randomUUID(), targetType: 'comment', targetId: body.id, reason: 'unkind' },
  });
  await openSection(desk, 'Reports');
  const card = desk.getByRole('article', { name: 'Comment by Sam' });
  await expect(card.getByRole('blockquote')).toContainText('The shelf is done');
  await card.getByRole('button', { name: 'Suspend' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(card).toBeHidden();

  await sam.api('DELETE /api/me');
  await desk.getByRole('radio', { name: 'Suspended' }).check();
  await field(desk, 'Address of the former member').fill(sam.email);
  await button(desk, 'Lift the suspension').click();
  await expect(desk.getByText('Suspension lifted')).toBeVisible();
});
