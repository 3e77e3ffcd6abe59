import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export async function writePost(member, text: string, more = {}) {
  await member.api('PATCH /api/me', { body: { rulesAccepted: true } });
  return member.api('POST /api/posts', {
    body: { id: randomUUID(), type: 'progress', text, ...more },
  });
}

export const postsOf = async ({ api, id }) =>
  (await api('GET /api/users/:id/posts', { params: { id }, query: {} })).items;

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** A post or a comment. */
export const card = (page: Page, words: string) =>
  page.getByRole('article').filter({ hasText: words });

export async function openFeed(page: Page, scope = 'Everyone') {
  await page.getByRole('tab', { name: 'Community' }).click();
  await radio(page, scope).click();
}
