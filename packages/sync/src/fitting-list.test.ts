import {
  findItem,
  itemsOf,
  KOMONO_TOPICS,
  renameItem,
  setHome,
  setItemDueDate,
  tickItem,
  writeNotes,
} from '@tidy/domain';
import { carryOver } from '@tidy/domain/carry-over';
import { komonoQuestions } from '@tidy/domain/default-checklist';
import { changeKomono, komonoChanges, saveKomonoAnswers } from '@tidy/domain/komono';
import { pieceTitles, splitItem } from '@tidy/domain/split';
import { describe, expect, it } from 'vitest';
import { categoryOf, clothes, HOUR, noon, titles, twoDevices } from './testing/household.ts';

const komono = (device) => itemsOf(categoryOf(device.journey(), 'komono'));
const under = (device, key) => komono(device).filter((it) => it.templateKey.startsWith(key));
const everything = (answer) => Object.fromEntries(KOMONO_TOPICS.map((topic) => [topic, answer]));

function answer(device, answers, spared?) {
  const journey = device.journey();
  const edits = changeKomono(journey, komonoChanges(journey, answers, spared), noon);
  return device.edit([...saveKomonoAnswers(journey, answers), ...edits]);
}

describe('the komono questions', () => {
  it('add each piece to its own sub-category, as a default item that the server accepts', async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    const before = komono(phone).length;
    await answer(phone, everything(true));
    await syncBoth();

    expect(komono(tablet)).toHaveLength(before + 18);
    for (const { templateKey, items } of categoryOf(tablet.journey(), 'komono').subCategories) {
      for (const item of items) {
        expect(item.templateKey).toContain(`${templateKey}.`);
        expect(item).toMatchObject({ isCustom: false, renamed: false });
      }
    }
  });

  it('rule out exactly the items that they cover', async () => {
    const { phone } = await twoDevices();
    await answer(phone, everything(false));
    const marked = komono(phone).filter(({ noneOwned }) => noneOwned);
    expect(new Set(marked.map(({ templateKey }) => templateKey))).toEqual(
      new Set(Object.values(komonoQuestions).flatMap(({ covers }) => covers)),
    );
  });

  it('make one piece of the answers of two offline devices, and keep its tick', async () => {
    const { phone, tablet, syncBoth, time } = await twoDevices();
    await answer(phone, { pets: true });
    await phone.edit(tickItem(under(phone, 'komono.pets.grooming')[0], noon));
    time.now += HOUR;
    await answer(tablet, { pets: true });
    await syncBoth();

    expect(under(tablet, 'komono.pets')).toHaveLength(4);
    expect(under(phone, 'komono.pets.grooming')).toMatchObject([{ done: true, renamed: false }]);
  });

  it('spare what was worked on, and reopen the rest when the answer changes', async () => {
    const { phone } = await twoDevices();
    const [toys, outgrown, baby] = under(phone, 'komono.children');
    await phone.edit([...writeNotes(toys, 'For my niece'), ...tickItem(outgrown, noon)]);
    await answer(phone, { children: false }, [baby.id]);
    const state = () => under(phone, 'komono.children').slice(0, 4);
    expect(state().map(({ noneOwned }) => noneOwned)).toEqual([false, false, false, true]);

    await answer(phone, { children: true });
    expect(state().map(({ done }) => done)).toEqual([false, true, false, false]);
  });

  it('can be undone, and answered again after deletions have been erased', async () => {
    const { phone, server } = await twoDevices();
    const undo = await answer(phone, { pets: true, garden: false });
    const ids = under(phone, 'komono.pets').map(({ id }) => id);
    await phone.edit(undo);
    await phone.sync();
    expect(under(phone, 'komono.pets')).toHaveLength(2);
    expect(komono(phone).some(({ done }) => done)).toBe(false);
    expect(server.journey().komonoAnswers).toBeNull();

    server.erase(...ids);
    await phone.sync();
    await answer(phone, { pets: true });
    await phone.sync();
    expect(under(server, 'komono.pets').map(({ id }) => id)).toEqual(ids);
  });

  it('leave a piece that is renamed later under its new title', async () => {
    const { phone } = await twoDevices();
    await answer(phone, { pets: true });
    await phone.edit(renameItem(under(phone, 'komono.pets.grooming')[0], 'Brushes'));
    expect(under(phone, 'komono.pets.grooming')[0].renamed).toBe(true);
  });

  it('are carried into a new journey with their pieces and homes', async () => {
    const [{ phone: old }, { phone: fresh }] = [await twoDevices(), await twoDevices()];
    await answer(old, { pets: true });
    await old.edit(setHome(under(old, 'komono.pets.carriers')[0], 'Porch'));
    await fresh.edit(carryOver(old.journey(), fresh.journey()).edits);
    await fresh.sync();

    expect(fresh.journey().komonoAnswers).toEqual({ pets: true });
    expect(under(fresh, 'komono.pets.carriers')).toMatchObject([{ home: 'Porch', renamed: false }]);
    expect(carryOver(old.journey(), fresh.journey()).edits).toEqual([]);
  });
});

describe('splitting an item', () => {
  const split = (device, { id }, lines) =>
    device.edit(splitItem(findItem(device.journey(), id), pieceTitles(lines), device.newId));

  it('puts the pieces below it with its date, and leaves its notes', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await phone.edit([
      ...writeNotes(items[0], 'Two bags'),
      ...setItemDueDate(items[0], '2027-03-20'),
    ]);
    await split(phone, items[0], ' Shirts \r\n\n\u200B\nVests');
    await syncBoth();

    expect(clothes(tablet.journey()).slice(0, 4)).toMatchObject([
      { id: items[0].id, notes: 'Two bags' },
      { title: 'Shirts', dueDate: '2027-03-20', notes: '' },
      { title: 'Vests', dueDate: '2027-03-20' },
      { id: items[1].id },
    ]);
  });

  it('finds room between two items that devices gave the same place, and can be undone', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await split(phone, items[0], 'A');
    await split(tablet, items[0], 'B');
    await syncBoth();
    const before = titles(phone);

    const undo = await split(phone, clothes(phone.journey())[1], 'One\nTwo');
    expect(titles(phone).slice(1, 5)).toEqual([before[1], 'One', 'Two', before[2]]);
    await phone.edit(undo);
    expect(titles(phone)).toEqual(before);
  });
});
