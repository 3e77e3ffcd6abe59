import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { categoryOf, clothes } from './testing/household.ts';
import { recount } from './testing/recount.ts';
import { clockError, helper, owner, play, step, textsIn, watcher } from './testing/story.ts';

/** Whatever was typed is shown, offered back, or was deleted or replaced by someone who had seen it. */
function expectNothingLost({ server, devices, records, log, made }) {
  const failedChanges = devices.flatMap(({ role, replica }) =>
    replica()
      .snapshot()
      .failedChanges.filter(({ reason }) => role === 'owner' || reason !== 'forbidden')
      .map((failedChange) => ({ ...failedChange, role })),
  );
  for (const { role, reason } of failedChanges) {
    expect(['overwritten', role === 'owner' ? 'changed' : 'deleted']).toContain(reason);
  }
  const shown = JSON.stringify(server.journey());
  const isShown = (id) => shown.includes(`"id":"${id}"`);
  const offeredBack = textsIn(failedChanges);
  const isLost = ({ id, text }) =>
    !shown.includes(text) &&
    !offeredBack.includes(text) &&
    !(log.deleted.has(text) && textsIn(records.get(id)).includes(text)) &&
    !log.typedOver.has(text);
  expect(log.typed.filter(isLost)).toEqual([]);

  for (const { id, field } of log.typed.filter((each) => isShown(each.id))) {
    const final = records.get(id).fields[field];
    const rivals = log.typed.filter((each) => each.id === id && each.field === field);
    expect(rivals.map((each) => each.text)).toContain(textsIn(final)[0]);
    // In a note, words that one side removed stay when the other side wrote on among them.
    expect(field !== 'notes' && log.typedOver.has(final)).toBe(false);
  }

  expect([...log.added, ...made.bags].filter((id) => !records.has(id))).toEqual([]);
  const hidden = [...records.values()].filter(({ type, id }) => type !== 'sitting' && !isShown(id));
  expect(hidden.filter(({ id }) => !log.deleted.has(id))).toEqual([]);
}

function expectTicksAndCountsKept({ server, records, log, made }) {
  const all = (type) =>
    [...records.values()].flatMap((record) =>
      record.type === type ? [{ id: record.id, ...record.fields }] : [],
    );
  const ids = (list) => new Set(list.map(({ id }) => id));
  expect(ids(all('item').filter(({ templateKey }) => templateKey === null))).toEqual(
    new Set(log.added),
  );
  expect(ids(all('item').filter(({ done }) => done))).toEqual(log.ticked);
  for (const { id, doneBy } of clothes(server.journey()).filter(({ done }) => done)) {
    expect(log.ticks).toContain([id, doneBy].join());
  }
  expect(ids(all('bag'))).toEqual(new Set(made.bags));
  expect(ids(all('bag').filter(({ goneAt }) => goneAt))).toEqual(made.gone);
  const counts = (sittings) => new Map(sittings.map(({ id, letGo }) => [id, letGo]));
  expect(counts(all('sitting'))).toEqual(counts([...made.sittings.values()]));
}

it.each([
  ['three devices of one person', [owner, owner, owner]],
  ['an owner with two devices, a helper and a watcher', [owner, owner, helper, watcher]],
])(
  '%s converge and lose nothing, with wrong clocks and a bad network',
  async (_, senders) => {
    const scenario = [
      fc.tuple(...senders.map(() => clockError)),
      fc.array(step, { minLength: 10, maxLength: 60, size: 'max' }),
    ];
    await fc.assert(
      fc.property(...scenario, async (clocks, steps) => {
        const story = await play(senders, clocks, steps);
        const { server, devices } = story;
        const journey = server.journey();
        expect(server.stored().totals).toEqual(recount(server.stored().rows.values()));
        for (const device of devices) {
          const seen = device.role === 'owner' ? journey : { ...journey, farewells: [] };
          expect(device.replica().snapshot()).toMatchObject({ waiting: 0, journey: seen });
        }

        expectNothingLost(story);
        expectTicksAndCountsKept(story);

        const finished = categoryOf(journey, 'clothing').status === 'completed';
        expect(finished && categoryOf(journey, 'books').status === 'locked').toBe(false);
      }),
      { seed: 20270301, numRuns: Number(process.env.SIMULATION_RUNS ?? 100) },
    );
  },
  600_000,
);
