import { describe, expect, it } from 'vitest';
import { newTidier, signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer({ env: { EDITOR_EMAILS: 'Editor@example.com' } });
const me = async (token: string) => (await server.call('GET /api/me', { token })).body;
const patch = (token: string, body: object) => server.call('PATCH /api/me', { token, body });
const onboard = (token: string, body: object) =>
  server.call('POST /api/onboarding', {
    token,
    body: { displayName: 'Robin', timeZone: 'UTC', ...body },
  });

describe('onboarding', () => {
  it('makes five categories a week apart, with clothing active', async () => {
    const { categories } = await (await newTidier(server)).view();
    expect(categories.map(({ kind, status, dueDate }) => [kind, status, dueDate])).toEqual([
      ['clothing', 'active', '2027-03-08'],
      ['books', 'locked', '2027-03-15'],
      ['papers', 'locked', '2027-03-22'],
      ['komono', 'locked', '2027-03-29'],
      ['sentimental', 'locked', '2027-04-05'],
    ]);
  });

  it('spreads the items over the chosen weekdays, up to the finish date', async () => {
    const { token } = await signIn(server);
    const plan = { pace: 'byDate', finishDate: '2027-06-30', weekdays: [6] };
    const { journeyId: id } = (await onboard(token, plan).expect(200)).body;
    const journey = (await server.call('GET /api/journeys/:id', { token, params: { id } })).body;
    expect(journey).toMatchObject(plan);
    expect(journey.categories[0].subCategories[0].items[0].dueDate).toBe('2027-03-06');
    expect(journey.categories[4].dueDate).toBe('2027-06-26');
  });

  it.each([
    [{ pace: 'sixMonths', weekdays: [] }, 'weekdays must hold at least one day.'],
    [{ pace: 'byDate', finishDate: '2027-02-01' }, 'finishDate must not be in the past.'],
  ])('refuses the impossible plan %j and stores nothing', async (plan, message) => {
    const { token } = await signIn(server);
    expect((await onboard(token, plan).expect(400)).body.error.message).toBe(message);
    expect(await me(token)).toMatchObject({ displayName: null, journeyId: null });
  });

  it("starts today in the user's own time zone", async () => {
    const { token } = await signIn(server);
    await onboard(token, { timeZone: 'Pacific/Honolulu' }).expect(200);
    expect((await me(token)).startDate).toBe('2027-02-28');
  });

  it('makes one journey however often it is sent, and keeps the first answers', async () => {
    const { token } = await signIn(server);
    const replies = await Promise.all([1, 2, 3].map(() => onboard(token, {}).expect(200)));
    replies.push(await onboard(token, { displayName: 'Later', startDate: '2030-01-01' }));
    const user = await me(token);
    expect(replies.map(({ body }) => body.journeyId)).toEqual(Array(4).fill(user.journeyId));
    expect(user).toMatchObject({ displayName: 'Robin', startDate: '2027-03-01' });
  });

  it.each([
    ['displayName', '   ', 'must not be blank'],
    ['displayName', 'a'.repeat(41), 'must be at most 40 characters'],
    ['displayName', 'Ro\0bin', 'must not hold a NUL'],
    ['startDate', '2027-02-30', 'must be a real date'],
    ['timeZone', 'Mars/Olympus', 'must be an IANA time zone'],
  ])('refuses the %s %j and stores nothing', async (field, value, cause) => {
    const { token } = await signIn(server);
    const { error } = (await onboard(token, { [field]: value }).expect(400)).body;
    expect(error).toMatchObject({ field, message: expect.stringContaining(cause) });
    expect(await me(token)).toMatchObject({ displayName: null, journeyId: null });
  });
});

describe('changing an account', () => {
  it('keeps text as it was typed, and parallel changes to different switches', async () => {
    const { token } = await newTidier(server);
    const bio = `<b>'); DROP TABLE users; -- 👩‍👩‍👧`;
    const changes = [
      { bio },
      {},
      { notifyPrefs: { news: false } },
      { notifyPrefs: { social: false } },
    ];
    await Promise.all(changes.map((body) => patch(token, body).expect(200)));
    expect(await me(token)).toMatchObject({
      displayName: 'Robin',
      bio,
      notifyPrefs: { reminders: true, social: false, news: false },
    });
  });

  it('sends a new start date on to devices', async () => {
    const tidier = await newTidier(server);
    const { cursor } = (await tidier.sync([])).body;
    const reply = await patch(tidier.token, { startDate: '2027-04-01' }).expect(200);
    expect(reply.body.startDate).toBe('2027-04-01');
    expect((await tidier.sync([], cursor)).body.records).toMatchObject([
      { type: 'plan', fields: { startDate: '2027-04-01' } },
    ]);
  });

  it('refuses a start date before onboarding, and the rest of that change', async () => {
    const { token } = await signIn(server);
    const reply = await patch(token, { startDate: '2027-04-01', bio: 'Hello' }).expect(409);
    expect(reply.body.error.code).toBe('not_onboarded');
    expect((await me(token)).bio).toBeNull();
  });
});

it('makes editors of exactly the addresses in EDITOR_EMAILS', async () => {
  expect((await me((await signIn(server, 'editor@example.com')).token)).role).toBe('editor');
  expect((await me((await signIn(server)).token)).role).toBe('user');
});
