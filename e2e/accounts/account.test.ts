import { readFile } from 'node:fs/promises';
import { newAddress } from '../../scripts/harness/member.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, field, heading, signInWithCode, text } from '../testing/screens.ts';

const storedNames = (page) =>
  page.evaluate(async () =>
    [...Object.keys(localStorage), ...(await indexedDB.databases()).map(({ name }) => name)].join(),
  );

for (const { name, ...look } of LOOKS) {
  test.describe(`on ${name}`, () => {
    test.use(look);

    test('the account is downloaded and deleted from its public page, and every device is wiped', async ({
      page,
      server,
      member,
      openDevice,
    }) => {
      const tablet = await openDevice(member);
      expect(await storedNames(tablet)).toContain(member.id);
      await page.goto('/pages/delete-account');
      await page.getByRole('link', { name: 'Settings' }).click();
      await signInWithCode(page, server, member.email);
      await button(page, 'Delete account').click();
      await expect(button(page, 'Delete my account')).toBeDisabled();

      const [file] = await Promise.all([
        page.waitForEvent('download'),
        button(page, 'Download my data').click(),
      ]);
      expect(file.suggestedFilename()).toMatch(/^home-tidying-[\d-]+\.zip$/);
      expect(await readFile(await file.path(), 'latin1')).toMatch(/^PK.*\.csv/s);

      await page.getByRole('switch', { name: 'I know this cannot be undone' }).click();
      await expectAccessible(page, 'deleting the account');
      await button(page, 'Delete my account').click();
      await text(page, 'Your account is deleted').waitFor();
      await tablet.reload();
      for (const device of [page, tablet]) {
        await expect(text(device, 'Your account is deleted')).toBeVisible();
        await expect.poll(() => storedNames(device)).not.toContain(member.id);
      }
      await expectAccessible(page, 'Welcome after a deletion');
    });

    test('the address changes once the code sent to the new one is entered', async ({
      phone,
      server,
      member,
    }) => {
      const address = newAddress();
      await phone.goto('/settings');
      await button(phone, /^E-mail/).click();
      await field(phone, 'New e-mail address').fill(address);
      await expectAccessible(phone, 'the new address');
      await button(phone, 'Send me a code').click();
      await field(phone, 'Six-digit code').waitFor();
      await expectAccessible(phone, 'the new address’s code');
      await field(phone, 'Six-digit code').fill(await server.readLine('  |     '));
      await expect(button(phone, /^E-mail/)).toContainText(address);
      expect((await member.api('GET /api/me')).email).toBe(address);
    });

    test('other devices are listed and signed out', async ({ phone, member, openDevice }) => {
      const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';
      const laptop = await openDevice(member, { userAgent });
      await openDevice(member);
      await phone.goto('/settings');
      await button(phone, 'Signed-in devices').click();
      await text(phone, 'This device').waitFor();
      await expectAccessible(phone, 'the devices');

      await button(phone, /^Firefox on Windows/).click();
      await button(phone, 'Sign out').click();
      await expect(button(phone, /^Firefox on Windows/)).toBeHidden();
      await laptop.reload();
      await expect(text(laptop, 'Please sign in again')).toBeVisible();

      await button(phone, 'Sign out all others').click();
      await button(phone, 'Sign out').click();
      await expect(button(phone, /Last used/)).toHaveCount(0);
      await expect(heading(phone, 'Signed-in devices')).toBeVisible();
      await expect(member.api('GET /api/me')).rejects.toMatchObject({ code: 'unauthenticated' });
    });
  });
}
