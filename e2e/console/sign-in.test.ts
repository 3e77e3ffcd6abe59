import { expectAccessible } from '../testing/accessibility.ts';
import { button, EDITOR, expect, field, test } from '../testing/console.ts';

test("the mail's link opens the console once, and only when asked to", async ({ page, server }) => {
  await page.goto('/console');
  await field(page, 'Email address').fill(EDITOR);
  await button(page, 'Send code').click();
  const { link } = await server.readMail(EDITOR);

  await page.goto(link);
  await page.reload();
  await expect(page.getByText(`Open the console as ${EDITOR}?`)).toBeVisible();
  await expectAccessible(page, 'the link');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(page.url()).not.toContain('token');

  await page.goto(link);
  await expect(page.getByRole('alert')).toContainText('link');
  await button(page, 'Start again').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
