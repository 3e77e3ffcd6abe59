import { chromium } from '@playwright/test';
import { launchOptions, PHONE, signIn, untilInstalled } from '../../../scripts/harness/browser.ts';
import type { Member } from '../../../scripts/harness/member.ts';
import type { RunningServer } from '../../../scripts/harness/running-server.ts';
import { aPhoto, choosePhotos, firstItem } from '../photos.ts';
import { button, field, text } from '../screens.ts';

/** All that Ada's browser stores, once she has worked offline in her journey and in her host's. */
export async function browserWithUnsentWork(server: RunningServer, ada: Member, host: Member) {
  await using browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: PHONE });
  const openFirstItem = async (owner: Member) =>
    page.goto(`${server.url}/items/${(await firstItem(owner)).id}`);
  await signIn(page, server, ada.email);
  await untilInstalled(page);
  await openFirstItem(host);
  await field(page, 'Notes').waitFor();

  await page.context().setOffline(true);
  await field(page, 'Notes').fill('Written as a helper');
  await text(page, '1 change saved here').waitFor();
  await openFirstItem(ada);
  await field(page, 'Notes').fill('Written offline');
  await choosePhotos(page, 'after', await aPhoto());
  await button(page, 'After photo 1, Pending').waitFor();
  return await page.context().storageState({ indexedDB: true });
}
