import type { Page } from '@playwright/test';
import { addGuest, createMember, type Member } from '../../scripts/harness/member.ts';
import { expect, test } from '../testing/fixtures.ts';
import { aPhoto, choosePhotos, firstItem } from '../testing/photos.ts';
import { button, text } from '../testing/screens.ts';

async function acceptInvitation(tab: Page, host: Member) {
  const request = { params: { id: host.journeyId }, body: { role: 'helper' } } as const;
  await tab.goto((await host.api('POST /api/journeys/:id/invitations', request)).url);
  await button(tab, 'Join this journey').click();
  await text(tab, 'You’re helping').waitFor();
}

async function leave(tab: Page) {
  await tab.goto('/together');
  await button(tab, 'Leave this journey').click();
  await button(tab, 'Leave').click();
  await text(tab, 'You have left that journey').waitFor();
}

const remove = (_: Page, host: Member, { id: userId }: Member) =>
  host.api('DELETE /api/journeys/:id/guests/:userId', { params: { id: host.journeyId, userId } });

for (const [how, end, hears] of [
  ['was removed from', remove, true],
  ['left unheard', leave, false],
] as const) {
  test(`a second tab works again in a journey that its user ${how}, and joined anew`, async ({
    phone: first,
    member,
    server,
    context,
  }) => {
    const host = await createMember(server, { displayName: 'Cy' });
    await addGuest(host, member, 'helper');
    await first.goto('/journeys');
    await button(first, /Cy’s journey/).click();
    await text(first, 'You’re helping').waitFor();
    const second = await context.newPage();
    if (!hears) await second.routeWebSocket('**/api/live', () => {});
    await second.goto('/');
    await text(second, 'You’re helping').waitFor();

    await end(first, host, member);
    await expect(text(second, 'You’re helping')).toBeHidden();
    await acceptInvitation(first, host);

    await button(second, /Your journey/).click();
    await button(second, /Cy’s journey/).click();
    await text(second, 'You’re helping').waitFor();
    await expect(text(second, /no longer part/)).toBeHidden();
    await button(second, /^Clothing/).click();
    await button(second, new RegExp(`^${(await firstItem(host)).title}`)).click();
    await choosePhotos(second, 'before', await aPhoto());
    await expect.poll(() => firstItem(host)).toMatchObject({ photos: [{ phase: 'before' }] });
  });
}
