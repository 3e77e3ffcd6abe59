import { afterEach, expect, it } from 'vitest';
import { DAY, HOUR } from '../../durations.ts';
import { mailingServer } from '../../services/mail/testing/mailing-server.ts';
import { newMember } from '../../testing/community.ts';
import { itemChange } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { setCommentState } from '../community/comments/index.ts';

const server = await startTestServer();
afterEach(() =>
  server.rows(`UPDATE users SET notify_prefs = notify_prefs || '{"weeklyMail": false}'`),
);

async function newReader(timeZone: string) {
  const reader = await newMember(server);
  await reader.ok('PATCH /api/me', '', { timeZone, notifyPrefs: { weeklyMail: true } });
  return reader;
}

const goTo = (time: string) => server.advance(Date.parse(time) - server.clock());

it('goes once a week, on Sunday morning where the reader lives, and only to those who asked', async () => {
  const readers = [
    await newReader('Asia/Kolkata'),
    await newReader('America/New_York'),
    await newMember(server),
  ];
  const sentAt: string[][] = [[], [], []];
  goTo('2027-03-06T00:30Z');
  // New York's clocks go forward on the second of these Sundays.
  while (server.clock() < Date.parse('2027-03-17')) {
    await Promise.all([server.runJob('weekly-mail'), server.runJob('weekly-mail')]);
    for (const [nth, times] of sentAt.entries()) {
      const count = server.mailsTo(readers[nth]?.email ?? '').length;
      while (times.length < count) times.push(new Date(server.clock()).toISOString().slice(5, 16));
    }
    server.advance(HOUR);
  }
  expect(sentAt).toEqual([['03-07T04:30', '03-14T04:30'], ['03-07T15:30', '03-14T14:30'], []]);
});

it('catches up on Monday, but never at night', async () => {
  const { email } = await newReader('UTC');
  for (const [time, count] of [
    ['2027-03-21T20:00Z', 0],
    ['2027-03-22T09:59Z', 0],
    ['2027-03-22T10:00Z', 1],
  ] as const) {
    goTo(time);
    await server.runJob('weekly-mail');
    expect(server.mailsTo(email)).toHaveLength(count);
  }
});

it('tells of progress and visible replies, as text, and unsubscribes only by POST', async () => {
  const mailing = await mailingServer(server);
  const [reader, friend] = [await newReader('UTC'), await newMember(server, '<i>Sam</i>')];
  const post = await reader.post();
  await friend.comment(post.id, 'Too long ago');
  goTo('2027-04-01T12:00Z');
  await reader.sync([itemChange(server, reader.item.id, { done: true })]).expect(200);
  await reader.comment(post.id, 'My own words');
  await friend.comment(post.id, '<img src=x> & more');
  const hidden = await friend.comment(post.id, 'Hidden words');
  await server.db.transaction((tx) => setCommentState(tx, hidden.id, 'hidden', server.clock()));
  goTo('2027-04-04T10:00Z');
  await mailing.runJob('weekly-mail');
  await mailing.drain();

  const [mail] = mailing.smtp.received;
  expect(mail?.text).toContain('You finished 1 item this week.\n\n- Clothing: 10%');
  expect(mail?.text).toContain(
    `<i>Sam</i>:\n> <img src=x> & more\nOpen the post: http://tidy.test/posts/${post.id}`,
  );
  expect(mail?.text).not.toMatch(/Too long ago|My own words|Hidden words/);
  expect(mail?.html).toContain('&lt;img src=x&gt; &amp; more');
  expect(mail?.html).not.toMatch(/<img|<i>/);

  const headers = mail?.headerLines.map(({ line }) => line).join('\n') ?? '';
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const path = /^List-Unsubscribe: <http:\/\/tidy.test(.*)>$/m.exec(headers)?.[1] ?? '';
  const isOn = async () => (await reader.ok('GET /api/me')).notifyPrefs.weeklyMail;
  await server.http
    .get(path)
    .expect('Content-Type', /html/)
    .expect(200, /<form method="post"/);
  await server.http.post(path.replace(reader.userId, friend.userId)).expect(403);
  expect(await isOn()).toBe(true);

  server.advance(6 * DAY);
  await server.http.post(path).field('List-Unsubscribe', 'One-Click').expect(200);
  expect(await isOn()).toBe(false);
  server.advance(DAY);
  await server.runJob('weekly-mail');
  expect(server.mailsTo(reader.email)).toEqual([]);
});

it.each([
  ['/api/unsubscribe?token=cut', 403, 'Switch the mail off in Settings.'],
  ['/api/unsubscribe', 400, 'That link did not work'],
  ['/api/export?key=cut', 403, 'That link did not work'],
])('shows a browser a page for the damaged link %s', async (path, status, words) => {
  const reply = await server.http.get(path).accept('text/html,*/*;q=0.8').expect(status);
  expect(reply.type).toBe('text/html');
  expect(reply.text).toContain(words);
  await server.http.get(path).expect('Content-Type', /json/).expect(status);
});

it('asks for no next step during a pause', async () => {
  const reader = await newReader('UTC');
  const set = { pause: { from: '2028-01-01', until: '2028-01-05' } };
  await reader.sync([{ type: 'plan', id: (await reader.view()).id, at: server.clock(), set }]);
  goTo('2028-01-02T11:00Z');
  await server.runJob('weekly-mail');
  const mail = JSON.stringify(server.mailsTo(reader.email));
  expect(mail).toContain('Your plan is paused');
  expect(mail).not.toContain('Your next small step');
});
