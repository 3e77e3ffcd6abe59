import { addDays, agendaOf, remindersOn } from '@tidy/domain';
import { addBag, bagStep, changeBag, markBagGone, waitingBags } from '@tidy/domain/bags';
import { expect, it } from 'vitest';
import { household, noon } from './testing/household.ts';

async function withBags(...days: string[]) {
  const home = household();
  const device = await home.addDevice();
  for (const leaveBy of days) {
    const details = { label: ` For ${leaveBy} `, destination: 'sell', leaveBy };
    await device.edit(addBag(device.journey(), device.newId(), details));
  }
  return { ...home, device };
}

/** The days among the first 22 of April on which bags remind, as "day reason count". */
function remindedInApril(journey) {
  const agenda = JSON.parse(JSON.stringify(agendaOf(journey)));
  return Array.from({ length: 22 }, (_, nth) => addDays('2027-04-01', nth)).flatMap((day) =>
    remindersOn(agenda, day)
      .filter(({ about }) => about === 'bags')
      .map(({ reason, count }) => `${day.slice(8)} ${reason} ${count}`),
  );
}

it.each([
  ['donate', '2027-03-21', 'wait'],
  ['donate', '2027-03-22', 'leave'],
  ['sell', '2027-03-21', 'wait'],
  ['sell', '2027-03-22', 'donateUnsold'],
  ['notSure', '2027-03-21', 'wait'],
  ['notSure', '2027-09-01', 'review'],
])('on its way to %s by 22 March, a bag’s step on %s is %s', (destination, today, step) => {
  expect(bagStep({ label: '', destination, leaveBy: '2027-03-22' }, today)).toBe(step);
});

it('reminds on the day, three days later, and then weekly', async () => {
  const { device } = await withBags('2027-04-02');
  expect(remindedInApril(device.journey())).toEqual([
    '02 due 1',
    '05 overdue 1',
    '09 overdue 1',
    '16 overdue 1',
  ]);
});

it('lets the oldest bag set the rhythm, so that many never nag daily', async () => {
  const { device } = await withBags('2027-03-03', '2027-03-01', '2027-03-02', '2027-04-14');
  expect(remindedInApril(device.journey())).toEqual([
    '05 overdue 3',
    '12 overdue 3',
    '14 due 1',
    '19 overdue 4',
  ]);
});

it('lists waiting bags soonest first, and forgets one that has gone', async () => {
  const { device } = await withBags('2027-05-09', '2027-04-02', '2027-05-01');
  await device.edit(markBagGone(device.journey().bags[1], noon));
  expect(waitingBags(device.journey()).map(({ label }) => label)).toEqual([
    'For 2027-05-01',
    'For 2027-05-09',
  ]);
  expect(remindedInApril(device.journey())).toEqual([]);
});

it('keeps both changes when two devices edit different things about one bag', async () => {
  const { device, addDevice, server, time } = await withBags('2027-04-02');
  await device.sync();
  const tablet = await addDevice();
  const [bag] = device.journey().bags;
  time.now += 1000;
  await device.edit(changeBag(bag, { ...bag, label: 'Skis' }));
  await tablet.edit(changeBag(bag, { ...bag, destination: 'give' }));
  for (const each of [device, tablet]) await each.sync();
  expect(server.journey().bags).toMatchObject([{ label: 'Skis', destination: 'give' }]);
});
