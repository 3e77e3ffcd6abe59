import { workbook } from '../../packages/table/src/testing/workbook.ts';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, choose, field, heading, openTab, text } from '../testing/screens.ts';

test('offline, a workbook comes in and goes out on paper', async ({ phone, context }) => {
  await untilInstalled(phone);
  await context.setOffline(true);
  await openTab(phone, 'Checklists');
  await button(phone, 'Bring your list').click();
  await heading(phone, 'Bring your list').waitFor();
  await expectAccessible(phone, 'Bring your list');

  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose a CSV or Excel file').click();
  const rows = [
    ['Room', 'Item', 'Due'],
    ['Loft', '<b>Ski suit</b>', new Date('2031-03-04')],
  ];
  const buffer = Buffer.from(workbook({ List: rows }));
  await (await chooser).setFiles({ name: 'list.xlsx', mimeType: 'application/zip', buffer });
  await expect(text(phone, /(4 March|March 4,) 2031/)).toBeVisible();
  await expectAccessible(phone, 'Check your list');
  await button(phone, 'Add 1 item').click();

  await choose(phone, 'Clothing', 'Print a checklist');
  await heading(phone, 'Print a checklist').waitFor();
  await expectAccessible(phone, 'Print a checklist');
  await button(phone, /^Print \d+ items$/).click();
  const printed = () =>
    phone.locator('#printed').evaluate(({ contentDocument: paper }: HTMLIFrameElement) => ({
      items: [...paper.querySelectorAll('.item p')].map(({ textContent }) => textContent),
      fonts: [...paper.fonts].map(({ status }) => status),
    }));
  await expect.poll(printed).toEqual({
    items: expect.arrayContaining([expect.stringContaining('<b>Ski suit</b>'), 'Tops and shirts']),
    fonts: ['loaded'],
  });
});

for (const delay of [0, 300]) {
  test(`Add leads to the checklist when the browser takes ${delay} ms to step back`, async ({
    phone,
  }) => {
    await openTab(phone, 'Checklists');
    await button(phone, 'Bring your list').click();
    await field(phone, 'Paste from your notes').fill('Ski suit');
    await button(phone, 'Preview').click();
    const step = await phone.evaluateHandle((ms) => {
      const go = history.go.bind(history);
      history.go = (delta) => setTimeout(go, ms, delta);
      return {
        taken: new Promise((resolve) =>
          addEventListener('popstate', () => setTimeout(resolve, 500)),
        ),
      };
    }, delay);
    await button(phone, 'Add 1 item').click();
    await step.evaluate(({ taken }) => taken);
    await expect(phone).toHaveURL('/checklists/clothing');
    await expect(checkbox(phone, 'Tops and shirts')).toBeVisible();
    await phone.goBack();
    await expect(phone).toHaveURL('/checklists');
  });
}
