import { addDays, dayInZone, daysBetween, itemsOf, plannedFinish, tickItem } from '@tidy/domain';
import { signIn } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { test } from '../testing/clocked.ts';
import { expect } from '../testing/fixtures.ts';
import { button, heading, text } from '../testing/screens.ts';

test('a six-month plan falls three weeks behind, is re-planned, and is finished', async ({
  page,
  clocked: server,
}) => {
  const start = addDays(dayInZone(new Date(), 'UTC'), 1);
  const noonOf = (day: string) => new Date(`${day}T12:00:00Z`);
  await server.setClock(noonOf(start));
  await page.clock.install({ time: noonOf(start) });
  const member = await createMember(server);
  await signIn(page, server, member.email);

  const openItems = async () =>
    (await member.journey()).categories.flatMap(itemsOf).filter(({ done }) => !done);
  const daysToFinish = async () => daysBetween(start, plannedFinish(await member.journey()));
  const slipped = page.getByText(/slipped past/).filter({ visible: true });

  /** Unless `idle`, another device has ticked each item on its day meanwhile. */
  async function liveUntil(dayCount: number, { idle = false } = {}) {
    const today = addDays(start, dayCount);
    await server.setClock(noonOf(today));
    await page.clock.setSystemTime(noonOf(today));
    const due = idle ? [] : (await openItems()).filter(({ dueDate }) => dueDate < today);
    await member.edit(
      due.flatMap((item, nth) => tickItem(item, new Date(noonOf(item.dueDate).getTime() + nth))),
    );
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, `Day ${dayCount + 1} of your journey`)).toBeVisible();
    await expect(slipped).toHaveCount(idle ? 1 : 0);
  }

  await button(page, /^Your plan/).click();
  await page.getByRole('radio', { name: 'About six months' }).click();
  await button(page, 'Use these dates').click();
  await expect.poll(daysToFinish).toBe(181);
  await button(page, 'Back').click();

  for (const dayCount of [21, 42, 63]) await liveUntil(dayCount);
  await liveUntil(84, { idle: true });
  await button(page, /^Re-plan from today/).click();
  await expect(heading(page, 'If you re-plan from today')).toBeVisible();
  await expect(text(page, /At your own pace, you finish around/)).toBeVisible();
  await expectAccessible(page, 'Plan');
  expect(await daysToFinish()).toBe(181);

  await button(page, 'Use these dates').click();
  await expect.poll(daysToFinish).toBeGreaterThan(181);
  const lastDay = await daysToFinish();
  // Three weeks later, give or take the rounding of items to days.
  expect(Math.abs(lastDay - (181 + 21))).toBeLessThanOrEqual(2);
  await button(page, 'Back').click();
  await expect(slipped).toHaveCount(0);

  for (const dayCount of [112, 140, 168, lastDay]) await liveUntil(dayCount);
  expect(await openItems()).toMatchObject([{ dueDate: addDays(start, lastDay) }]);
  await expect(text(page, 'Next up · Sentimental · due today')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect.poll(async () => (await member.journey()).overallPercent).toBe(100);
  await page.reload();
  await expect(heading(page, 'Your home is in order')).toBeVisible();
});
