import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import { syncReply } from '../protocol.ts';
import {
  categoryOf,
  itemOf,
  lostTexts,
  MINUTE,
  noon,
  twoDevices,
  wardrobe,
  YEAR,
} from '../testing/household.ts';

describe('a note that met another is kept', () => {
  it('when the connection drops between pages and the typing goes on', async () => {
    const { phone, tablet, server, items, time } = await twoDevices();
    await phone.edit(domain.writeNotes(items[0], 'From the phone'));
    time.now += MINUTE;
    await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
    const list = wardrobe(tablet.journey());
    await tablet.edit(
      Array.from({ length: 600 }, () => domain.addItem(list, tablet.newId(), 'Sock')).flat(),
    );
    await tablet.sync();

    phone.link.send = (request) => {
      phone.link.send = () => Promise.reject(new Error('No connection'));
      return phone.direct(request);
    };
    await expect(phone.sync()).rejects.toThrow('No connection');
    const { notes } = itemOf(phone.journey(), items[0].id);
    await phone.edit(domain.writeNotes(items[0], `${notes}, and more`));
    phone.link.send = phone.direct;
    await phone.sync();
    expect(itemOf(server.journey(), items[0].id).notes).toBe(
      'From the phone\nFrom the tablet, and more',
    );
  });

  it('when an earlier note on the item was refused', async () => {
    const { phone, tablet, syncBoth, items, time } = await twoDevices();
    const overlong = 'x'.repeat(1001);
    await phone.edit(domain.writeNotes(items[0], overlong));
    time.now += 2 * MINUTE;
    await phone.edit(domain.writeNotes(items[0], 'Shorter'));
    time.now += MINUTE;
    await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
    await syncBoth();
    expect(itemOf(phone.journey(), items[0].id).notes).toBe('From the tablet\nShorter');
    expect(lostTexts(phone)).toEqual([]);
  });
});

describe('the queue keeps moving', () => {
  it('past an edit too large for any request', async () => {
    const { phone, items } = await twoDevices();
    const novel = 'x'.repeat(2_000_000);
    await expect(phone.edit(domain.writeNotes(items[0], novel))).rejects.toThrow('too large');
    expect(phone.replica().snapshot().waiting).toBe(0);
  });

  it.each([
    ['counts fractions of a millisecond', 0.5],
    ['is set before 1970', -60 * YEAR],
  ])('on a clock that %s', async (_, clockError) => {
    const { phone, server, items } = await twoDevices();
    phone.link.clockError = clockError;
    await phone.edit(domain.tickItem(items[0], noon));
    await phone.sync();
    phone.link.clockError += YEAR;
    await phone.edit(domain.tickItem(items[1], noon));
    await phone.sync();
    expect(categoryOf(server.journey(), 'clothing').doneCount).toBe(2);
  });

  it('on an uplink too slow for a full request, in smaller ones', async () => {
    const { phone, server, time } = await twoDevices();
    const list = wardrobe(phone.journey());
    await phone.edit(
      Array.from({ length: 500 }, () => domain.addItem(list, phone.newId(), 'Sock')).flat(),
    );
    const [bytesPerMs, timeoutMs] = [4, 12_000];
    phone.link.send = async (request) => {
      const takes = JSON.stringify(request).length / bytesPerMs;
      time.now += Math.min(Math.ceil(takes), timeoutMs);
      if (takes > timeoutMs) throw new Error('Timed out');
      return phone.direct(request);
    };
    await expect(phone.sync()).rejects.toThrow('Timed out');
    await phone.sync();
    expect(categoryOf(server.journey(), 'clothing').itemCount).toBe(510);
  });

  it('when a newer server has choices that this build lacks, which it keeps', async () => {
    const { phone, server, items } = await twoDevices();
    const [bagId, photoId] = [phone.newId(), phone.newId()];
    const bag = { planId: server.journeyId, destination: 'sell', leaveBy: '2027-03-22' };
    server.edit([
      { type: 'bag', id: bagId, set: bag },
      ...domain.setStartDate(phone.journey(), '2027-03-02'),
    ]);
    server.addPhoto(photoId, items[0].id);
    const newer = {
      bag: { destination: 'storage', worth: 40 },
      photo: { phase: 'during' },
      plan: { pace: 'oneYear', komonoAnswers: { pets: true, boats: true } },
    };
    phone.link.send = async (request) => {
      const reply = await phone.direct(request);
      const records = reply.records.map((each) => ({
        ...each,
        fields: { ...each.fields, ...newer[each.type] },
      }));
      return syncReply.assert({ ...reply, records });
    };
    await phone.sync();
    await phone.restart();

    expect(phone.journey()).toMatchObject({ pace: 'weekEach', bags: [{ destination: 'notSure' }] });
    expect(itemOf(phone.journey(), items[0].id).photos).toEqual([]);
    const held = Object.fromEntries(
      phone
        .replica()
        .records()
        .map(({ type, fields }) => [type, fields]),
    );
    expect(held).toMatchObject(newer);
  });

  it('when a newer server allows longer text', async () => {
    const { phone, items } = await twoDevices();
    const title = 'x'.repeat(200);
    phone.link.send = async (request) => {
      const reply = await phone.direct(request);
      const records = reply.records.map((each) => ({ ...each, fields: { ...each.fields, title } }));
      return syncReply.assert({ ...reply, records });
    };
    await phone.edit(domain.tickItem(items[0], noon));
    await phone.sync();
    expect(itemOf(phone.journey(), items[0].id).title).toBe(title);
  });
});

it('deletes a list that was added to while the clock ran fast', async () => {
  const { phone, server, time } = await twoDevices();
  phone.link.clockError = YEAR;
  await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Ties'));
  phone.link.clockError = 0;
  await phone.edit(domain.deleteSubCategory(wardrobe(phone.journey())));
  time.now += MINUTE;
  await phone.sync();
  expect(categoryOf(server.journey(), 'clothing').subCategories).toEqual([]);
});

it('pulls what the server gained before a sync that joined a running one', async () => {
  const { phone, server, items } = await twoDevices();
  let joined = Promise.resolve();
  phone.link.send = async (request) => {
    phone.link.send = phone.direct;
    const reply = await phone.direct(request);
    server.addPhoto(phone.newId(), items[0].id);
    joined = phone.sync();
    return reply;
  };
  await phone.sync();
  await joined;
  expect(itemOf(phone.journey(), items[0].id).photos).toHaveLength(1);
});
