import type { SubCategoryTemplate } from '../template.ts';

export const desk: readonly SubCategoryTemplate[] = [
  {
    key: 'komono.electronics',
    name: 'Electronics',
    items: [
      {
        key: 'komono.electronics.devices',
        title: 'Old phones, tablets and computers',
        tip: 'Back each one up, sign out of your accounts and reset it to factory settings. Take out SIM and memory cards before you sell or recycle it.',
      },
      {
        key: 'komono.electronics.cables',
        title: 'Cables and chargers',
        tip: 'Match each to a device you still own, and keep one spare of each type. The others go to electrical recycling.',
      },
      {
        key: 'komono.electronics.gadgets',
        title: 'Headphones, cameras and gadgets',
        tip: 'Charge each one and see whether it works. Anything with a built-in battery goes to electrical recycling, never in the bin.',
      },
      {
        key: 'komono.electronics.batteries',
        title: 'Batteries and light bulbs',
        tip: 'Tape the ends of spent lithium batteries and take all dead ones to a collection point, with any fluorescent bulbs. Lock button cells away from children.',
      },
      {
        key: 'komono.electronics.drives',
        title: 'Memory sticks and hard drives',
        tip: 'Copy what matters to two places. Deleting files is not enough, so securely erase each drive or have it destroyed.',
      },
    ],
  },
  {
    key: 'komono.stationery',
    name: 'Stationery',
    items: [
      {
        key: 'komono.stationery.pens',
        title: 'Pens and pencils',
        tip: 'Test each one on scrap paper and keep those you like writing with. A school may be glad of the rest.',
      },
      {
        key: 'komono.stationery.notebooks',
        title: 'Notebooks and blank paper',
        tip: 'Tear out the few pages that matter from half-used notebooks. Save diaries for the sentimental category.',
      },
      {
        key: 'komono.stationery.supplies',
        title: 'Desk supplies',
        tip: 'One stapler and one hole punch will do for a household. Many shops take back ink cartridges for recycling.',
      },
      {
        key: 'komono.stationery.wrapping',
        title: 'Gift wrap, cards and spare gifts',
        tip: 'Stand the rolls in one container and let crumpled paper go. Put a name on each spare gift, or donate it.',
      },
    ],
  },
];
