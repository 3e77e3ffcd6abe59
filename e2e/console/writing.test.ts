import { DESKTOP } from '../../scripts/harness/browser.ts';
import { button, enterConsole, expect, field, openSection, test } from '../testing/console.ts';

test.use({ viewport: DESKTOP });

const PICTURE = `${import.meta.dirname}/../../apps/mobile/assets/icon.png`;
const DRAFTS = '**/api/editor/content/*';

const expectSaved = (page) => expect(page.getByText('Saved', { exact: true })).toBeVisible();
const published = async (member, title) =>
  (await member.api('GET /api/content', { query: {} })).items.find((item) => item.title === title);

async function write(page, title, text = 'Begin with one drawer.') {
  await button(page, 'New draft').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Text').fill(text);
  await expectSaved(page);
}

test('an editor writes, illustrates, publishes, unpublishes and schedules news', async ({
  desk,
  member,
}) => {
  const markup = '<img src=x onerror=alert(1)>';
  await write(
    desk,
    'Spring news',
    `## Soon\n\n**Bold** ${markup} [bad](javascript:alert(1)) [good](/checklists)`,
  );
  await desk.getByRole('radio', { name: 'News' }).check();
  await desk.locator('input[type=file]').setInputFiles(PICTURE);
  await field(desk, 'Picture description').fill('A house');
  const preview = desk.getByRole('region', { name: 'Preview' });
  await expect(preview.getByRole('img', { name: 'A house' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await expect(preview.getByRole('heading', { name: 'Soon' })).toBeVisible();
  await expect(preview).toContainText(markup);
  await expect(preview.getByRole('link')).toHaveText(['good']);
  expect(await published(member, 'Spring news')).toBeUndefined();

  await button(desk, 'Publish').click();
  await button(desk, 'Publish and notify').click();
  await expect(desk.getByText('Published', { exact: true })).toBeVisible();
  expect(await published(member, 'Spring news')).toMatchObject({
    kind: 'news',
    image: { description: 'A house' },
  });

  await button(desk, 'Unpublish').click();
  await button(desk, 'Schedule').click();
  await desk.getByLabel('Date and time').fill('2090-03-01T09:00');
  await desk.keyboard.press('Enter');
  await expect(desk.getByText('Scheduled for 1 Mar 2090, 09:00')).toBeVisible();
  expect(await published(member, 'Spring news')).toBeUndefined();

  await button(desk, 'Delete').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(desk.getByRole('link', { name: 'A shelf with room to breathe' })).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Spring news' })).toBeHidden();
});

test('writing survives an outage, a reload and an ended session', async ({ desk, server }) => {
  desk.on('dialog', (dialog) => void dialog.accept());
  await write(desk, 'Stubborn draft');
  await desk.route(DRAFTS, (route) => route.abort());
  await field(desk, 'Text').fill('Written in an outage');
  await expect(desk.getByRole('alert')).toContainText('kept in this browser');
  await desk.reload();
  await expect(field(desk, 'Text')).toHaveValue('Written in an outage');
  await desk.unroute(DRAFTS);
  await expectSaved(desk);

  const token = await desk.evaluate(
    () => JSON.parse(localStorage['tidy-console:session']).state.editor.token,
  );
  await desk.request.delete('/api/sessions/current', {
    headers: { authorization: `Bearer ${token}` },
  });
  await field(desk, 'Text').fill('Written after the session');
  await expect(desk.getByRole('alert')).toContainText('Your session has ended');
  await desk.reload();
  await enterConsole(desk, server);
  await expectSaved(desk);
  await desk.evaluate(() => localStorage.removeItem('tidy-console:drafts'));
  await desk.reload();
  await expect(field(desk, 'Text')).toHaveValue('Written after the session');
});

test("an editor sees another's change before replacing it", async ({ desk, browser, server }) => {
  await write(desk, 'Shared draft');
  const other = await browser.newPage();
  await other.goto(desk.url());
  await enterConsole(other, server);
  await field(other, 'Text').fill('Their words');
  await expectSaved(other);

  await field(desk, 'Text').fill('My words');
  await expect(desk.getByRole('region', { name: 'Their version' })).toContainText('Their words');
  await button(desk, 'Keep my version').click();
  await expectSaved(desk);

  await field(other, 'Text').fill('Their second go');
  await button(other, 'Use their version').click();
  await expect(field(other, 'Text')).toHaveValue('My words');
  await button(other, 'Undo').click();
  await expect(field(other, 'Text')).toHaveValue('Their second go');
  await other.close();
});

test('a title that is too long is refused in words of the console’s own', async ({ desk }) => {
  await write(desk, 'Short');
  await field(desk, 'Title').fill('a'.repeat(121));
  await expect(desk.getByText('Nothing is saved until you correct the title.')).toBeVisible();
});

test("a stale editor undoes none of another's changes to a quote unseen", async ({
  desk,
  browser,
  server,
}) => {
  const save = async (page, text) => {
    await field(page, 'Quote').fill(text);
    await button(page, 'Save').click();
  };
  await openSection(desk, 'Quotes');
  await button(desk, 'New quote').click();
  await field(desk, 'Book').fill('Home');
  await save(desk, 'First');
  await button(desk, 'Edit').click();
  await field(desk, 'Quote').fill('Min');

  const other = await browser.newPage();
  await other.goto(desk.url());
  await enterConsole(other, server);
  await other.getByRole('switch').click();
  await button(other, 'Edit').click();
  await field(other, 'Book').fill('Their book');
  await save(other, 'Theirs');
  await expect(other.getByRole('dialog')).toBeHidden();
  await other.close();

  await save(desk, 'Mine');
  await expect(desk.getByRole('region', { name: 'Their version' })).toContainText('Theirs');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('main').getByRole('listitem')).toContainText('MineTheir book');
  await expect(desk.getByRole('switch')).not.toBeChecked();
});

test("quotes come in from Excel's CSV with a preview, and only once", async ({ desk, member }) => {
  const rows = [
    'Our quotes;;',
    'QUOTE;Book;Active',
    'Less, but loved;Café;WAHR',
    ';;',
    '<b>Resting</b>;Home;no',
    `${'a'.repeat(281)};Home;`,
    'No book;;',
    'less but loved;Home;',
  ];
  const file = {
    name: 'quotes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
  };
  const active = async () =>
    (await member.api('GET /api/quotes')).quotes.map(
      ({ text, sourceBook }) => `${text} / ${sourceBook}`,
    );
  const choose = (chosen) => desk.locator('input[type=file]').setInputFiles(chosen);
  await openSection(desk, 'Quotes');
  await button(desk, 'Import a file').click();
  await choose(file);
  await desk.route('**/api/editor/quotes', (route) => route.abort());
  await button(desk, 'Import 2 quotes').click();
  await expect(desk.getByRole('alert')).toContainText('The server did not answer');
  await desk.unroute('**/api/editor/quotes');
  await choose({ ...file, buffer: Buffer.from('a,b') });
  await expect(desk.getByRole('alert')).toContainText('No row has the headings');
  await choose(file);
  await expect(desk.getByRole('dialog').getByRole('listitem')).toContainText([
    'Row 6 · Quote: Use at most 280',
    'Row 7 · Book: This cannot be empty',
    'Row 3 · New',
    'Row 5 · New, not active',
    'Row 8 · Repeats',
  ]);
  await button(desk, 'Import 2 quotes').click();
  await desk.getByRole('group', { name: '<b>Resting</b>' }).getByRole('switch').click();
  await expect.poll(active).toEqual(['Less, but loved / Café', '<b>Resting</b> / Home']);

  await button(desk, 'Import a file').click();
  await choose(file);
  await expect(desk.getByRole('dialog')).toContainText('New: 0. Already there: 3.');
  await expect(button(desk, 'Import')).toBeDisabled();
  await desk.keyboard.press('Escape');
  await expect(button(desk, 'Import a file')).toBeFocused();

  await desk
    .getByRole('group', { name: 'Less, but loved' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(active).toHaveLength(1);
  await button(desk, 'Undo').click();
  await expect.poll(active).toHaveLength(2);
});
