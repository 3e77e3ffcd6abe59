import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, heading, text } from '../testing/screens.ts';

for (const { name, ...look } of LOOKS) {
  test(`an article is found from Home and read again offline, on ${name}`, async ({
    member,
    openDevice,
  }) => {
    const { items } = await member.api('GET /api/content', { query: {} });
    const { title, image } = items[1];
    const page = await openDevice(member, look);
    await button(page, 'Library').click();
    await expect(page.getByRole('link', { name: /min read$/ })).toHaveCount(5);
    await expectAccessible(page, 'the library');
    await page.getByRole('radio', { name: 'News' }).click();
    await expect(heading(page, 'New content coming soon')).toBeVisible();
    await page.getByRole('radio', { name: 'Articles' }).click();

    await page.getByRole('link', { name: title }).click();
    await expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
    await expect(page.getByRole('link', { name: items[2].title })).toBeVisible();
    await expectAccessible(page, 'an article');

    const pictures = page
      .getByRole('img', { name: image.description })
      .locator('img[src^="blob:"]');
    await expect(pictures).toHaveCount(2);
    await untilInstalled(page);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('bodyMarkdown'));
    await page.context().setOffline(true);
    await page.reload();
    await expect(text(page, "You're offline")).toBeVisible();
    await expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
    await expect(pictures).toHaveCount(2);
  });
}
