import {
  addDays,
  answerCheckUp,
  dueCheckUp,
  localDay,
  markAllDone,
  setCheckUps,
  untickItem,
} from '@tidy/domain';
import { carryOver } from '@tidy/domain/carry-over';
import { expect, it } from 'vitest';
import { categoryOf, noon, twoDevices } from './testing/household.ts';

async function withClothingDone() {
  const home = await twoDevices();
  await home.phone.edit(markAllDone(categoryOf(home.phone.journey(), 'clothing'), noon));
  const after = (days) => addDays(localDay(new Date(home.time.now)), days);
  const dueOn = (days, device = home.phone) => dueCheckUp(device.journey(), after(days));
  const reply = (due) => home.phone.edit(answerCheckUp(due, home.phone.newId(), 'stillTidy'));
  return { ...home, after, dueOn, reply };
}

it('asks 30, 90 and 180 days after completing, once each for all devices', async () => {
  const { tablet, syncBoth, dueOn, reply } = await withClothingDone();
  const asked = [];
  for (let days = 0; days < 400; days += 1) {
    const due = dueOn(days, tablet);
    if (due) {
      asked.push(days);
      await reply(due);
    }
    await syncBoth();
  }
  expect(asked).toEqual([30, 90, 180]);
});

it('asks only the latest of those that were missed', async () => {
  const { after, dueOn, reply } = await withClothingDone();
  expect(dueOn(100).dueDate).toBe(after(90));
  await reply(dueOn(100));
  expect(dueOn(100)).toBeNull();
});

it('takes an answer from a time zone where the category was completed a day earlier', async () => {
  const { after, dueOn, reply } = await withClothingDone();
  await reply({ ...dueOn(30), dueDate: after(29) });
  expect(dueOn(30)).toBeNull();
});

it('keeps quiet when turned off, during a pause, and while the category is open again', async () => {
  const { phone, items, after, dueOn } = await withClothingDone();
  const pause = { from: after(20), until: after(40) };
  for (const edits of [
    setCheckUps(phone.journey(), false),
    [{ type: 'plan', id: phone.journey().id, set: { pause } }],
    untickItem(items[0]),
  ]) {
    expect(dueOn(30).category.kind).toBe('clothing');
    const undo = await phone.edit(edits);
    expect(dueOn(30)).toBeNull();
    await phone.edit(undo);
  }
});

it('does not ask again in a journey that the work was carried into', async () => {
  const { phone, dueOn, reply } = await withClothingDone();
  const { phone: fresh } = await twoDevices();
  await reply(dueOn(30));
  await fresh.edit(carryOver(phone.journey(), fresh.journey()).edits);
  expect(dueOn(30, fresh)).toBeNull();
  expect(dueOn(90, fresh).category.kind).toBe('clothing');
});
