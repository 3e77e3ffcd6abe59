import { DESKTOP } from '../../scripts/harness/browser.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, heading } from '../testing/screens.ts';

test.use({ viewport: DESKTOP });

test('the first Tab offers a way past the rail and the categories', async ({ phone: desk }) => {
  const link = desk.getByRole('link', { name: 'Skip to content' });
  await desk.goto('/checklists/clothing');
  await checkbox(desk, 'Tops and shirts').waitFor();
  await expect(link).toHaveCSS('opacity', '0');
  await desk.keyboard.press('Tab');
  await expect(link).toBeFocused();
  await expect(link).toHaveCSS('opacity', '1');
  await desk.keyboard.press('Enter');
  await desk.keyboard.press('Tab');
  await expect(checkbox(desk, 'Tops and shirts')).toBeFocused();
});

test('a screen opens at its title, and Back leads to what opened it', async ({ phone: desk }) => {
  async function thereAndBack(opener: RegExp, title: string) {
    await button(desk, opener).press('Enter');
    await expect(heading(desk, title)).toBeFocused();
    await button(desk, 'Back').press('Enter');
    await expect(button(desk, opener)).toBeFocused();
  }
  await thereAndBack(/^Your plan/, 'Your plan');
  await button(desk, 'Clothing, 0% done').click();
  await thereAndBack(/^Coats and jackets/, 'Coats and jackets');
});

test('each step of a sitting takes the focus', async ({ phone: desk }) => {
  await button(desk, 'Start tidying').press('Enter');
  await button(desk, 'Begin').press('Enter');
  await expect(heading(desk, 'Take a before photo')).toBeFocused();
  await button(desk, 'Skip').press('Enter');
  await expect(heading(desk, 'Gather everything')).toBeFocused();
});

test('the rail marks the section of a screen outside the tabs', async ({ phone: desk }) => {
  for (const [path, name] of [
    ['/search', 'Checklists'],
    ['/farewells', 'Profile'],
  ]) {
    await desk.goto(path);
    await expect(desk.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
  }
});

test('Ctrl+Z takes the Undo of a toast, but not from a field', async ({ phone: desk }) => {
  await desk.goto('/checklists/clothing');
  const box = checkbox(desk, 'Tops and shirts');
  await box.press('Space');
  await button(desk, 'Undo').waitFor();
  await desk.keyboard.press('Control+z');
  await expect(box).not.toBeChecked();

  await box.press('Space');
  await button(desk, 'Undo').hover();
  await button(desk, /^Search/).press('Enter');
  await desk.locator('input:focus').press('Control+z');
  await desk.goBack();
  await expect(box).toBeChecked();
});
