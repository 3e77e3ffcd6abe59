import { launchOptions, signIn, untilInstalled } from '../../scripts/harness/browser.ts';
import { newAddress } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { deliverPush, shownPushes, stubPushService, tapShownPush } from '../testing/pushes.ts';
import { postWithReply } from '../testing/replies.ts';
import { button, field, heading, signInWithCode, text } from '../testing/screens.ts';

// The headless shell shows no notifications.
test.use({ launchOptions });

const registration = (page) =>
  page.waitForResponse((reply) => reply.url().endsWith('/api/device-token') && reply.ok());

async function onboard(page, server) {
  await page.goto('/');
  await signInWithCode(page, server, newAddress());
  await field(page, 'Your name').fill('Ada');
  await button(page, 'Start my journey').click();
  await heading(page, 'Would you like reminders?').waitFor();
}

for (const { name, ...look } of LOOKS) {
  test.describe(`on ${name}`, () => {
    test.use(look);

    test('refusing at the end of Onboarding leaves a banner in Settings', async ({
      page,
      server,
    }) => {
      const service = await stubPushService(page, 'denied');
      await onboard(page, server);
      await expectAccessible(page, 'the offer of notifications');
      await button(page, 'Turn on notifications').click();
      await expect(button(page, 'Start tidying')).toBeVisible();

      await page.goto('/settings');
      await expect(text(page, 'Notifications are blocked on this device')).toBeVisible();
      await expectAccessible(page, 'Settings with its banner');
      await button(page, /^Reminder time/).click();
      await expectAccessible(page, 'the reminder time');
      await page.getByRole('radio', { name: '18:00' }).click();
      await expect(button(page, /^Reminder time/)).toContainText('18:00');
      expect(await service.subscribed()).toBe(false);
    });
  });
}

test('signing out ends the subscription at once, even offline', async ({ page, server }) => {
  const service = await stubPushService(page);
  await onboard(page, server);
  await Promise.all([registration(page), button(page, 'Turn on notifications').click()]);
  await page.goto('/settings');
  await text(page, 'All sent').waitFor();
  expect(await service.subscribed()).toBe(true);

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect.poll(service.subscribed).toBe(false);
});

test('a push is shown once and refreshes the bell, and its tap opens the post as read', async ({
  page,
  server,
  member,
}) => {
  const { endpoint } = await stubPushService(page);
  await page.context().grantPermissions(['notifications']);
  await signIn(page, server, member.email);
  await page.goto('/settings');
  await Promise.all([registration(page), button(page, 'Turn on notifications').click()]);
  await untilInstalled(page);
  await button(page, 'Back').click();
  await button(page, 'Notifications').waitFor();

  const postId = await postWithReply(server, member);
  const { title, body, data } = await server.readPush(endpoint);
  const push = JSON.stringify({ title, body, data });
  await deliverPush(page, push);
  await deliverPush(page, push);
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await expect.poll(() => shownPushes(page)).toEqual([{ title, body }]);

  await tapShownPush(page);
  await expect(page).toHaveURL(new RegExp(`/posts/${postId}\\?comment=`));
  await expect(text(page, 'Socks are paired')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();

  await deliverPush(page, 'not JSON');
  await expect
    .poll(() => shownPushes(page))
    .toEqual([{ title: 'Home Tidying Organizer', body: '' }]);
});

test('a tap that opens the app signed out reaches its post after sign-in', async ({
  page,
  server,
  member,
}) => {
  const postId = await postWithReply(server, member);
  const [entry] = (await member.api('GET /api/notifications')).items;
  await page.goto(`/push/comment/${entry?.id}/${postId}`);
  await signInWithCode(page, server, member.email);
  await expect(page).toHaveURL(`/posts/${postId}`);
  await expect.poll(() => member.api('GET /api/notifications/unread')).toEqual({ count: 0 });
});

test('a tap on a reminder of several items opens the one Checklists tab', async ({ phone }) => {
  await phone.goto('/push/reminder/1');
  await expect(heading(phone, 'Checklists')).toBeVisible();
  await expect(phone).toHaveURL('/checklists');
  await expect(phone.getByRole('tab', { name: 'Home', includeHidden: true })).toHaveCount(1);
});
