import { signIn } from '../../scripts/harness/browser.ts';
import { createMember, newAddress } from '../../scripts/harness/member.ts';
import { startClockedServer } from '../../scripts/harness/running-server.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { stubPushService } from '../testing/pushes.ts';
import { postWithReply } from '../testing/replies.ts';
import { button, field, heading, signInWithCode, text } from '../testing/screens.ts';

function comingSundayNoon() {
  const time = new Date();
  time.setUTCHours(12, 0, 0, 0);
  while (time.getUTCDay() !== 0 || time.getTime() < Date.now())
    time.setUTCDate(time.getUTCDate() + 1);
  return time;
}

test('check 11, deep link: signed in, the weekly mail’s link to a post opens Post Detail', async ({
  page,
}) => {
  const server = await startClockedServer();
  try {
    const ada = await createMember(server);
    const postId = await postWithReply(server, ada);
    await signIn(page, server, ada.email);
    await page.goto(`${server.url}/settings`);
    await page.getByRole('switch', { name: 'Weekly mail' }).click();
    await expect.poll(async () => (await ada.api('GET /api/me')).notifyPrefs.weeklyMail).toBe(true);

    await server.setClock(comingSundayNoon());
    await page.goto(await server.readLine('  | Open the post: '));
    await expect(text(page, 'Socks are paired')).toBeVisible();
    await expect(text(page, 'Well done')).toBeVisible();
    await expect(page).toHaveURL(`${server.url}/posts/${postId}`);
  } finally {
    await server.stop();
  }
});

test('signed out, a link to a post opens it after sign-in, even in the mail’s own tab', async ({
  page,
  server,
  member,
}) => {
  const postId = await postWithReply(server, member);
  await page.goto(`/posts/${postId}`);
  await field(page, 'E-mail address').fill(member.email);
  await button(page, 'Send me a code').click();

  const tab = await page.context().newPage();
  await tab.goto((await server.readMail(member.email)).link);
  await button(tab, 'Sign in').click();
  await expect(text(tab, 'Socks are paired')).toBeVisible();
  await expect(tab).toHaveURL(`/posts/${postId}`);
});

test('a link to a post outlasts sign-in and all of Onboarding', async ({
  page,
  server,
  member,
}) => {
  const postId = await postWithReply(server, member);
  await stubPushService(page);
  await page.goto(`/posts/${postId}`);
  await signInWithCode(page, server, newAddress());
  await field(page, 'Your name').fill('Mina');
  await button(page, 'Start my journey').click();
  await button(page, 'Not now').click();
  await expect(text(page, 'Socks are paired')).toBeVisible();
  await expect(page).toHaveURL(`/posts/${postId}`);
});

test('a malformed link lands somewhere kind', async ({ phone }) => {
  for (const [path, landing] of [
    ['/posts/not-an-id', 'No longer available'],
    ['/posts/%E0%A4%A', 'No longer available'],
    ['/pages/nothing', 'No longer available'],
    ['/posts/1/delete', 'There is nothing here'],
    ['/push/nonsense/1', 'Notifications'],
  ] as const) {
    await phone.goto(path);
    await expect.soft(heading(phone, landing), path).toBeVisible();
  }
});

for (const { name, ...look } of LOOKS) {
  test.describe(`on ${name}`, () => {
    test.use(look);

    test('the pages can be read signed out', async ({ page }) => {
      await page.goto('/');
      await page.getByRole('link', { name: 'Privacy' }).click();
      await expect(heading(page, 'What members can see')).toBeVisible();
      await expectAccessible(page, 'Privacy');
      await button(page, 'Back').click();
      await expect(field(page, 'E-mail address')).toBeVisible();
      await page.goto('/pages/rules');
      await page.getByRole('link', { name: 'get in touch' }).click();
      await expect(heading(page, 'Contact')).toBeVisible();
    });
  });
}
