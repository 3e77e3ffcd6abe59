import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PAGE_NAMES } from '@tidy/domain';
import { expect, it } from 'vitest';
import { tempFolder } from '../../testing/temp-folder.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();

it("gives anyone the built-in pages, and the operator's own in their place", async () => {
  const PAGES_DIR = tempFolder();
  const { http } = await server.another({ PAGES_DIR, CONTACT_EMAIL: 'help@tidy.test' });
  const page = async (name: string) => (await http.get(`/api/pages/${name}`).expect(200)).body;
  const titles = [];
  for (const name of PAGE_NAMES) titles.push((await page(name)).title);
  expect(titles).toEqual(['Community rules', 'Privacy', 'Contact', 'Deleting your account']);
  expect((await page('contact')).markdown).toContain('(mailto:help@tidy.test)');
  for (const name of ['privacy', 'delete-account'])
    expect((await page(name)).markdown).toMatch(/automatic backups.* within 28 days/);

  await writeFile(join(PAGES_DIR, 'rules.md'), '\uFEFF# House rules\r\n\r\nShoes off.\r\n');
  await writeFile(join(PAGES_DIR, 'privacy.md'), '## Ours\n');
  expect(await page('rules')).toEqual({ title: 'House rules', markdown: 'Shoes off.' });
  expect(await page('privacy')).toEqual({ title: 'Privacy', markdown: '## Ours' });

  await writeFile(join(PAGES_DIR, 'draft.md'), 'Not a page');
  for (const name of ['draft', '.%2Frules', 'constructor'])
    await http.get(`/api/pages/${name}`).expect(404);
});
