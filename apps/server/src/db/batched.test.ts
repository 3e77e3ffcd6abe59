import { expect, it, vi } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';
import { batched } from './batched.ts';
import { statement } from './database.ts';

const { db, rows } = await startTestServer();
await rows('CREATE TABLE shelves (room text, shelf text, books int)');
await rows(
  `INSERT INTO shelves VALUES ('hall', 'top', 1), ('hall', 'low', 2), ('{a,"b}', 'top', 3)`,
);

const find = batched(
  statement(`SELECT nth, books FROM jsonb_to_recordset($1) AS asked (nth int, room text, shelf text)
    JOIN shelves USING (room, shelf)`),
);
const shelf = (sql, room, name) => find(sql, { room, shelf: name });

it('gives each of those who ask at once their own answer, from one statement', async () => {
  using query = vi.spyOn(db, 'query');
  const answers = await Promise.all([
    shelf(db, 'hall', 'low'),
    shelf(db, 'attic', 'top'),
    shelf(db, '{a,"b}', 'top'),
    shelf(db, 'hall', 'top'),
    shelf(db, 'hall', 'low'),
  ]);
  expect(answers.map((answer) => answer?.books)).toEqual([2, undefined, 3, 1, 2]);
  expect(query).toHaveBeenCalledOnce();
});

it('remembers no answer, and asks within the transaction that it is given', async () => {
  expect(await shelf(db, 'den', 'top')).toBeUndefined();
  await db.transaction(async (tx) => {
    await tx.query({ text: `INSERT INTO shelves VALUES ('den', 'top', 4)` });
    expect(await shelf(tx, 'den', 'top')).toEqual({ nth: 0, books: 4 });
  });
  await rows(`DELETE FROM shelves WHERE room = 'den'`);
  expect(await shelf(db, 'den', 'top')).toBeUndefined();
});

it('does not keep later askers waiting behind a statement that hangs', async () => {
  using query = vi.spyOn(db, 'query');
  const hanging = Promise.withResolvers();
  query.mockReturnValueOnce(hanging.promise);
  const first = shelf(db, 'hall', 'top');
  await vi.waitFor(() => expect(query).toHaveBeenCalledOnce());

  expect(await shelf(db, 'hall', 'low')).toEqual({ nth: 0, books: 2 });
  hanging.resolve({ rows: [] });
  expect(await first).toBeUndefined();
});

it('fails all who shared a failed statement, and nobody after them', async () => {
  using query = vi.spyOn(db, 'query');
  query.mockRejectedValueOnce(new Error('Away'));
  const outcomes = await Promise.allSettled([shelf(db, 'hall', 'top'), shelf(db, 'hall', 'low')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await shelf(db, 'hall', 'top')).toEqual({ nth: 0, books: 1 });
});
