import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import {
  clothes,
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

const bothTexts = (item, text) => [...domain.setHome(item, text), ...domain.writeNotes(item, text)];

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
    'that is a year fast loses to a later text, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet, items } = home;
      tablet.link.clockError = YEAR;
      await tablet.edit(bothTexts(items[0], 'From the tablet'));
      home.time.now += MINUTE;
      await phone.edit(bothTexts(items[0], 'From the phone'));
      home.time.now += MINUTE;
      await home[first].sync();
      await home.syncBoth();
      expect(itemOf(tablet.journey(), items[0].id)).toMatchObject({
        home: 'From the phone',
        notes: expect.stringContaining('From the phone'),
      });
    },
  );

  it.each([
    ['knows the new time', true],
    ['still goes by the old', false],
  ])('on the server, set back a minute, undoes no edit of a device that %s', async (_, knows) => {
    const { phone, tablet, syncBoth, server, items, time } = await twoDevices();
    await tablet.edit([...domain.tickItem(items[0], noon), ...bothTexts(items[0], 'Old')]);
    await syncBoth();
    time.serverError = -MINUTE;
    time.now += 10_000;
    if (knows) await phone.sync();
    await phone.edit([...domain.untickItem(items[0]), ...bothTexts(items[0], 'New')]);
    await phone.edit(domain.tickItem(items[1], noon));
    await syncBoth();

    expect(clothes(server.journey()).slice(0, 2)).toMatchObject([
      { done: false, home: 'New', notes: 'New' },
      { done: true },
    ]);
    expect([...lostTexts(phone), ...lostTexts(tablet)]).toEqual([]);
  });
});
