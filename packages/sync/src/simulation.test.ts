import * as domain from '@tidy/domain';
import { addBag, changeBag, markBagGone } from '@tidy/domain/bags';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  HOUR,
  household,
  MINUTE,
  wardrobe,
  YEAR,
} from './testing/household.ts';
import { countingIds } from './testing/index.ts';

const clockError = fc.constantFrom(0, 3000, -3000, 20 * MINUTE, -HOUR, YEAR, -YEAR);

const EDITS = ['note', 'note', 'rename', 'rename', 'tick', 'add', 'move', 'markAll'];
const FINISHING = ['addBag', 'labelBag', 'bagGone', 'sit', 'count', 'farewell'];
const NETWORK = ['sync', 'sync', 'loseRequest', 'loseReply', 'repeat', 'delay', 'deliverLate'];

const OWNERS_ACTS = ['rename', 'add', 'move', 'farewell'];

const memberId = countingIds(99);
const [owner, helper, watcher] = ['owner', 'helper', 'watcher'].map((role) => ({
  role,
  userId: memberId(),
}));

const step = fc.record({
  device: fc.nat(11),
  target: fc.nat(3),
  pause: fc.constantFrom(1, 40, 2000, 3 * MINUTE),
  clockError,
  act: fc.constantFrom(...EDITS, ...FINISHING, ...NETWORK, 'restart', 'setClock'),
});

const lost = () => Promise.reject(Object.assign(new Error('Lost on the way'), { code: 'lost' }));
const tolerate = (code) => (error) => (error.code === code ? null : Promise.reject(error));

/** Plays the steps, and notes each text that was typed and each that was knowingly typed over. */
async function play(senders, clocks, steps) {
  const { time, server, addDevice } = household();
  const devices = [];
  for (const [nth, sender] of senders.entries()) {
    devices.push({ ...(await addDevice(clocks[nth], undefined, sender)), ...sender });
  }
  const log = { typed: [], typedOver: new Set(), added: [], ticked: new Set(), ticks: new Set() };
  const made = { bags: new Map(), gone: new Set(), sittings: new Map() };
  const late = [];

  const syncThrough = async (device, send) => {
    device.link.send = send;
    await device.sync().catch(tolerate('lost'));
    device.link.send = device.direct;
  };
  const type = (device, item, field, build) => {
    const text = `<${log.typed.length}>`;
    log.typed.push({ id: item.id, field, text });
    log.typedOver.add(item[field]);
    return device.edit(build(item, text));
  };
  const tick = (device, items) => {
    for (const { id } of items) {
      log.ticked.add(id);
      log.ticks.add([id, device.userId].join());
    }
    return device.edit(items.flatMap((item) => domain.tickItem(item, new Date(time.now))));
  };
  const acts = {
    note: (device, item) => type(device, item, 'notes', domain.writeNotes),
    rename: (device, item) => type(device, item, 'title', domain.renameItem),
    tick: (device, item) => tick(device, [item]),
    markAll: (device) => tick(device, clothes(device.journey())),
    add: (device) => {
      log.added.push(device.newId());
      return device.edit(domain.addItem(wardrobe(device.journey()), log.added.at(-1), 'New'));
    },
    move: (device, item) => device.edit(domain.moveItem(item, wardrobe(device.journey()), 99)),
    addBag: (device) => {
      const id = device.newId();
      made.bags.set(id, ['']);
      const details = { label: '', destination: 'sell', leaveBy: '2027-03-22' };
      return device.edit(addBag(device.journey(), id, details));
    },
    labelBag: (device) => {
      const bag = device.journey().bags.at(-1);
      if (!bag) return acts.addBag(device);
      const label = `<${time.now}>`;
      // Whatever was knowingly typed over must not win.
      made.bags.set(bag.id, [...made.bags.get(bag.id).filter((was) => was !== bag.label), label]);
      return device.edit(changeBag(bag, { label }));
    },
    bagGone: (device) => {
      const [bag] = device.journey().bags;
      if (!bag) return acts.addBag(device);
      made.gone.add(bag.id);
      return device.edit(markBagGone(bag, new Date(time.now)));
    },
    sit: (device, item) => {
      const id = device.newId();
      made.sittings.set(id, { id, device, letGo: 0 });
      const set = { itemId: item.id, startedAt: new Date(time.now).toISOString() };
      return device.edit([{ type: 'sitting', id, set }]);
    },
    count: (device, item) => {
      const sitting = [...made.sittings.values()].findLast((each) => each.device === device);
      if (!sitting) return acts.sit(device, item);
      sitting.letGo += 1;
      return device.edit([{ type: 'sitting', id: sitting.id, set: { letGo: sitting.letGo } }]);
    },
    farewell: (device) => {
      const set = { planId: server.journeyId, madeAt: new Date(time.now).toISOString() };
      return device.edit([{ type: 'farewell', id: device.newId(), set }]);
    },
    trespass: (device, item) =>
      device.edit(
        device.role === 'watcher'
          ? domain.tickItem(item, new Date(time.now))
          : domain.deleteItem(item),
      ),
    sync: (device) => device.sync(),
    loseRequest: (device) => syncThrough(device, lost),
    loseReply: (device) => syncThrough(device, (request) => device.direct(request).then(lost)),
    repeat: (device) =>
      syncThrough(device, (request) => {
        late.push(() => device.direct(request));
        return device.direct(request);
      }),
    delay: (device) =>
      syncThrough(device, (request) => (late.push(() => device.direct(request)), lost())),
    deliverLate: async () => {
      for (const deliver of late.splice(0).reverse()) {
        await deliver().catch(tolerate('clock_ahead'));
      }
    },
    restart: (device) => device.restart(),
    setClock: (device, _, error) => (device.link.clockError = error),
  };

  for (const { device: nth, target, pause, act, clockError: error } of steps) {
    time.now += pause;
    const device = devices[nth % devices.length];
    const barred = { helper: OWNERS_ACTS, watcher: [...EDITS, ...FINISHING] }[device.role];
    // The first and last few rows, so that devices often meet on one item.
    await acts[barred?.includes(act) ? 'trespass' : act](
      device,
      clothes(device.journey()).at(target - 2),
      error,
    );
  }
  time.now += 1;
  for (const device of [...devices, ...devices]) await device.sync();
  return { server, devices, log, made };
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
        const { server, devices, log, made } = await play(senders, clocks, steps);
        const journey = server.journey();
        for (const device of devices) {
          const seen = device.role === 'owner' ? journey : { ...journey, farewells: [] };
          expect(device.replica().snapshot()).toMatchObject({ waiting: 0, journey: seen });
        }

        const items = new Map(clothes(journey).map((item) => [item.id, item]));
        expect(items.size).toBe(10 + log.added.length);
        expect(
          new Set(
            clothes(journey)
              .filter(({ done }) => done)
              .map(({ id }) => id),
          ),
        ).toEqual(log.ticked);

        for (const id of log.ticked) expect(log.ticks).toContain([id, items.get(id).doneBy].join());

        const offeredBack = devices.flatMap(({ role, replica }) =>
          replica()
            .snapshot()
            .setbacks.filter(({ reason }) => role === 'owner' || reason !== 'forbidden'),
        );
        expect(offeredBack.filter(({ reason }) => reason !== 'note_overwritten')).toEqual([]);
        for (const { id, field, text } of log.typed) {
          const final = items.get(id)[field];
          const rivals = log.typed.filter((each) => each.id === id && each.field === field);
          expect(rivals.map((each) => each.text)).toContain(final);
          expect(log.typedOver).not.toContain(final);
          const noteWasLost = field === 'notes' && text !== final && !log.typedOver.has(text);
          expect(noteWasLost && !offeredBack.some((each) => each.text === text)).toBe(false);
        }

        expect(journey.bags).toHaveLength(made.bags.size);
        for (const { id, label, goneAt } of journey.bags) {
          expect(made.bags.get(id)).toContain(label);
          expect(goneAt !== null).toBe(made.gone.has(id));
        }
        const counts = (sittings) => new Map(sittings.map(({ id, letGo }) => [id, letGo]));
        expect(counts(journey.sittings)).toEqual(counts([...made.sittings.values()]));

        const finished = categoryOf(journey, 'clothing').status === 'completed';
        expect(finished && categoryOf(journey, 'books').status === 'locked').toBe(false);
      }),
      { seed: 20270301, numRuns: Number(process.env.SIMULATION_RUNS ?? 100) },
    );
  },
  600_000,
);
