import * as domain from '@tidy/domain';
import { addBag } from '@tidy/domain/bags';
import { describe, expect, it } from 'vitest';
import { itemOf, lostTexts, MINUTE, noon, twoDevices, wardrobe } from '../testing/household.ts';

const offline = () => Promise.reject(new Error('No connection'));

describe.each(['phone', 'tablet'])('when the %s syncs first', (first) => {
  /** The phone writes, and the tablet a minute later, without having seen it. */
  async function writeApart(type, field, earlier, later) {
    const home = await twoDevices();
    const { phone, tablet, items, server } = home;
    const journey = phone.journey();
    const ids = {
      item: items[0].id,
      subCategory: wardrobe(journey).id,
      bag: phone.newId(),
      farewell: phone.newId(),
    };
    await phone.edit([
      ...addBag(journey, ids.bag, { label: '', destination: 'sell', leaveBy: '2027-03-22' }),
      ...domain.addFarewell(journey, { id: ids.farewell, line: '', madeAt: noon.toISOString() }),
    ]);
    await home.syncBoth();
    const place = { type, recordId: ids[type], field };
    await phone.edit(domain.writeText(place, earlier));
    home.time.now += MINUTE;
    await tablet.edit(domain.writeText(place, later));
    await home[first].sync();
    await home.syncBoth();
    await phone.restart();
    return { ...home, place, stored: server.stored().rows.get(ids[type]).record.fields[field] };
  }

  it('two notes are both kept', async () => {
    const { phone, tablet, stored } = await writeApart('item', 'notes', 'Mend it', 'Two bags');
    expect(new Set(stored.split('\n'))).toEqual(new Set(['Mend it', 'Two bags']));
    expect([...lostTexts(phone), ...lostTexts(tablet)]).toEqual([]);
  });

  it.each([
    ['item', 'title', 5],
    ['item', 'home', 5],
    ['subCategory', 'name', 5],
    ['bag', 'label', 5],
    ['farewell', 'line', 5],
    ['item', 'notes', 600],
  ])(
    'the later %s %s of %i letters stands, and the earlier is offered back',
    async (type, field, length) => {
      const [earlier, later] = ['z', 'a'].map((letter) => letter.repeat(length));
      const { phone, tablet, place, stored } = await writeApart(type, field, earlier, later);
      expect(stored).toBe(later);
      expect(phone.replica().snapshot().failedChanges).toMatchObject([
        { ...place, reason: 'overwritten', text: earlier },
      ]);
      expect(lostTexts(tablet)).toEqual([]);
    },
  );
});

it.each(['notes', 'home'])('%s that someone read and replaced stay replaced', async (field) => {
  const { phone, tablet, syncBoth, items } = await twoDevices();
  const place = { type: 'item', recordId: items[0].id, field };
  await phone.edit(domain.writeText(place, 'Ask Jo'));
  await syncBoth();
  await tablet.edit(domain.writeText(place, 'Loft'));
  await syncBoth();
  expect(itemOf(phone.journey(), items[0].id)[field]).toBe('Loft');
  expect(lostTexts(phone)).toEqual([]);
});

it('offers back a title that arrived behind an open Rename sheet', async () => {
  const { phone, tablet, syncBoth, items } = await twoDevices();
  await phone.edit(domain.renameItem(items[0], 'Shirts'));
  await syncBoth();
  await tablet.edit(
    domain.basedOn(domain.renameItem(items[0], 'Vests'), { title: items[0].title }),
  );
  await syncBoth();
  expect(lostTexts(phone)).toEqual(['Shirts']);
});

it('offers back a note that a program replaced without naming its base', async () => {
  const { phone, server, items } = await twoDevices();
  await phone.edit(domain.writeNotes(items[0], 'Ask Jo'));
  await phone.sync();
  server.edit(domain.writeNotes(items[0], 'Two bags'));
  await phone.sync();
  expect(lostTexts(phone)).toEqual(['Ask Jo']);
});

it('offers back a note that a restore lost and another device wrote over', async () => {
  const { phone, tablet, server, items, time } = await twoDevices();
  const backup = server.stored();
  await phone.edit(domain.writeNotes(items[0], 'Ask Jo'));
  await phone.sync();
  server.restore(backup);
  time.now += MINUTE;
  await tablet.edit(domain.writeNotes(items[0], 'Two bags'));
  await tablet.sync();
  await phone.sync();
  expect([itemOf(phone.journey(), items[0].id).notes, ...lostTexts(phone)]).toEqual([
    'Two bags',
    'Ask Jo',
  ]);
});

it('does not take its own note for another’s after a lost reply', async () => {
  const { phone, server, items } = await twoDevices();
  await phone.edit(domain.writeNotes(items[0], 'Two bgas'));
  phone.link.send = (request) => phone.direct(request).then(offline);
  await expect(phone.sync()).rejects.toThrow('No connection');
  await phone.restart();
  await phone.edit(domain.writeNotes(items[0], 'Two bags'));
  phone.link.send = phone.direct;
  await phone.sync();
  expect(itemOf(server.journey(), items[0].id).notes).toBe('Two bags');
});

describe.each([
  ['an empty note', '', ['Mend the blue coat first', 'Two bags are by the door']],
  ['one line', 'Top shelf.', [' Mend the blue coat first.', ' Two bags are by the door.']],
  ['new lines', 'Top shelf', ['\nMend the blue coat first', '\nTwo bags are by the door']],
])('two people who type into %s at once', (_, start, sentences) => {
  it.each([1, 2, 3, 7])('keep both sentences whole, syncing every %i letters', async (every) => {
    const { phone, tablet, syncBoth, server, items, time } = await twoDevices();
    await phone.edit(domain.writeNotes(items[0], start));
    await syncBoth();
    for (let letters = 1; letters <= 30; letters += 1) {
      for (const [nth, device] of [phone, tablet].entries()) {
        time.now += 80;
        // A field shows only its own user's text while they type.
        const [notes, typed] = [letters - 1, letters].map(
          (end) => start + sentences[nth].slice(0, end),
        );
        await device.edit(domain.basedOn(domain.writeNotes(items[0], typed), { notes }));
        if (letters % every === 0) await device.sync();
      }
    }
    await syncBoth();
    const { notes } = itemOf(server.journey(), items[0].id);
    const rest = [start, ...sentences].reduce(
      (text, part) => text.replace(part.trim(), '#'),
      notes,
    );
    expect(rest.replaceAll(/\s/g, '')).toBe('###');
  });
});
