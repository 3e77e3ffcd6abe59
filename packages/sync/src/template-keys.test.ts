import { addItem } from '@tidy/domain';
import { defaultChecklist, komonoQuestions } from '@tidy/domain/default-checklist';
import { settableFields } from '@tidy/domain/schemas';
import { expect, it } from 'vitest';
import { itemOf, twoDevices, wardrobe } from './testing/household.ts';

const isAllowed = (templateKey) => settableFields.item.allows({ templateKey });

it('lets a device set the key of any default item, but of no list and no other text', () => {
  const lists = Object.values(defaultChecklist).flat();
  const pieces = Object.values(komonoQuestions).flatMap((question) => question.pieces);
  const keys = [...lists.flatMap(({ items }) => items), ...pieces].map(({ key }) => key);
  expect(keys.filter((key) => !isAllowed(key))).toEqual([]);
  const others = [...lists.map(({ key }) => key), '', '__proto__', 'a.b.{c}'];
  expect(others.filter(isAllowed)).toEqual([]);
});

it('keeps showing a title that was written before the item got a key', async () => {
  const { phone, tablet, syncBoth, time } = await twoDevices();
  const id = phone.newId();
  await phone.edit(addItem(wardrobe(phone.journey()), id, 'Costumes'));
  time.now += 1000;
  await phone.edit([{ type: 'item', id, set: { templateKey: 'clothing.wardrobe.tops' } }]);
  await syncBoth();
  expect(itemOf(tablet.journey(), id)).toMatchObject({ title: 'Costumes', renamed: true });
});
