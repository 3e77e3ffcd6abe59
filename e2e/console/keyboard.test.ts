import { PHONE } from '../../scripts/harness/browser.ts';
import { button, expect, field, test } from '../testing/console.ts';

test.use({ viewport: PHONE });

/** Tabs to a control, through the page and round again if need be, and presses Enter. */
async function press(page, control) {
  await control.waitFor();
  for (let tabs = 0; tabs < 60; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('by keyboard alone, an editor is led to what a draft lacks, and schedules it', async ({
  desk,
}) => {
  await press(desk, button(desk, 'New draft'));
  expect((await field(desk, 'Text').boundingBox())?.height).toBeGreaterThan(300);

  await press(desk, button(desk, 'Publish'));
  await expect(field(desk, 'Title')).toBeFocused();
  await expect(field(desk, 'Title')).toHaveAccessibleDescription(/Write a title/);
  await desk.keyboard.type('One drawer');
  await press(desk, button(desk, 'Schedule'));
  await expect(field(desk, 'Text')).toBeFocused();
  await desk.keyboard.type('Begin there.');
  await expect(desk.getByRole('alert')).toHaveCount(0);

  await press(desk, button(desk, 'Schedule'));
  await expect(desk.getByLabel('Date and time')).toBeFocused();
  await desk.getByLabel('Date and time').fill('2090-03-01T09:00');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('Members can read it from 1 Mar 2090, 09:00.')).toBeVisible();
  await expect(button(desk, 'Reschedule')).toBeFocused();

  await field(desk, 'Text').pressSequentially(' Today.');
  await press(desk, button(desk, 'Schedule changes'));
  await expect(button(desk, 'Schedule changes')).toBeHidden();

  await press(desk, button(desk, 'Publish now'));
  await press(desk, button(desk, 'Unpublish'));
  await expect(desk.getByText('Draft', { exact: true })).toBeVisible();
});

test('by keyboard alone, an editor adds a quote and a word, and takes back deleting each', async ({
  desk,
}) => {
  async function removeAndUndo(remove) {
    await press(desk, remove);
    await expect(remove).toBeHidden();
    await press(desk, button(desk, 'Undo'));
    await expect(remove).toBeVisible();
  }
  await press(desk, desk.getByRole('link', { name: 'Quotes' }));
  await press(desk, button(desk, 'New quote'));
  await desk.keyboard.type('A clear table is a beginning.');
  await desk.keyboard.press('Tab');
  await desk.keyboard.type('Home\n');
  await removeAndUndo(
    desk
      .getByRole('group', { name: 'A clear table is a beginning.' })
      .getByRole('button', { name: 'Delete' }),
  );

  await press(desk, desk.getByRole('link', { name: 'Word list' }));
  await press(desk, field(desk, 'Words or phrases'));
  await desk.keyboard.type('lottery');
  await press(desk, button(desk, 'Add'));
  await removeAndUndo(button(desk, 'Remove lottery'));
});
