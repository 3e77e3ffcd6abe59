import { createClient } from '@tidy/api';
import { itemsOf } from '@tidy/domain';
import { signIn, untilInstalled } from '../../scripts/harness/browser.ts';
import { createMember, newAddress } from '../../scripts/harness/member.ts';
import { expect, serverWith, test } from '../testing/fixtures.ts';
import { button, field, heading, openTab, signInWithCode, text } from '../testing/screens.ts';

const storedIn = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('without a connection, signing in says to try again shortly and keeps the address', async ({
  page,
}) => {
  await page.goto('/');
  await field(page, 'E-mail address').fill('ada@example.com');
  await page.context().setOffline(true);
  await button(page, 'Send me a code').click();
  await expect(text(page, 'Try again shortly')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('ada@example.com');
});

test('a wrong code is named as such, and the right one still works', async ({ page, server }) => {
  const email = newAddress();
  await page.goto('/');
  await field(page, 'E-mail address').fill(` ${email.toUpperCase()}`);
  await button(page, 'Send me a code').click();
  const { code } = await server.readMail(email);
  await field(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'That is not the code we sent')).toBeVisible();

  await field(page, 'Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page, 'Plan your journey')).toBeVisible();
});

test('the target of a link opens after signing in', async ({ page, server, member }) => {
  const [item] = itemsOf(await member.category('clothing'));
  await page.goto(`/items/${item.id}`);
  await signInWithCode(page, server, member.email);
  await expect(heading(page, item.title)).toBeVisible();
});

test("someone else's link asks before it switches accounts", async ({ phone, server }) => {
  const { email } = await createMember(server, { displayName: 'Bo' });
  await createClient({ baseUrl: server.url })('POST /api/sign-in', { body: { email } });
  await phone.goto((await server.readMail(email)).link);
  await expect(heading(phone, `Sign in as ${email}?`)).toBeVisible();
  await button(phone, 'Stay signed in').click();
  await expect(heading(phone, /Ada$/)).toBeVisible();
});

test('a rejected session keeps unsynced work, and sends it after the next sign-in', async ({
  phone,
  server,
  member,
}) => {
  const error = { code: 'unauthenticated', message: 'This session has ended.' };
  await phone
    .context()
    .route('**/sync', (route) => route.fulfill({ status: 401, json: { error } }));
  await button(phone, 'Mark done').click();
  await expect(text(phone, 'Please sign in again')).toBeVisible();

  await phone.context().unrouteAll();
  await signInWithCode(phone, server, member.email);
  await expect.poll(async () => (await member.category('clothing')).doneCount).toBe(1);
});

test('signing out warns of unsynced work, then leaves nothing for the next person', async ({
  phone,
  server,
  member,
}) => {
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await button(phone, 'Mark done').click();
  await openTab(phone, 'Profile');
  await button(phone, 'Settings').click();
  await button(phone, 'Sign out').click();
  await button(phone, 'Sign out anyway').click();
  await expect(field(phone, 'E-mail address')).toBeVisible();

  await phone.context().setOffline(false);
  await expect.poll(() => storedIn(phone)).not.toContain(member.journeyId);
  await signIn(phone, server, (await createMember(server, { displayName: 'Bo' })).email);
  await expect(button(phone, 'Clothing, 0% done')).toBeVisible();
});

test('a device that was signed out from elsewhere learns of the deletion, and wipes', async ({
  phone,
  member,
}) => {
  await member.api('DELETE /api/sessions/others');
  await phone.reload();
  await expect(button(phone, 'Remove from this device')).toBeVisible();
  await member.api('DELETE /api/me');
  await phone.reload();
  await expect(text(phone, 'Your account is deleted')).toBeVisible();
  await expect.poll(() => storedIn(phone)).not.toContain(member.id);
});

test.describe('on a server that is by invitation', () => {
  const host = 'host@example.com';
  test.use({ server: serverWith({ SIGN_UP: 'invitation', EDITOR_EMAILS: host }) });

  test('an invitation admits its guest, who opens the mail in another browser', async ({
    page,
    browser,
    server,
  }) => {
    const { api, journeyId } = await createMember(server, { email: host });
    const { url } = await api('POST /api/journeys/:id/invitations', {
      params: { id: journeyId },
      body: { role: 'helper' },
    });
    await page.goto(url);
    await button(page, 'Sign in to join').click();
    await field(page, 'E-mail address').pressSequentially('max@müller.example');
    await button(page, 'Send me a code').click();
    await expect(text(page, 'This server is by invitation')).toBeVisible();

    await using mailApp = await browser.newContext();
    const other = await mailApp.newPage();
    await other.goto((await server.readMail('max@xn--mller-kva.example')).link);
    await button(other, 'Sign in').click();
    await expect(button(other, 'Join this journey')).toBeVisible();
  });
});
