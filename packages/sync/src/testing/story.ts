import * as domain from '@tidy/domain';
import { addBag, deleteBag, markBagGone } from '@tidy/domain/bags';
import * as fc from 'fast-check';
import { categoryOf, clothes, HOUR, household, MINUTE, YEAR } from './household.ts';
import { countingIds } from './ids.ts';

export const clockError = fc.constantFrom(0, 3000, -3000, 20 * MINUTE, -HOUR, YEAR, -YEAR);

const TYPING = [
  'note',
  'addToNote',
  'addToNote',
  'rename',
  'home',
  'renameList',
  'line',
  'labelBag',
];
const DELETING = ['deleteItem', 'deleteList', 'deleteBag', 'deleteFarewell'];
const EDITS = [...TYPING, ...DELETING, 'tick', 'add', 'addList', 'move', 'markAll'];
const FINISHING = ['addBag', 'bagGone', 'sit', 'count', 'farewell'];
const NETWORK = [
  'sync',
  'sync',
  'sync',
  'sync',
  'loseRequest',
  'loseReply',
  'repeat',
  'delay',
  'deliverLate',
];

const OWNERS_ACTS = [
  ...DELETING,
  'rename',
  'renameList',
  'line',
  'add',
  'addList',
  'move',
  'farewell',
];

const memberId = countingIds(99);
export const [owner, helper, watcher] = ['owner', 'helper', 'watcher'].map((role) => ({
  role,
  userId: memberId(),
}));

export const step = fc.record({
  device: fc.nat(11),
  target: fc.nat(3),
  pause: fc.constantFrom(1, 40, 2000, 3 * MINUTE),
  clockError,
  act: fc.constantFrom(...EDITS, ...FINISHING, ...NETWORK, 'restart', 'setClock', 'setServerBack'),
});

const BAG = { label: '', destination: 'sell', leaveBy: '2027-03-22' };

/** Each text that is typed is a number in angle brackets, used once. */
export const textsIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];
const lastList = (device) => categoryOf(device.journey(), 'clothing').subCategories.at(-1);

const lost = () => Promise.reject(Object.assign(new Error('Lost on the way'), { code: 'lost' }));
const tolerate = (code) => (error) => (error.code === code ? null : Promise.reject(error));

/** Plays the steps, and notes each text that was typed and each that was knowingly typed over. */
export async function play(senders, clocks, steps) {
  const { time, server, addDevice } = household();
  const farewell = (id) =>
    domain.addFarewell(server.journey(), {
      id,
      line: '',
      madeAt: new Date(time.now).toISOString(),
    });
  // These are there from the start, so that devices often meet on them.
  const [listId, bagId, farewellId] = Array.from({ length: 3 }, countingIds(98));
  server.edit([
    ...domain.addSubCategory(categoryOf(server.journey(), 'clothing'), listId, 'Loft'),
    ...addBag(server.journey(), bagId, BAG),
    ...farewell(farewellId),
  ]);
  const devices = [];
  for (const [nth, sender] of senders.entries()) {
    devices.push({ ...(await addDevice(clocks[nth], undefined, sender)), ...sender });
  }
  const log = { typed: [], typedOver: new Set(), added: [], ticked: new Set(), ticks: new Set() };
  /** The ids and texts of all that a device saw of what it deleted. */
  log.deleted = new Set();
  const made = { bags: [bagId], gone: new Set(), sittings: new Map() };
  const late = [];

  const syncThrough = async (device, send) => {
    device.link.send = send;
    await device.sync().catch(tolerate('lost'));
    device.link.send = device.direct;
  };
  const write = (device, type, thing, field, adds = false) => {
    if (!thing) return null;
    const text = `<${log.typed.length}>`;
    log.typed.push({ id: thing.id, field, text });
    if (!adds) for (const seen of textsIn(thing[field])) log.typedOver.add(seen);
    const place = { type, recordId: thing.id, field };
    const before = adds ? thing[field] + (log.typed.length % 2 ? ' ' : '\n') : '';
    return device.edit(domain.writeText(place, before + text));
  };
  const remove = (device, thing, toEdits) => {
    if (!thing) return null;
    const edits = toEdits(thing);
    for (const seen of [...textsIn(thing), ...edits.map(({ id }) => id)]) log.deleted.add(seen);
    return device.edit(edits);
  };
  const tick = (device, items) => {
    for (const { id } of items) {
      log.ticked.add(id);
      log.ticks.add([id, device.userId].join());
    }
    return device.edit(items.flatMap((item) => domain.tickItem(item, new Date(time.now))));
  };
  const acts = {
    note: (device, item) => write(device, 'item', item, 'notes'),
    addToNote: (device, item) => write(device, 'item', item, 'notes', true),
    rename: (device, item) => write(device, 'item', item, 'title'),
    home: (device, item) => write(device, 'item', item, 'home'),
    renameList: (device) => write(device, 'subCategory', lastList(device), 'name'),
    labelBag: (device) => write(device, 'bag', device.journey().bags.at(-1), 'label'),
    line: (device) => write(device, 'farewell', device.journey().farewells.at(-1), 'line'),
    deleteItem: (device, item) => remove(device, item, domain.deleteItem),
    deleteList: (device) =>
      remove(device, lastList(device).isCustom && lastList(device), domain.deleteSubCategory),
    deleteBag: (device) => remove(device, device.journey().bags.at(-1), deleteBag),
    deleteFarewell: (device) =>
      remove(device, device.journey().farewells.at(-1), domain.deleteFarewell),
    addList: (device) =>
      device.edit(
        domain.addSubCategory(categoryOf(device.journey(), 'clothing'), device.newId(), 'New'),
      ),
    tick: (device, item) => tick(device, [item]),
    markAll: (device) => tick(device, clothes(device.journey())),
    add: (device) => {
      log.added.push(device.newId());
      return device.edit(domain.addItem(lastList(device), log.added.at(-1), 'New'));
    },
    move: (device, item) => device.edit(domain.moveItem(item, lastList(device), 99)),
    addBag: (device) => {
      made.bags.push(device.newId());
      return device.edit(addBag(device.journey(), made.bags.at(-1), BAG));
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
    farewell: (device) => device.edit(farewell(device.newId())),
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
    setServerBack: () => (time.serverError -= MINUTE),
    setClock: (device, _, error) => (device.link.clockError = error),
  };

  for (const { device: nth, target, pause, act, clockError: error } of steps) {
    time.now += pause;
    const device = devices[nth % devices.length];
    const barred = { helper: OWNERS_ACTS, watcher: [...EDITS, ...FINISHING] }[device.role];
    // The first and last few rows, so that devices often meet on one item.
    const item = clothes(device.journey()).at(target - 2);
    if (item) await acts[barred?.includes(act) ? 'trespass' : act](device, item, error);
  }
  time.now += 1;
  for (const device of [...devices, ...devices]) await device.sync();
  // The owner's device holds what is deleted too, and shows it as recently deleted.
  const records = new Map(
    devices[0]
      .replica()
      .records()
      .map((record) => [record.id, record]),
  );
  return { server, devices, records, log, made };
}
