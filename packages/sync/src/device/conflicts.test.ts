import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import {
  HOUR,
  itemOf,
  lostTexts,
  MINUTE,
  noon,
  titles,
  twoDevices,
  wardrobe,
  YEAR,
} from '../testing/household.ts';

describe('two devices', () => {
  it('keep a tick from one and a note from the other', async () => {
    const { phone, tablet, syncBoth, items, time } = await twoDevices();
    await phone.edit(domain.tickItem(items[0], noon));
    time.now += MINUTE;
    await tablet.edit(domain.writeNotes(items[0], 'Top shelf'));
    await syncBoth();
    expect(itemOf(phone.journey(), items[0].id)).toMatchObject({ done: true, notes: 'Top shelf' });
  });

  it('end on the last order when a reorder overtakes one in flight', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    const [a, b, c] = items;
    await phone.edit(domain.moveItem(b, wardrobe(phone.journey()), 0));
    phone.link.send = async (request) => {
      phone.link.send = phone.direct;
      await phone.edit(domain.moveItem(c, wardrobe(phone.journey()), 0));
      return phone.direct(request);
    };
    await syncBoth();
    expect(titles(phone).slice(0, 3)).toEqual([c.title, b.title, a.title]);
    expect(titles(tablet)).toEqual(titles(phone));
  });

  it('keep both items that were added at the end of one list, in one order', async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    await tablet.edit(domain.addItem(wardrobe(tablet.journey()), tablet.newId(), 'Ties'));
    await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Aprons'));
    await syncBoth();
    expect(titles(phone).slice(-2)).toEqual(['Aprons', 'Ties']);
    expect(titles(tablet)).toEqual(titles(phone));
  });

  it('complete a category between them', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await phone.edit(items.slice(0, 5).flatMap((item) => domain.tickItem(item, noon)));
    await tablet.edit(items.slice(5).flatMap((item) => domain.tickItem(item, noon)));
    await syncBoth();
    expect(phone.journey().categories.map(({ status }) => status)).toEqual([
      'completed',
      'active',
      'locked',
      'locked',
      'locked',
    ]);
  });

  it.each(['phone', 'tablet'])(
    'bring back a deleted list for a new item, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet } = home;
      await phone.edit(domain.deleteSubCategory(wardrobe(phone.journey())));
      home.time.now += MINUTE;
      await tablet.edit(domain.addItem(wardrobe(tablet.journey()), tablet.newId(), 'Ties'));
      await home[first].sync();
      await home.syncBoth();
      expect(titles(phone)).toHaveLength(11);
    },
  );

  it('do not revive a deleted item by editing it', async () => {
    const { phone, tablet, syncBoth, items, time } = await twoDevices();
    await phone.edit(domain.deleteItem(items[0]));
    time.now += MINUTE;
    await tablet.edit(domain.tickItem(items[0], noon));
    await syncBoth();
    expect(titles(tablet)).not.toContain(items[0].title);
  });
});

describe('a note changed on two devices', () => {
  it.each(['phone', 'tablet'])(
    'is offered back on the one that lost, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet, items } = home;
      await phone.edit(domain.writeNotes(items[0], 'From the phone'));
      home.time.now += MINUTE;
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
      await home[first].sync();
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet, twice'));
      await home.syncBoth();
      await phone.restart();

      expect(itemOf(phone.journey(), items[0].id).notes).toBe('From the tablet, twice');
      expect(lostTexts(phone)).toEqual(['From the phone']);
      expect(lostTexts(tablet)).toEqual([]);
    },
  );

  it('is not offered back when the other device had read it', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await phone.edit(domain.writeNotes(items[0], 'Ask Jo'));
    await syncBoth();
    await tablet.edit(domain.writeNotes(items[0], 'Asked'));
    await syncBoth();
    expect(lostTexts(phone)).toEqual([]);
  });
});

describe('a wrong clock', () => {
  it('that is an hour slow still lets a new note win', async () => {
    const { addDevice, tablet, server, items } = await twoDevices();
    await tablet.edit(domain.writeNotes(items[0], 'Old'));
    await tablet.sync();
    const slow = await addDevice(-HOUR);
    await slow.edit(domain.writeNotes(items[0], 'New'));
    await slow.sync();
    expect(itemOf(server.journey(), items[0].id).notes).toBe('New');
  });

  it.each(['phone', 'tablet'])(
    'that is a year fast loses to a later note, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet, items } = home;
      tablet.link.clockError = YEAR;
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
      home.time.now += MINUTE;
      await phone.edit(domain.writeNotes(items[0], 'From the phone'));
      home.time.now += MINUTE;
      await home[first].sync();
      await home.syncBoth();
      expect(itemOf(tablet.journey(), items[0].id).notes).toBe('From the phone');
    },
  );
});
