import { markAllDone } from '@tidy/domain';
import { newAddress } from '../../scripts/harness/member.ts';
import { expect, test } from '../testing/fixtures.ts';
import { linesOf } from '../testing/layout.ts';
import { checkbox, field, signInWithCode, text } from '../testing/screens.ts';

test('Onboarding shows the due dates without scrolling, and a week on one line', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInWithCode(page, server, newAddress());
  await field(page, 'Start date').fill('2099-03-01');
  await expect(text(page, '5 Apr')).toBeInViewport({ ratio: 1 });

  await page.getByRole('radio', { name: 'About six months' }).click();
  const topOf = async (day: string) => (await checkbox(page, day).boundingBox()).y;
  expect(await topOf('Sun')).toBe(await topOf('Mon'));
});

test('a long day of completion stays on one line', async ({ member, phone }) => {
  const clothing = await member.category('clothing');
  const completedAt = '2024-12-27T12:00:00.000Z';
  await member.edit(markAllDone(clothing, new Date()));
  await member.edit([{ type: 'category', id: clothing.id, set: { completedAt } }]);
  for (const path of ['/checklists', '/checklists/clothing']) {
    await phone.goto(path);
    expect(await linesOf(text(phone, 'Completed 27 December 2024'))).toBe(1);
  }
});
