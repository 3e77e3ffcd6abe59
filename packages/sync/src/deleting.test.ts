import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  itemOf,
  lostTexts,
  MINUTE,
  noon,
  titles,
  twoDevices,
  wardrobe,
} from './testing/household.ts';
import { countingIds } from './testing/index.ts';

const helper = { role: 'helper', userId: countingIds(7)() };
const loftOn = (device) => categoryOf(device.journey(), 'clothing').subCategories[1];

/** Both devices hold a list "Loft" with the item "Hats". */
async function withLoft() {
  const home = await twoDevices();
  const { phone } = home;
  await phone.edit(
    domain.addSubCategory(categoryOf(phone.journey(), 'clothing'), phone.newId(), 'Loft'),
  );
  await phone.edit(domain.addItem(loftOn(phone), phone.newId(), 'Hats'));
  await home.syncBoth();
  home.time.now += MINUTE;
  return { ...home, loft: loftOn(phone), hats: loftOn(phone).items[0] };
}

describe.each([
  ['earlier', 'phone'],
  ['earlier', 'tablet'],
  ['later', 'phone'],
  ['later', 'tablet'],
])('the phone’s %s deletion, when the %s syncs first,', (when, first) => {
  async function apart(deletion, work) {
    const home = await withLoft();
    const acts = [() => home.phone.edit(deletion(home)), () => home.tablet.edit(work(home))];
    for (const act of when === 'earlier' ? acts : acts.reverse()) {
      home.time.now += MINUTE;
      await act();
    }
    await home[first].sync();
    await home.syncBoth();
    expect(home.phone.journey()).toEqual(home.tablet.journey());
    return home;
  }
  const deleteLoft = ({ loft }) => domain.deleteSubCategory(loft);
  const deleteHats = ({ hats }) => domain.deleteItem(hats);

  it('spares what was added to a list or moved into it', async () => {
    const { phone, items } = await apart(deleteLoft, (home) => [
      ...domain.addItem(home.loft, home.tablet.newId(), 'Ties'),
      ...domain.moveItem(home.items[0], home.loft, 0),
    ]);
    expect(loftOn(phone).items.map(({ title }) => title)).toEqual([items[0].title, 'Ties']);
  });

  it('spares what was moved out of a list', async () => {
    const { phone } = await apart(deleteLoft, ({ hats, tablet }) =>
      domain.moveItem(hats, wardrobe(tablet.journey()), 0),
    );
    expect(loftOn(phone)).toBeUndefined();
    expect(titles(phone)[0]).toBe('Hats');
  });

  it.each([
    ['item', deleteHats],
    ['list', deleteLoft],
  ])('spares the %s that got a note', async (_, deletion) => {
    const { phone, hats } = await apart(deletion, (home) => domain.writeNotes(home.hats, 'Jo’s'));
    expect(itemOf(phone.journey(), hats.id).notes).toBe('Jo’s');
  });

  it('removes an item that was only ticked', async () => {
    const { phone } = await apart(deleteHats, ({ hats }) => domain.tickItem(hats, noon));
    expect(titles(phone)).not.toContain('Hats');
  });
});

it('spares an item for a photo that the device had not seen, says so, and deletes it once it has', async () => {
  const { phone, server, hats } = await withLoft();
  server.addPhoto(phone.newId(), hats.id);
  await phone.edit(domain.deleteItem(hats));
  await phone.sync();
  expect(itemOf(phone.journey(), hats.id).photos).toHaveLength(1);
  expect(phone.replica().snapshot().failedChanges).toMatchObject([
    { reason: 'changed', recordId: hats.id },
  ]);

  await phone.edit(domain.deleteItem(hats));
  await phone.sync();
  expect(titles(phone)).not.toContain('Hats');
});

it('gives a list and its items one stamp, and brings the list back with any of them', async () => {
  const { phone, server, loft, hats } = await withLoft();
  await phone.edit(domain.addItem(loft, phone.newId(), 'Ties'));
  await phone.edit(domain.deleteSubCategory(loftOn(phone)));
  await phone.sync();
  const stamps = phone
    .replica()
    .records()
    .filter(domain.isDeleted)
    .map((each) => each.stamps.deleted);
  expect(stamps).toEqual(Array(3).fill(stamps[0]));

  await phone.edit([{ type: 'item', id: hats.id, set: { deleted: false } }]);
  await phone.sync();
  expect(loftOn(server).items).toMatchObject([{ title: 'Hats' }]);
});

it('lets a program delete a whole list with one bare change', async () => {
  const { server, time, loft } = await withLoft();
  server.sync({
    cursor: null,
    changes: [{ type: 'subCategory', id: loft.id, at: time.now, set: { deleted: true } }],
  });
  expect(clothes(server.journey())).toHaveLength(10);
});

it('offers a helper’s text back and refuses their photo, rather than reviving the item', async () => {
  const { phone, server, addDevice, hats } = await withLoft();
  const guest = await addDevice(0, undefined, helper);
  await phone.edit(domain.deleteItem(hats));
  await phone.sync();
  await guest.edit([...domain.writeNotes(hats, 'Jo’s'), ...domain.setHome(hats, 'Hall')]);
  await guest.sync();

  expect(lostTexts(guest)).toEqual(['Jo’s', 'Hall']);
  expect(server.addPhoto(guest.newId(), hats.id, 'after', 'helper')).toMatchObject({
    code: 'erased',
  });
  expect(titles(server)).not.toContain('Hats');
});

it('offers a helper’s text back that was replaced unseen and then deleted', async () => {
  const { phone, addDevice, hats, time } = await withLoft();
  const guest = await addDevice(0, undefined, helper);
  await guest.edit(domain.setHome(hats, 'Hall'));
  await guest.sync();
  time.now += MINUTE;
  await phone.edit([...domain.setHome(hats, 'Loft'), ...domain.deleteItem(hats)]);
  await phone.sync();
  await guest.sync();
  expect(guest.replica().snapshot().failedChanges).toMatchObject([
    { reason: 'deleted', text: 'Hall' },
  ]);
});
