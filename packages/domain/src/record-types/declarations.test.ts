import { expect, it } from 'vitest';
import { recordFields, settableFields } from '../schemas/index.ts';
import { RECORD_TYPES, recordTypes } from './all.ts';
import { creationFields } from './creation.ts';

const keysOf = (schema) => schema.props.map(({ key }) => key);

it.each(RECORD_TYPES.filter((type) => recordTypes[type].creation))(
  'declares the %s after its parent, and lets changes create and delete it',
  (type) => {
    const { creation, helper = {} } = recordTypes[type];
    expect(RECORD_TYPES.slice(0, RECORD_TYPES.indexOf(type))).toContain(creation.parent.type);
    const needed = ['deleted', creationFields(type), helper.sets, helper.adds].flat();
    expect(keysOf(settableFields[type])).toEqual(expect.arrayContaining(needed.filter(Boolean)));
  },
);

it.each(RECORD_TYPES.filter((type) => recordTypes[type].texts))(
  'limits the texts of the %s in a change, and not in what is stored',
  (type) => {
    for (const [field, { max }] of Object.entries(recordTypes[type].texts)) {
      const [longest, tooLong] = ['a'.repeat(max), 'a'.repeat(max + 1)];
      expect(settableFields[type].allows({ [field]: longest })).toBe(true);
      expect(settableFields[type].allows({ [field]: tooLong })).toBe(false);
      expect(recordFields[type].partial().allows({ [field]: tooLong })).toBe(true);
    }
  },
);
