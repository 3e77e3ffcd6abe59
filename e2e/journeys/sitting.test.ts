import sharp from 'sharp';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { aPhoto, chooseFromLibrary } from '../testing/photos.ts';
import { button, heading, openTab } from '../testing/screens.ts';

test('a sitting outlives a reload offline, and becomes part of the story', async ({
  phone,
  member,
}) => {
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await button(phone, 'Start tidying').click();
  await button(phone, 'Begin').click();
  await button(phone, 'Add a photo').click();
  await chooseFromLibrary(phone, await aPhoto());
  await button(phone, 'Next').click();
  await heading(phone, 'Gather everything').waitFor();
  await button(phone, 'Next').click();
  await button(phone, /^Let go/).click({ clickCount: 3 });
  await button(phone, /^Keep/).click();

  await phone.reload();
  await expect(button(phone, 'Let go 3')).toBeInViewport();
  await expectAccessible(phone, 'the counters');
  await button(phone, 'Back').click();
  await button(phone, 'Go on tidying').click();
  await button(phone, 'Next').click();
  await heading(phone, 'Give what stays a home').waitFor();
  await button(phone, 'Next').click();
  await button(phone, 'Add a photo').click();
  await chooseFromLibrary(phone, await aPhoto());
  await button(phone, 'Next').click();
  await button(phone, 'Add a bag').click();
  await button(phone, 'Add bag').click();
  const undo = await button(phone, 'Undo').boundingBox();
  expect(undo.y + undo.height).toBeLessThan((await button(phone, 'Mark done').boundingBox()).y);
  await button(phone, 'Mark done').click();

  await openTab(phone, 'Profile');
  await expect(button(phone, 'Tops and shirts, before and after')).toBeVisible();
  await expect(phone.getByRole('img', { name: /Done: 1 of/ })).toBeVisible();
  await expectAccessible(phone, 'looking back');
  await button(phone, 'Share your story').click();
  const download = phone.waitForEvent('download');
  await button(phone, 'Save image').click();
  expect((await download).suggestedFilename()).toBe('tidying-story.jpg');
  const image = await sharp(await (await download).path()).metadata();
  expect(image).toMatchObject({ format: 'jpeg', width: 1080, height: 1080 });

  await phone.context().setOffline(false);
  await expect.poll(member.journey).toMatchObject({ sittings: [{ kept: 1, letGo: 3 }] });
});

test('leaving the page pauses a sitting', async ({ phone }) => {
  await button(phone, 'Start tidying').click();
  await button(phone, 'Begin').click();
  await phone.getByRole('timer').waitFor();
  await phone.goto('/health');
  await phone.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await phone.goto('/sitting');
  await expect(phone.getByRole('timer')).toHaveText(/^0:\d\d$/);
});
