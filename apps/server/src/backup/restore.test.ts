import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DAY } from '../durations.ts';
import { addFarewell } from '../features/photos/testing/farewells.ts';
import { newPhotographer } from '../features/photos/testing/photographer.ts';
import { loadKeys } from '../keys/keys.ts';
import { idsOf, newMember, type TestMember } from '../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../testing/editorial.ts';
import { addFinishingRecords, write } from '../testing/finishing.ts';
import { askForMail, itemChange, newTidier } from '../testing/people.ts';
import { onPostgres } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';
import { accept, invite, joined } from '../testing/together.ts';
import type { Progress } from './format.ts';
import { inPlace } from './testing/in-place.ts';
import { allRows } from './testing/sites.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer(WITH_EDITOR);
const { clock, rows } = server;
const { backUp, putBack, read } = inPlace(server);

const postsOf = async (author: TestMember) =>
  idsOf((await read(author, 'GET /api/users/:id/posts', author.userId)).items);

describe('a restore', () => {
  it.runIf(onPostgres)('brings no generated secret back, since no archive holds it', async () => {
    const before = await loadKeys(server.settings, server.db);
    await putBack(await backUp());
    expect(await rows('TABLE shared_secrets')).toEqual([]);
    expect(await loadKeys(server.settings, server.db)).not.toEqual(before);
    await rows('DELETE FROM shared_secrets');
  });

  it('ends all sessions and sign-in secrets, and tells devices by their cursor', async () => {
    const ada = await newTidier(server);
    const { cursor } = (await ada.sync([])).body;
    const { email, code, linkToken } = await askForMail(server);
    await putBack(await backUp());

    await server.call('GET /api/me', ada).expect(401);
    await server.call('POST /api/sessions', { body: { linkToken } }).expect(400);
    await server.call('POST /api/sessions', { body: { email, code } }).expect(400);
    const { body } = await ada.sync([], cursor).auth(`test-${ada.userId}`, { type: 'bearer' });
    expect(body.error.code).toBe('stale_cursor');
  });

  it('revives no calendar address that was ended since', async () => {
    const { ok, journeyId } = await newMember(server);
    const { url } = await ok('PUT /api/journeys/:id/calendar', journeyId);
    const backup = await backUp();
    await ok('DELETE /api/journeys/:id/calendar', journeyId);
    await putBack(backup);
    expect((await fetch(url)).status).toBe(404);
  });

  it('gives no guest back what was taken from them since, and revives no invitation', async () => {
    const ada = await newMember(server);
    const [kept, removed, demoted] = [
      await joined(server, ada),
      await joined(server, ada),
      await joined(server, ada),
    ];
    const invitation = await invite(ada);
    const backup = await backUp();
    const newcomer = await newMember(server);
    await accept(newcomer, invitation).expect(200);
    await removed.beRemoved();
    await demoted.beMade('watcher');
    await putBack(backup);

    const roles = await rows(
      'SELECT user_id, role FROM guests WHERE journey_id = $1 ORDER BY role',
      ada.journeyId,
    );
    expect(roles).toEqual([
      { user_id: kept.userId, role: 'helper' },
      { user_id: demoted.userId, role: 'watcher' },
    ]);
    expect((await read(removed, 'GET /api/journeys/:id', ada.journeyId)).error.code).toBe(
      'journey_left',
    );
    expect((await read(newcomer, 'GET /api/journeys/:id', ada.journeyId)).error.code).toBe(
      'not_found',
    );
    await server
      .call('POST /api/invitations/preview', { body: { token: invitation.token } })
      .expect(400);
  });

  it('brings back the farewell album with its files', async () => {
    const ada = await newPhotographer(server);
    const { id } = await addFarewell(server, ada);
    const [{ farewells }, files] = [await ada.view(), await ada.files()];
    const backup = await backUp();
    await write(server, ada, 'farewell', id, { deleted: true });
    server.advance(30 * DAY);
    await server.runJob('erase-deleted');
    await server.runJob('clean-up-photos');
    expect(await ada.files()).toEqual([]);
    await putBack(backup);

    expect((await read(ada, 'GET /api/journeys/:id', ada.journeyId)).farewells).toEqual(farewells);
    expect(await ada.files()).toEqual([files[0], files[1]]);
  });

  it('brings back plan settings, sittings, bags and check-ups', async () => {
    const ada = await newTidier(server);
    const [, bagId = ''] = await addFinishingRecords(server, ada, 'Coats');
    const before = await ada.view();
    const backup = await backUp();
    await write(server, ada, 'bag', bagId, { label: 'Written over' });
    await putBack(backup);

    expect(before).toMatchObject({ pace: 'sixMonths', sittings: [{}], bags: [{}], checkUps: [{}] });
    expect(await read(ada, 'GET /api/journeys/:id', ada.journeyId)).toEqual(before);
  });

  it('revives nothing that was deleted, hidden or suspended since, and keeps the counts right', async () => {
    const [ada, leaver, pest] = [
      await newMember(server),
      await newMember(server),
      await newMember(server),
    ];
    const [kept, deleted, hidden] = [await ada.post(), await ada.post(), await ada.post()];
    const comments = [
      await ada.comment(kept.id),
      await ada.comment(kept.id),
      await ada.comment(kept.id),
    ];
    for (const member of [leaver, pest]) {
      await member.comment(kept.id);
      await member.ok('PUT /api/users/:id/follow', ada.userId);
    }
    const backup = await backUp();

    const editor = await newEditor(server);
    const decide = (action: string, targetType: string, targetId?: string) =>
      editor.ok('POST /api/editor/decisions', '', { action, targetType, targetId });
    await ada.ok('DELETE /api/posts/:id', deleted.id);
    await ada.ok('DELETE /api/comments/:id', comments[1]?.id);
    await decide('hide', 'post', hidden.id);
    await decide('hide', 'comment', comments[2]?.id);
    await decide('suspend', 'profile', pest.userId);
    await decide('suspend', 'profile', leaver.userId);
    await leaver.ok('DELETE /api/me');
    await server.runJob('purge-accounts');
    await putBack(backup);

    expect(await postsOf(ada)).toEqual([kept.id]);
    const { items } = await read(ada, 'GET /api/posts/:id/comments', kept.id);
    expect(idsOf(items)).toEqual([comments[0]?.id]);
    expect(await read(ada, 'GET /api/posts/:id', kept.id)).toMatchObject({ commentCount: 1 });
    const profile = await read(ada, 'GET /api/users/:id', ada.userId);
    expect(profile).toMatchObject({ postCount: 1, followerCount: 0 });
    expect(await leaver.refusal('GET /api/me')).toBe('401 account_deleted');
    const { ok } = await newEditor(server);
    const casesIn = async (view: string) =>
      (await ok('GET /api/editor/cases', '', undefined, { view })).items.map((it) => it.targetId);
    expect(await casesIn('hidden')).toEqual([comments[2]?.id, hidden.id]);
    expect(await casesIn('suspended')).toEqual([pest.userId]);
    expect(await rows('TABLE suspended_addresses')).toHaveLength(1);

    await server.runJob('purge-accounts');
    expect(await rows('SELECT FROM users WHERE id = $1', leaver.userId)).toEqual([]);
    expect(server.mailsTo(leaver.email)).toHaveLength(1);
  });

  it('keeps a newer address, a privacy choice and a switched-off notification', async () => {
    const ada = await newMember(server);
    const backup = await backUp();
    await ada.ok('PATCH /api/me', '', {
      goalsPrivate: true,
      notifyPrefs: { news: false },
      bio: 'Hi',
    });
    await rows(`UPDATE users SET email = 'moved@example.com' WHERE id = $1`, ada.userId);
    await putBack(backup);
    expect(await read(ada, 'GET /api/me')).toMatchObject({
      email: 'moved@example.com',
      goalsPrivate: true,
      notifyPrefs: { news: false, social: true },
      bio: null,
    });
  });

  it('takes no post for deleted that an earlier restore merely lacked', async () => {
    const ada = await newMember(server);
    const older = await backUp();
    const post = await ada.post();
    const newer = await backUp();
    await putBack(older);
    expect(await postsOf(ada)).toEqual([]);
    await putBack(newer);
    expect(await postsOf(ada)).toEqual([post.id]);
  });

  it('sends nothing again that was waiting, or has fallen due since', async () => {
    const [ada, bo] = [await newMember(server), await newMember(server)];
    await ada.ok('PUT /api/device-token', '', { platform: 'ios', token: 'ab'.repeat(32) });
    await ada.ok('PATCH /api/me', '', { timeZone: 'UTC', notifyPrefs: { weeklyMail: true } });
    await ada.sync([itemChange(server, ada.item.id, { dueDate: '2027-03-02' })]);
    await bo.comment((await ada.post()).id);
    const editor = await newEditor(server);
    const later = new Date(clock() + DAY / 2).toISOString();
    await editor.publish(await editor.write({ kind: 'news' }), later);
    await rows(
      `INSERT INTO mail_outbox VALUES ($1, 'a@example.com', NULL, '\\x00', 0, now(), now())`,
      randomUUID(),
    );
    const backup = await backUp();

    async function whatGoesOut() {
      await server.runJob('send-reminders');
      await server.runJob('announce-news');
      const due = await rows(
        `SELECT kind FROM notifications WHERE user_id = $1 AND (push_pending OR kind <> 'comment')
        UNION SELECT 'mail' FROM mail_outbox ORDER BY kind`,
        ada.userId,
      );
      return due.map(({ kind }) => kind);
    }
    server.advance(DAY);
    expect(await whatGoesOut()).toEqual(['comment', 'mail', 'news', 'reminder']);
    await putBack(backup);
    expect(await whatGoesOut()).toEqual([]);
    expect(await rows('SELECT weekly_mail_at FROM users WHERE id = $1', ada.userId)).toEqual([
      { weekly_mail_at: new Date(clock()) },
    ]);
  });

  it('loses nothing when it is cut off, and leaves no file without a row when it is not', async () => {
    const ada = await newPhotographer(server);
    const older = await ada.add();
    const backup = await backUp();
    const newer = await ada.add();
    const before = await allRows(server.db);

    const cutOff: Progress = (done, total) => {
      if (done === total) throw new Error('The power went.');
    };
    await expect(putBack(backup, cutOff)).rejects.toThrow('The power went.');
    expect(await allRows(server.db)).toEqual(before);
    expect(await ada.files()).toEqual(ada.keys(older.id, newer.id));

    await putBack(backup);
    expect(await ada.files()).toEqual(ada.keys(older.id));
  });
});
