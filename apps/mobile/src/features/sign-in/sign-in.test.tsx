import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { serverUrl } from '@/platform/runtime/server-url';
import {
  addInvitation,
  addMember,
  mockApi,
  backend,
  fill,
  holdBack,
  press,
  refuse,
  renderApp,
  sendMail,
  setOnline,
} from '@/testing';
import { keychain, preferences } from '@/testing/native/stores';
import { readCode } from './read-code';

async function askForCode(email = 'ada@example.com') {
  await fill('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return backend.mails.at(-1);
}

describe('by code', () => {
  test('a new address leads to onboarding, and its token is kept only in the keychain', async () => {
    await renderApp('/');
    const mail = await askForCode('  New@Example.com ');
    expect(mail.email).toBe('new@example.com');
    await fill('Six-digit code', mail.code);

    expect(await screen.findByText('Plan your journey')).toBeOnTheScreen();
    const [token] = backend.sessions.keys();
    expect([...keychain.values()].join()).toContain(token);
    expect([...preferences.values()].join()).not.toContain(token);
  });

  test('a member reaches the Dashboard, though the app was closed while they read the mail', async () => {
    addMember();
    await renderApp('/');
    const { code } = await askForCode();
    await renderApp('/');
    await fill('Six-digit code', code);
    expect(await screen.findByText('Good morning, Ada')).toBeOnTheScreen();
  });

  test('the code is locked while it is sent, and can be typed again once it is refused', async () => {
    await renderApp('/');
    const { code } = await askForCode();
    const release = holdBack('POST /api/sessions');
    await fill('Six-digit code', code === '000000' ? '111111' : '000000');
    await screen.findByRole('button', { name: 'Sign in', busy: true });
    expect(screen.getByLabelText('Six-digit code')).toHaveProp('readOnly', true);

    release();
    await screen.findByText(/not the code we sent/);
    await fill('Six-digit code', code);
    expect(await screen.findByText('Plan your journey')).toBeOnTheScreen();
  });

  test('a malformed address is explained beside its field, and no mail is sent', async () => {
    await renderApp('/sign-in');
    await fill('E-mail address', 'ada@example');
    await press('Send me a code');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
    expect(backend.mails).toEqual([]);
  });

  test('without a server it says to try again shortly, and the address survives a restart', async () => {
    await renderApp('/sign-in');
    await setOnline(false);
    await fill('E-mail address', 'ada@example.com');
    await press('Send me a code');
    expect(await screen.findByText(/Try again shortly/)).toBeOnTheScreen();

    await renderApp('/sign-in');
    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
  });

  test.each([
    ['wrong_code', /not the code we sent/],
    ['code_expired', /has expired/],
    ['too_many_tries', /too many tries/],
    ['codes_paused', /Use the link/],
  ])('the refusal %s names its cause', async (code, message) => {
    await renderApp('/sign-in');
    await askForCode();
    refuse('POST /api/sessions', code);
    await fill('Six-digit code', '000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['rate_limited', /a new e-mail to ada@example.com may not come/],
    ['mail_delayed', /cannot send e-mail at the moment/],
  ])('after %s it says what is so, and takes an earlier code', async (refusal, words) => {
    const { code } = sendMail(addMember().user.email);
    refuse('POST /api/sign-in', refusal, 'email');
    await renderApp('/sign-in');
    await askForCode();
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.queryByText(/We sent a code/)).toBeNull();
    await fill('Six-digit code', code);
    expect(await screen.findByText('Good morning, Ada')).toBeOnTheScreen();
  });

  test('an address with an umlaut is sent in its ASCII form, and shown with its umlaut', async () => {
    await renderApp('/sign-in');
    expect((await askForCode('ｍａｘ@müller.example')).email).toBe('max@xn--mller-kva.example');
    expect(screen.getByText(/a link to max@müller.example/)).toBeOnTheScreen();
  });

  test('where sign-up is closed, it says why no e-mail may come', async () => {
    const config = () => HttpResponse.json({ flags: {}, signUpClosed: true });
    mockApi.use(http.get(`${serverUrl}/config`, config));
    await renderApp('/sign-in');
    await askForCode();
    expect(await screen.findByText('This server is by invitation')).toBeOnTheScreen();
  });

  test('typing on after a wrong code begins a new one', async () => {
    addMember();
    await renderApp('/sign-in');
    const { code } = await askForCode();
    await fill('Six-digit code', '000000');
    await screen.findByRole('alert');

    await fill('Six-digit code', `000000${code[0]}`);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(code[0]);
    await fill('Six-digit code', code);
    expect(await screen.findByText('Good morning, Ada')).toBeOnTheScreen();
  });

  test('Resend mails the same address, and Change address goes back to it', async () => {
    await renderApp('/sign-in');
    await askForCode();
    await press('Resend');
    await screen.findByText('A new code is on its way');
    expect(backend.mails.map(({ email }) => email)).toEqual(['ada@example.com', 'ada@example.com']);

    await press('Change address');
    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ada@example.com');
  });

  test.each([
    ['123 456', '123456'],
    ['Valid for 10 minutes: 654321', '654321'],
    ['１２３４５６', '123456'],
    ['12a', '12'],
  ])('the pasted text %j is read as %s', (pasted, code) => {
    expect(readCode(pasted)).toBe(code);
  });
});

describe('by link', () => {
  const openLink = ({ linkToken }, options) =>
    renderApp(`/sign-in/link#token=${linkToken}`, options);

  test('opening it spends nothing until its owner says yes', async () => {
    const mail = sendMail(addMember().user.email);
    await openLink(mail);
    await screen.findByText('Sign in as ada@example.com?');
    expect(mail.spent).toBe(false);

    await press('Sign in');
    expect(await screen.findByText('Good morning, Ada')).toBeOnTheScreen();
  });

  test('it leads to the invitation that was opened on another device', async () => {
    await renderApp(`/join#token=${addInvitation(addMember(), 'helper').token}`);
    await press('Sign in to join');
    const { linkToken, target } = await askForCode('ben@example.com');
    preferences.clear();

    const fragment = new URLSearchParams({ token: linkToken, to: target }).toString();
    await renderApp(`/sign-in/link#${fragment}`);
    await press('Sign in');
    expect(await screen.findByRole('button', { name: 'Join this journey' })).toBeOnTheScreen();
  });

  test('it switches a signed-in account only when told to', async () => {
    const mail = sendMail(addMember({ email: 'bo@example.com', displayName: 'Bo' }).user.email);
    await openLink(mail, { as: addMember() });
    await screen.findByText('This signs ada@example.com out of this device.');
    await press('Stay signed in');
    await screen.findByText('Good morning, Ada');

    await openLink(mail);
    await press('Switch account');
    expect(await screen.findByText('Good morning, Bo')).toBeOnTheScreen();
    expect([...preferences.values()].join()).not.toContain('ada@example.com');
  });

  test.each(['expired', ''])('the dead token %j offers a new link', async (linkToken) => {
    await openLink({ linkToken });
    await press('Get a new link');
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('offline, it can be tried again', async () => {
    await setOnline(false);
    await openLink(sendMail('ada@example.com'));
    await screen.findByText(/Try again shortly/);
    await setOnline(true);
    await press('Try again');
    expect(await screen.findByText('Sign in as ada@example.com?')).toBeOnTheScreen();
  });
});
