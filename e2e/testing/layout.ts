import type { Locator, Page } from '@playwright/test';

export const linesOf = (words: Locator) =>
  words.evaluate((element) =>
    Math.round(element.clientHeight / Number.parseFloat(getComputedStyle(element).lineHeight)),
  );

/** As the browser's own setting does. It takes effect when a page is next loaded. */
export async function doubleTextSize(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
