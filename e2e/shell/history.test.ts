import { expect, test } from '../testing/fixtures.ts';
import { button, categoryCard, choose, heading, openTab } from '../testing/screens.ts';

test("the browser's Back retraces the tabs that were opened", async ({ phone }) => {
  await openTab(phone, 'Checklists');
  await categoryCard(phone, 'Clothing').waitFor();
  await openTab(phone, 'Profile');
  await expect(phone).toHaveURL('/profile');
  for (const path of ['/checklists', '/']) {
    await phone.goBack();
    await expect(phone).toHaveURL(path);
  }
});

test("the app's Back and then the browser's stay in the app", async ({ phone }) => {
  await button(phone, 'Clothing, 0% done').click();
  await button(phone, 'Back').click();
  await expect(phone).toHaveURL('/checklists');
  await phone.goBack();
  await expect(heading(phone, /Ada$/)).toBeVisible();
});

test("the browser's Back closes the completion moment", async ({ phone }) => {
  await button(phone, 'Clothing, 0% done').click();
  await choose(phone, 'Clothing', 'Mark all done');
  await heading(phone, 'Clothing complete').waitFor();
  await phone.goBack();
  await expect(heading(phone, 'Clothing complete')).toHaveCount(0);
});
