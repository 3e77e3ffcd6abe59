import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES } from '@tidy/domain/languages';
import { expect, it } from 'vitest';
import { mailingServer } from '../services/mail/testing/mailing-server.ts';
import { newMember } from '../testing/community.ts';
import { addPhone } from '../testing/devices.ts';
import { write } from '../testing/finishing.ts';
import { newAddress } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';
import { checklistTitles } from './checklist-titles.ts';
import { wordsIn } from './index.ts';

const server = await startTestServer();
const goTo = (time: string) => server.advance(Date.parse(time) - server.clock());
const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

async function readerOf(language: string) {
  goTo('2027-03-20T12:00Z');
  const member = await newMember(server, 'Ana');
  await member.ok('PATCH /api/me', '', { language, timeZone: 'UTC', startDate: '2040-01-01' });
  return member;
}

async function japaneseReminderOf(fields: object) {
  const reader = await readerOf('ja');
  const phone = await addPhone(server, reader);
  const [item] = await reader.clothes();
  await write(server, reader, 'item', item.id, { dueDate: '2027-03-21', ...fields });
  goTo('2027-03-21T09:00Z');
  await server.runJob('send-reminders');
  const [entry] = await reader.notifications();
  return { pushes: await phone.received(), key: entry.payload.next.templateKey };
}

it('pushes in Japanese, with the title that the app shows', async () => {
  const { pushes, key } = await japaneseReminderOf({});
  const title = (await checklistTitles('ja')).get(key);
  expect(title).toMatch(JAPANESE);
  expect(pushes).toMatchObject([
    { title: '今日の小さな一歩', body: `次は「${title}」です。まずは一か所に集めてみましょう。` },
  ]);
});

it('leaves a title that its user wrote as it is', async () => {
  const { pushes, key } = await japaneseReminderOf({ title: 'Band shirts' });
  expect(key).toBeUndefined();
  expect(pushes[0].body).toContain('「Band shirts」');
});

it('writes the first mail in the language of the device that asks', async () => {
  const email = newAddress();
  const mailing = await mailingServer(server);
  await mailing.call('POST /api/sign-in', { body: { email, language: 'es' } }).expect(204);
  await mailing.drain();
  const [mail] = mailing.smtp.received;
  expect(mail.subject).toMatch(/^\d+ es tu código de acceso$/);
  expect(mail.html).toContain('Una categoría a la vez.');
  await server.call('POST /api/sign-in', { body: { email, language: 'tlh' } }).expect(400);
});

it('sends the weekly mail and its unsubscribe page in Spanish', async () => {
  const reader = await readerOf('es');
  await reader.ok('PATCH /api/me', '', { notifyPrefs: { weeklyMail: true } });
  await write(server, reader, 'item', reader.item.id, { done: true });
  goTo('2027-03-21T10:00Z');
  await server.runJob('weekly-mail');

  const [mail] = server.mailsTo(reader.email).filter(({ unsubscribeUrl }) => unsubscribeUrl);
  expect(mail).toMatchObject({ language: 'es', subject: 'Tu semana de orden' });
  expect(mail.blocks[0].text).toBe('Bien hecho, Ana. Esta semana terminaste 1 tarea.');
  expect(mail.blocks[1].rows[0].label).toBe('Ropa');
  const { pathname, search } = new URL(mail.unsubscribeUrl);
  const page = await (await fetch(server.url + pathname + search)).text();
  expect(page).toContain('<html lang="es">');
  expect(page).toContain('Darse de baja');
});

it('names the calendar in German', async () => {
  const reader = await readerOf('de');
  const { url } = await reader.ok('PUT /api/journeys/:id/calendar', reader.journeyId);
  const feed = await (await fetch(server.url + new URL(url).pathname)).text();
  expect(feed).toContain('SUMMARY:Kleidung aufräumen: 10 Aufgaben');
});

it("prefers the operator's page in the language, then in any, to the built-in one", async () => {
  const pagesDir = join(server.settings.dataDir, 'pages');
  const { url } = await server.another({ PAGES_DIR: pagesDir });
  const title = async () =>
    (await (await fetch(`${url}/api/pages/rules?language=de`)).json()).title;
  expect(await title()).toBe('Community-Regeln');
  await mkdir(pagesDir, { recursive: true });
  await writeFile(join(pagesDir, 'rules.md'), '# House rules\n\nBe kind.');
  expect(await title()).toBe('House rules');
  await writeFile(join(pagesDir, 'rules.de.md'), '# Hausordnung\n\nSei nett.');
  expect(await title()).toBe('Hausordnung');
});

it.each(LANGUAGES)(
  'keeps what looks like a placeholder in a name as text, in %s',
  async (language) => {
    const { weekly, push } = await wordsIn(language);
    expect(weekly.done('#1 $&', 2)).toContain('#1 $&');
    expect(push.due(2, '#1 $&').body).toContain('#1 $&');
  },
);
