import { expect } from '@playwright/test';
import { By } from 'selenium-webdriver';

const PATIENCE = { timeout: 30_000, intervals: [100, 250] };
const IN_VIEW = '[not(ancestor::*[@aria-hidden="true" or @inert])]';

const named = (name: string) =>
  `//*[self::button or self::input or self::textarea or @role][@aria-label="${name}" or normalize-space()="${name}"]`;

/** What a person does in a browser. Each step waits until the page allows it. */
export function userOf(driver) {
  const on = (path: string, act: (element) => Promise<unknown>) =>
    expect(async () => {
      await act(await driver.findElement(By.xpath(`(${path}${IN_VIEW})[last()]`)));
    }).toPass(PATIENCE);
  const isShown = async (element) => expect(await element.isDisplayed()).toBe(true);

  const click = (path: string) =>
    on(path, async (element) => {
      expect(await element.getDomAttribute('aria-disabled')).not.toBe('true');
      await driver.executeScript((it) => it.scrollIntoView({ block: 'center' }), element);
      await element.click();
    });

  return {
    press: (name: string) => click(named(name)),
    ticks: (name: string) => click(`${named(name)}[@role="checkbox"]`),
    type: (label: string, words: string) => on(named(label), (field) => field.sendKeys(words)),
    sees: (words: string) => on(`//body//*[text()[contains(., "${words}")]]`, isShown),
    seesControl: (name: string) => on(named(name), isShown),
    async choosesFile(buttonName: string, path: string) {
      // WebDriver cannot work the system's dialog, and gives the file to the input instead.
      await driver.executeScript(() => void (HTMLInputElement.prototype.click = () => {}));
      await click(named(buttonName));
      await on('//input[@type="file"]', (input) => input.sendKeys(path));
    },
  };
}
