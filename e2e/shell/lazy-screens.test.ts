import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, heading, openTab } from '../testing/screens.ts';

const LAZY_CODE = /\/js\/web\/index-/;

test.use({ serviceWorkers: 'block' });

test('a screen whose code did not arrive says so, and opens on trying again', async ({ phone }) => {
  await phone.route(LAZY_CODE, (route) => route.abort());
  await phone.goto('/settings');
  await expect(heading(phone, 'This screen did not arrive')).toBeVisible();
  await expectAccessible(phone, 'a screen that did not arrive');

  await phone.unroute(LAZY_CODE);
  await button(phone, 'Try again').click();
  await expect(heading(phone, 'Settings')).toBeVisible();
});

test('screens are fetched in the background, before anyone opens them', async ({ phone }) => {
  const fetched = phone.waitForResponse(
    async (response) =>
      LAZY_CODE.test(response.url()) && (await response.text()).includes('ProfileScreen'),
  );
  await phone.reload();
  await fetched;
  await phone.context().setOffline(true);
  await openTab(phone, 'Profile');
  await expect(heading(phone, /^Ada$/)).toBeVisible();
});
