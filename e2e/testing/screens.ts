import type { Page } from '@playwright/test';

// Screens beneath the open one stay in the page, so each of these takes only what is in view.

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true }).first();

export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

export const checkbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export const categoryCard = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}.*(Active|Locked|Completed)`));

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function choose(page: Page, optionsFor: string, choice: string) {
  await button(page, `Options for ${optionsFor}`).click();
  await page.getByRole('dialog').getByText(choice, { exact: true }).click();
}

export async function addItem(page: Page, subCategory: string, title: string) {
  await button(page, `Add an item to ${subCategory}`).click();
  await field(page, 'Title').fill(title);
  await button(page, 'Add').click();
  await checkbox(page, title).waitFor();
}

export async function signInWithCode(page: Page, server, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill((await server.readMail(email)).code);
}
