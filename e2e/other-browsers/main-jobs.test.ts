import { expect, test } from '@playwright/test';
import { itemsOf } from '@tidy/domain';
import { By } from 'selenium-webdriver';
import sharp from 'sharp';
import { createMember } from '../../scripts/harness/member.ts';
import { ownServer } from '../testing/own-server.ts';
import { CORNERS, cornersOf, firstItem, quarters } from '../testing/photos.ts';
import { BROWSERS, openBrowser } from './drivers.ts';
import { userOf } from './user.ts';

/** Keeps what the page would save, since WebDriver knows nothing of downloads. */
function catchDownload() {
  window.download = new Promise((resolve) => {
    HTMLAnchorElement.prototype.click = function () {
      resolve(fetch(this.href).then(async (reply) => [...(await reply.bytes())]));
    };
  });
}

for (const [name, kind] of Object.entries(BROWSERS)) {
  test(`the main jobs work in ${name}`, async () => {
    test.slow();
    await using own = await ownServer();
    const server = await own.start();
    const member = await createMember(server);
    const item = await firstItem(member);
    await using browser = await openBrowser(kind);
    const { driver } = browser;
    const user = userOf(driver);
    const visit = (path: string) => driver.get(server.url + path);

    await test.step('open the console', async () => {
      await visit('/console');
      await user.seesControl('Send code');
    });

    await test.step('sign in', async () => {
      await visit('/');
      await user.type('E-mail address', member.email);
      await user.press('Send me a code');
      await user.type('Six-digit code', (await server.readMail(member.email)).code);
      await user.press('Clothing, 0% done');
    });

    await test.step('tick', async () => {
      await user.ticks(item.title);
      await expect.poll(() => firstItem(member)).toMatchObject({ done: true });
    });

    await test.step('add a photo, with the last page frozen in the back/forward cache', async () => {
      const path = test.info().outputPath('turned.jpg');
      const turned = sharp(await quarters().jpeg().toBuffer()).rotate(270);
      await turned.withMetadata({ orientation: 6 }).toFile(path);
      await visit(`/items/${item.id}`);
      await user.press('Add photo, before');
      await user.choosesFile('Choose from library', path);
      await expect.poll(async () => (await firstItem(member)).photos).toHaveLength(1);
      const [{ id }] = (await firstItem(member)).photos;
      const { url } = await member.api('GET /api/photos/:id', { params: { id } });
      expect(await cornersOf(await (await fetch(url)).bytes())).toEqual(CORNERS);
    });

    await test.step('save the share image', async () => {
      await visit(`/share/${item.id}`);
      await user.press('Before photo 1');
      await driver.executeScript(catchDownload);
      await user.press('Save image');
      const saved = sharp(Buffer.from(await driver.executeScript(() => window.download)));
      const pixels = await saved.resize(32).raw().toBuffer();
      const isRed = (red, at) => at % 3 === 0 && red > 200 && pixels[at + 1] + pixels[at + 2] < 80;
      expect(pixels.filter(isRed).length).toBeGreaterThan(20);
    });

    await test.step('drag an item, which selects no text', async () => {
      await visit(`/reorder/${item.subCategoryId}`);
      const placed =
        '//*[@data-testid="drag-handle"][ancestor::*[position() < 8][contains(@style, "position: absolute")]]';
      await expect.poll(() => driver.findElements(By.xpath(placed))).toHaveLength(10);
      const [first, , , fourth] = await driver.findElements(By.xpath(placed));
      const distance = (await fourth.getRect()).y - (await first.getRect()).y;
      const drag = driver.actions().move({ origin: first }).press();
      for (let step = 0; step < 12; step += 1) {
        drag.move({ origin: 'pointer', x: 8, y: Math.round(distance / 12) });
      }
      await drag.pause(300).release().perform();
      await expect.poll(async () => itemsOf(await member.category('clothing'))[3].id).toBe(item.id);
      expect(await driver.executeScript(() => String(getSelection()))).toBe('');
    });

    await test.step('restart offline', async () => {
      await expect
        .poll(() =>
          driver.executeScript(async () => (await navigator.serviceWorker.ready).active.state),
        )
        .toBe('activated');
      await server.stop();
      await visit(`/items/${item.id}`);
      await user.type('Notes', 'In the attic');
      await visit('/');
      await user.seesControl('Clothing, 10% done');
      await visit(`/items/${item.id}`);
      await user.sees('In the attic');
    });
  });
}
